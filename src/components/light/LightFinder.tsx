import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUser } from '../../context/ServicesContext';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { LightProblem } from './LightProblem';

export function LightFinder(): ReactNode {
  const { t } = useTranslation();
  const { signalLight } = useUser();
  const { busy: scanning, found, problem } = useStore(signalLight.store);

  return (
    <Screen
      footer={
        <Button
          icon="bluetooth"
          label={t(scanning ? 'light.scanning' : 'light.scan')}
          disabled={scanning}
          onPress={signalLight.scan}
        />
      }
    >
      <LightProblem problem={problem} />
      {found.length > 0 ? (
        <RowCard>
          {found.map(nearby => (
            <Row
              key={nearby.id}
              icon="flashlight-outline"
              title={nearby.name ?? t('light.unnamed')}
              detail={t('light.tapToPair')}
              onPress={() => signalLight.pair(nearby)}
            />
          ))}
        </RowCard>
      ) : (
        <EmptyState
          icon="flashlight-outline"
          title={t('light.emptyTitle')}
          body={t('light.emptyBody')}
        />
      )}
    </Screen>
  );
}
