import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UNITS, type Units } from '../../../domain/units';
import { useUser } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/queries/useAccount';
import { useUnits } from '../../hooks/usePreferences';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

export function UnitsRow(): ReactNode {
  const { t } = useTranslation();
  const { account, preferences } = useUser();
  const profile = useAccount().data?.profile;
  const current = useUnits();
  const [choosing, setChoosing] = useState(false);

  async function choose(units: Units): Promise<void> {
    // Units are part of the profile, so until there is one they wait in its draft.
    if (profile) await account.saveProfile({ ...profile, units });
    else await preferences.set({ profileDraft: { ...preferences.getState().profileDraft, units } });
    setChoosing(false);
  }

  return (
    <>
      <Row
        icon="resize-outline"
        title={t('settings.units')}
        detail={t(`settings.${current}`)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('settings.units')} onClose={() => setChoosing(false)}>
          {UNITS.map(units => (
            <Button
              key={units}
              kind="secondary"
              icon={units === current ? 'checkmark' : undefined}
              label={t(`settings.${units}`)}
              onPress={() => choose(units)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
