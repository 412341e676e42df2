import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

export function PeopleField(): ReactNode {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<number>('peopleAboard');

  function choose(people: number): void {
    void setValue(people);
    AccessibilityInfo.announceForAccessibility(String(people));
  }

  function stepTo(people: number, icon: 'add' | 'remove', label: string): ReactNode {
    const allowed = people >= 1 && people <= LIMITS.peopleAboard;
    return (
      <Touchable aria-label={label} disabled={!allowed} onPress={() => choose(people)}>
        <Icon
          name={`${icon}-circle-outline`}
          size={TOUCH_TARGET}
          colour={allowed ? 'primary' : 'line'}
        />
      </Touchable>
    );
  }

  return (
    <Inline>
      <Stack fill>
        <AppText variant="strong">{t('plan.people')}</AppText>
      </Stack>
      {stepTo(value - 1, 'remove', t('plan.fewerPeople'))}
      <AppText variant="heading">{value}</AppText>
      {stepTo(value + 1, 'add', t('plan.morePeople'))}
    </Inline>
  );
}
