import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefused } from '../../../domain/trip/localTrip';
import { newPlanSchema } from '../../../domain/trip/schema';
import type { PlanChoices } from '../../../domain/trip/trip';
import type { Watercraft } from '../../../domain/watercraft/watercraft';
import { useServices, useUser } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { useLocalTrips } from '../../hooks/useLocalTrips';
import type { PickedPlace } from '../../types/routes';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { CraftTile } from '../watercraft/CraftTile';
import { PeopleField } from './PeopleField';
import { startingPlan, withPlace, type PlanValues } from './planValues';
import { ReturnTimeField } from './ReturnTimeField';
import { RouteFields } from './RouteFields';

interface Props {
  watercraft: Watercraft[];
  /** The place that the boater has just come back from choosing. */
  picked?: PickedPlace;
  onReview: (choices: PlanChoices) => void;
}

export function PlanForm({ watercraft, picked, onReview }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { preferences } = useUser();
  const refused = useLocalTrips().find(isRefused);
  const [initialValues] = useState<PlanValues>(
    () => refused?.plan ?? startingPlan(preferences.getState().lastPlan, watercraft, clock.now()),
  );
  const schema = useMemo(() => newPlanSchema(clock), [clock]);
  const form = useForm({ initialValues, schema, save: onReview });
  const { values, setValues, setFieldValue } = form;

  const takePlace = useEffectEvent((place: PickedPlace) => setValues(withPlace(values, place)));
  useEffect(() => {
    if (picked) void takePlace(picked);
  }, [picked]);

  return (
    <FormikProvider value={form}>
      <Screen footer={<SubmitButton label={t('plan.review')} />}>
        <Section title={t('plan.route')}>
          <RouteFields />
        </Section>
        <Section title={t('trip.dueBack')}>
          <ReturnTimeField />
        </Section>
        <Section title={t('craft.title')}>
          <ChipGroup>
            {watercraft.map(craft => (
              <CraftTile
                key={craft.id}
                look={craft}
                label={craft.name}
                selected={craft.id === values.watercraftId}
                onPress={() => setFieldValue('watercraftId', craft.id)}
              />
            ))}
          </ChipGroup>
        </Section>
        <Card>
          <PeopleField />
          <TextField
            name="notes"
            multiline
            label={t('plan.notes')}
            placeholder={t('plan.notesPrompt')}
            hint={t('plan.notesHint')}
          />
        </Card>
      </Screen>
    </FormikProvider>
  );
}
