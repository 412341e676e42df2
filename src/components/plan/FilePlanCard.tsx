import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/queries/useAccount';
import { usePreference } from '../../hooks/usePreferences';
import { Button } from '../ui/Button';
import { Hero } from '../Hero';
import { usualCraft } from './planValues';

export function FilePlanCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const craft = usualCraft(useAccount().data?.watercraft ?? [], usePreference('lastPlan'));
  return (
    <Hero craft={craft} title={t('home.goingOut')} body={t('home.goingOutBody')}>
      <Button icon="navigate" label={t('home.filePlan')} onPress={onPress} />
    </Hero>
  );
}
