import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { missingSetup } from '../../domain/account';
import { PlanForm } from '../components/plan/PlanForm';
import { SetupChecklist } from '../components/setup/SetupChecklist';
import { EmptyState } from '../components/ui/EmptyState';
import { Loaded } from '../components/ui/Loaded';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../hooks/queries/useAccount';
import type { ScreenProps } from '../types/routes';

export function NewPlanScreen({ navigation, route }: ScreenProps<'NewPlan'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useAccount()}>
      {account =>
        missingSetup(account).length > 0 ? (
          <Screen>
            <EmptyState
              icon="list-outline"
              title={t('plan.blockedTitle')}
              body={t('plan.blockedBody')}
            />
            <SetupChecklist missing={missingSetup(account)} />
          </Screen>
        ) : (
          <PlanForm
            watercraft={account.watercraft}
            picked={route.params.picked}
            onReview={choices => navigation.navigate('PlanSummary', { choices })}
          />
        )
      }
    </Loaded>
  );
}
