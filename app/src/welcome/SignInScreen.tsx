import { useState, type ReactElement } from 'react';
import { useLoaded } from '@/async/useLoaded';
import { signIn, useSession } from '@/journal/session';
import { logFailure } from '@/platform/log';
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
import { fateOfCode, keepAttempt, resumeAttempt, sendCode, type Attempt } from './signInAttempt';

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
  return refusal ? t(`welcome.signIn.refusal.${refusal}`) : describeError(error);
}

interface StepProps {
  attempt: Attempt;
  onChange: (attempt: Attempt) => void;
}

function ContactStep({ attempt, onChange }: StepProps): ReactElement {
  const { contact } = attempt;
  const [tried, setTried] = useState<string>();
  const send = useAction(async () => {
    setTried(contact);
    onChange(await sendCode(contact));
  }, describeRefusal);
  return (
    <>
      <Hint variant="bodyLarge">{t('welcome.signIn.intro')}</Hint>
      <Field
        label={t('welcome.signIn.contact')}
        value={contact}
        error={contact === tried ? send.error : null}
        maxLength={320}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        keyboardType="email-address"
        onChangeText={(typed) => onChange({ ...attempt, contact: typed })}
        onSubmitEditing={() => void send.run()}
      />
      <Button mode="contained" loading={send.busy} onPress={() => void send.run()}>
        {t('welcome.signIn.send')}
      </Button>
    </>
  );
}

function CodeStep({
  attempt,
  onChange,
  onSignedIn,
}: StepProps & { onSignedIn: () => void }): ReactElement {
  const { contact } = attempt;
  const [code, setCode] = useState('');
  const [sentAgain, setSentAgain] = useState(0);
  /** What the last step came to. Typing or another step clears it. */
  const [problem, setProblem] = useState<{ error: string; advice?: string }>();
  function fail(error: unknown): void {
    logFailure('sign in', error);
    setProblem({ error: describeRefusal(error) });
  }
  function refuse(error: unknown): void {
    if (!failedWith(error, 'signedOut') && !failedWith(error, 'invalid')) return fail(error);
    const tried = { ...attempt, wrongTries: attempt.wrongTries + 1 };
    onChange(tried);
    setProblem({
      error: t('welcome.signIn.wrongCode'),
      advice: t(`welcome.signIn.advice.${fateOfCode(tried)}`),
    });
  }
  const verify = useAction(async () => {
    const digits = code.normalize('NFKC').replace(/\D/g, '');
    setProblem(digits ? undefined : { error: t('welcome.signIn.noCode') });
    if (digits) await signIn(contact, digits).then(onSignedIn, refuse);
  });
  const resend = useAction(async () => {
    setProblem(undefined);
    await sendCode(contact).then((sent) => {
      onChange(sent);
      setCode('');
      setSentAgain(sentAgain + 1);
    }, fail);
  });
  return (
    <>
      <Hint role="status" variant="bodyLarge">
        {sentAgain > 0
          ? t('welcome.signIn.sentAgain', { contact: contact.trim(), count: sentAgain })
          : t('welcome.signIn.sent', { contact: contact.trim() })}
      </Hint>
      <Field
        autoFocus
        label={t('welcome.signIn.code')}
        value={code}
        error={problem?.error}
        maxLength={20}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        onChangeText={(typed) => {
          setCode(typed);
          setProblem(undefined);
        }}
        onSubmitEditing={() => void verify.run()}
      />
      {problem?.advice && <Hint role="status">{problem.advice}</Hint>}
      <Button mode="contained" loading={verify.busy} onPress={() => void verify.run()}>
        {t('welcome.signIn.submit')}
      </Button>
      <Button loading={resend.busy} onPress={() => void resend.run()}>
        {t('welcome.signIn.resend')}
      </Button>
      <Button onPress={() => onChange({ ...attempt, sentAt: null })}>
        {t('welcome.signIn.change')}
      </Button>
    </>
  );
}

/** An onboarding step, and also the way back in once a session has ended. */
export function SignInScreen(): ReactElement {
  const [returning] = useState(() => useSession.getState().scope?.account.getState());
  const resumed = useLoaded('sign-in', () => resumeAttempt(returning?.contact));
  const [changed, setChanged] = useState<Attempt>();
  const attempt = changed ?? resumed.value;
  function change(next: Attempt): void {
    setChanged(next);
    keepAttempt(next);
  }
  function finish(): void {
    keepAttempt(null);
    if (returning && navigator.isReady()) goBack();
  }
  return (
    <Screen title={t('welcome.signIn.title')} leave={returning ? 'back' : 'none'} scroll>
      <OfflineNotice />
      {attempt && (
        <>
          {attempt.sentAt === null ? (
            <ContactStep attempt={attempt} onChange={change} />
          ) : (
            <CodeStep attempt={attempt} onChange={change} onSignedIn={finish} />
          )}
          <Hint>{t('welcome.signIn.backup')}</Hint>
        </>
      )}
    </Screen>
  );
}
