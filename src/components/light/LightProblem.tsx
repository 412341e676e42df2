import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { LightState } from '../../services/signalLight';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function LightProblem({ problem }: Pick<LightState, 'problem'>): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      icon="bluetooth"
      {...t(`light.problems.${problem}`, { returnObjects: true })}
    >
      {problem === 'denied' && (
        <Button
          kind="secondary"
          label={t('permissions.openSettings')}
          onPress={() => permissions.openSettings('bluetooth')}
        />
      )}
    </Banner>
  );
}
