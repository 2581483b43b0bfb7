import { useState, type ReactElement } from 'react';
import { requestCode, signIn, useSession } from '@/journal/session';
import { failedWith, ServerFailure } from '@/platform/server/failure';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { describeError } from '@/ui/describeError';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { goBack, navigator } from '@/ui/navigation';
import { OfflineNotice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';

const REFUSALS = [
  'bad-contact',
  'needs-country-code',
  'email-unavailable',
  'phone-unavailable',
  'code-not-sent',
] as const;

function describeRefusal(error: unknown): string {
  // The banner says so.
  if (failedWith(error, 'offline')) return '';
  const refusal = REFUSALS.find((code) => error instanceof ServerFailure && error.code === code);
  if (refusal) return t(`welcome.signIn.refusal.${refusal}`);
  if (failedWith(error, 'signedOut') || failedWith(error, 'invalid'))
    return t('welcome.signIn.wrongCode');
  return describeError(error);
}

/** An onboarding step, and also the way back in once a session has ended. */
export function SignInScreen(): ReactElement {
  const [returning] = useState(() => useSession.getState().scope?.account.getState());
  const [contact, setContact] = useState(returning?.contact ?? '');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const send = useAction(async () => {
    if (!contact.trim()) throw new ServerFailure('invalid', 'bad-contact');
    await requestCode(contact);
    setCode('');
    setSentTo(contact);
  }, describeRefusal);
  const verify = useAction(async () => {
    await signIn(contact, code.replace(/\D/g, ''));
    if (returning && navigator.isReady()) goBack();
  }, describeRefusal);

  return (
    <Screen title={t('welcome.signIn.title')} leave={returning ? 'back' : 'none'} scroll>
      <OfflineNotice />
      {sentTo === null ? (
        <>
          <Hint variant="bodyLarge">{t('welcome.signIn.intro')}</Hint>
          <Field
            key="contact"
            label={t('welcome.signIn.contact')}
            value={contact}
            error={send.error}
            maxLength={320}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            keyboardType="email-address"
            onChangeText={setContact}
            onSubmitEditing={() => send.run()}
          />
          <Button mode="contained" loading={send.busy} onPress={() => send.run()}>
            {t('welcome.signIn.send')}
          </Button>
        </>
      ) : (
        <>
          <Hint variant="bodyLarge">{t('welcome.signIn.sent', { contact: sentTo.trim() })}</Hint>
          <Field
            key="code"
            autoFocus
            label={t('welcome.signIn.code')}
            value={code}
            error={send.error ?? verify.error}
            maxLength={20}
            autoComplete="one-time-code"
            keyboardType="number-pad"
            onChangeText={setCode}
            onSubmitEditing={() => verify.run()}
          />
          <Button mode="contained" loading={verify.busy} onPress={() => verify.run()}>
            {t('welcome.signIn.submit')}
          </Button>
          <Button onPress={() => send.run()}>{t('welcome.signIn.resend')}</Button>
          <Button onPress={() => setSentTo(null)}>{t('welcome.signIn.change')}</Button>
        </>
      )}
      <Hint>{t('welcome.signIn.backup')}</Hint>
    </Screen>
  );
}
