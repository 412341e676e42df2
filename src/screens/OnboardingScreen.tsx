import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SETUP_STEPS, type Account, type SetupStep } from '../../domain/account';
import { AddContactButtons } from '../components/contacts/AddContactButtons';
import { ContactList } from '../components/contacts/ContactList';
import { ProfileForm } from '../components/setup/ProfileForm';
import { TripPermissions } from '../components/setup/TripPermissions';
import { Button } from '../components/ui/Button';
import { Loaded } from '../components/ui/Loaded';
import { Progress } from '../components/ui/Progress';
import { Screen } from '../components/ui/Screen';
import { CraftForm } from '../components/watercraft/CraftForm';
import { useUser } from '../context/ServicesContext';
import { useAccount } from '../hooks/queries/useAccount';
import type { OnboardingStep, ScreenProps } from '../types/routes';

const STEPS: OnboardingStep[] = [...SETUP_STEPS, 'permissions'];

interface StepProps {
  step: SetupStep;
  account: Account;
  onNext: () => unknown;
}

function Step({ step, account: { profile, watercraft, contacts }, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  switch (step) {
    case 'profile':
      return <ProfileForm profile={profile} onDone={onNext} />;
    case 'watercraft':
      return <CraftForm craft={watercraft[0]} onDone={onNext} />;
    case 'contacts':
      return (
        <Screen
          footer={contacts.length > 0 && <Button label={t('action.continue')} onPress={onNext} />}
        >
          <ContactList contacts={contacts} />
          <AddContactButtons
            saved={contacts.length}
            kind={contacts.length > 0 ? 'secondary' : 'primary'}
          />
        </Screen>
      );
  }
}

export function OnboardingScreen({
  navigation,
  route: {
    params: { step },
  },
}: ScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useUser();
  const account = useAccount();
  const index = STEPS.indexOf(step);
  const following = STEPS[index + 1];

  // Each step is a screen of its own, so Back works and a skipped form keeps what was typed.
  const next = (): unknown =>
    following
      ? navigation.navigate('Onboarding', { step: following })
      : preferences.set({ onboarded: true });

  return (
    <>
      <Progress step={index + 1} total={STEPS.length}>
        {following && <Button kind="quiet" label={t('action.skip')} onPress={next} />}
      </Progress>
      {step === 'permissions' ? (
        <Screen footer={<Button label={t('action.done')} onPress={next} />}>
          <TripPermissions />
        </Screen>
      ) : (
        <Loaded query={account}>
          {loaded => <Step step={step} account={loaded} onNext={next} />}
        </Loaded>
      )}
    </>
  );
}
