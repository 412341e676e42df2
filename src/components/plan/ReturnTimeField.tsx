import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatDayAndTime,
  formatDuration,
  HOUR,
  roundUpToMinute,
  toInstant,
} from '../../../domain/time';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { Field } from '../form/Field';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { TimePicker } from './TimePicker';

const QUICK_HOURS = [1, 2, 3, 4, 6, 8];

export function ReturnTimeField(): ReactNode {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const now = useNow();
  const [{ value }, , { setValue, setTouched }] = useField<string>('expectedReturnAt');
  const [quickHours, setQuickHours] = useState<number>();
  const returnAt = Date.parse(value);

  function choose(at: number, hours?: number): void {
    setQuickHours(hours);
    void setTouched(true, false);
    void setValue(toInstant(roundUpToMinute(at)));
  }

  return (
    <Card>
      <Field
        name="expectedReturnAt"
        hint={t('plan.fromNow', { span: formatDuration(returnAt - now) })}
      >
        <AppText variant="heading">{formatDayAndTime(returnAt, device.zone)}</AppText>
      </Field>
      <ChipGroup>
        {QUICK_HOURS.map(count => (
          <Chip
            key={count}
            columns={3}
            label={formatDuration(count * HOUR)}
            spokenLabel={t('plan.inHours', { count })}
            selected={count === quickHours}
            onPress={() => choose(clock.now() + count * HOUR, count)}
          />
        ))}
      </ChipGroup>
      <TimePicker label={t('plan.pickTime')} value={returnAt} onChange={at => choose(at)} />
    </Card>
  );
}
