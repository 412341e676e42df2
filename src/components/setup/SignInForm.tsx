import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import { codeAnswerSchema, codeRequestSchema } from '../../../domain/signIn';
import { useServices } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { Status } from '../ui/Status';

interface Props {
  /** Fixes the address, for signing in again as the same user. */
  knownEmail?: string;
  onSignedIn?: () => void;
}

function EmailStep({ knownEmail, onNext }: Props & { onNext: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const form = useForm({
    initialValues: { email: knownEmail ?? '' },
    schema: codeRequestSchema,
    askBeforeLeaving: false,
    async save({ email }) {
      await session.requestCode(email);
      onNext(email);
    },
  });

  return (
    <FormikProvider value={form}>
      <TextField
        name="email"
        kind="email"
        autoComplete="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        readOnly={!!knownEmail}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={t('signIn.sendCode')} />
      {/* The mail may have gone though the answer was lost, or an earlier code may still be good. */}
      {!!form.status && (
        <Button
          kind="quiet"
          label={t('signIn.haveCode')}
          onPress={() => onNext(form.values.email)}
        />
      )}
    </FormikProvider>
  );
}

function CodeStep({
  email,
  onBack,
  onSignedIn,
}: Props & { email: string; onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const [resent, setResent] = useState(false);
  const form = useForm({
    initialValues: { email, code: '' },
    schema: codeAnswerSchema,
    askBeforeLeaving: false,
    save: ({ code }) => session.signIn(email, code),
    onDone: onSignedIn,
  });

  async function resend(): Promise<void> {
    await session.requestCode(email);
    form.resetForm();
    setResent(true);
  }

  return (
    <FormikProvider value={form}>
      <AppText>{t('signIn.codeSent', { email, minutes: LIMITS.codeMinutes })}</AppText>
      <TextField
        name="code"
        kind="digits"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
        label={t('signIn.code')}
      />
      {resent && form.submitCount === 0 && (
        <Status icon="checkmark-circle" colour="success" label={t('signIn.resent')} />
      )}
      <SubmitButton label={t('signIn.submit')} />
      <Stack gap={0}>
        <Button kind="quiet" label={t('signIn.resend')} onPress={resend} />
        {onBack && <Button kind="quiet" label={t('signIn.otherEmail')} onPress={onBack} />}
      </Stack>
    </FormikProvider>
  );
}

export function SignInForm({ knownEmail, onSignedIn }: Props): ReactNode {
  const [email, setEmail] = useState<string>();
  return (
    <Card>
      {email ? (
        <CodeStep
          email={email}
          onBack={knownEmail ? undefined : () => setEmail(undefined)}
          onSignedIn={onSignedIn}
        />
      ) : (
        <EmailStep knownEmail={knownEmail} onNext={setEmail} />
      )}
    </Card>
  );
}
