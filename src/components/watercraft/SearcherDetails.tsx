import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canHaveEngine,
  GEAR_NAMES,
  gearFor,
  RADIO_NAMES,
  radiosFor,
} from '../../../domain/watercraft/watercraft';
import { ChecklistField } from '../form/ChecklistField';
import { TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { CardBody, RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import type { CraftValues } from './craftValues';

const TYPED_DETAILS = [
  'make',
  'model',
  'features',
  'engine',
  'callSign',
  'mmsi',
  'beaconId',
  'vehicle',
  'vehiclePlate',
] as const;

function DetailField({
  name,
  kind,
}: {
  name: (typeof TYPED_DETAILS)[number];
  kind?: 'name' | 'code' | 'digits';
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField name={name} kind={kind} {...t(`craft.more.${name}`, { returnObjects: true })} />
  );
}

function Details(): ReactNode {
  const { t } = useTranslation();
  const { type = 'other', engine, radios, callSign, mmsi } = useFormikContext<CraftValues>().values;
  // A field that holds something stays in view, since contacts will still read it.
  const asksEngine = canHaveEngine(type) || engine !== undefined;
  const asksRadioIds = !!radios?.length || callSign !== undefined || mmsi !== undefined;

  return (
    <CardBody>
      <DetailField name="make" kind="name" />
      <DetailField name="model" kind="name" />
      <DetailField name="features" />
      {asksEngine && <DetailField name="engine" />}
      <ChecklistField
        name="radios"
        label={t('craft.more.radios')}
        offered={radiosFor(type)}
        names={RADIO_NAMES}
      />
      {asksRadioIds && <DetailField name="callSign" kind="code" />}
      {asksRadioIds && <DetailField name="mmsi" kind="digits" />}
      <DetailField name="beaconId" kind="code" />
      <ChecklistField
        name="safetyGear"
        label={t('craft.more.safetyGear')}
        offered={gearFor(type)}
        names={GEAR_NAMES}
      />
      <DetailField name="vehicle" />
      <DetailField name="vehiclePlate" kind="code" />
    </CardBody>
  );
}

export function SearcherDetails(): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormikContext<CraftValues>();
  const [open, setOpen] = useState(false);
  const hidesAnError = TYPED_DETAILS.some(name => errors[name]);

  return (
    <RowCard>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open || hidesAnError)}>
        <CardBody>
          <Inline>
            <Icon name="binoculars-outline" />
            <Stack gap={2} fill>
              <AppText variant="strong">{t('craft.more.title')}</AppText>
              <AppText variant="caption" colour="muted">
                {t('craft.more.hint')}
              </AppText>
            </Stack>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="outline" size={20} />
          </Inline>
        </CardBody>
      </Touchable>
      {open && <Details />}
    </RowCard>
  );
}
