import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { changeAccount, useAccount } from '@/journal/account';
import { useScope } from '@/journal/scope';
import { useChapterYears } from '@/journal/store';
import { Paywall } from '@/plan/Paywall';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorText } from '@/ui/ErrorText';
import { goToLife } from '@/ui/navigation';
import { useAction } from '@/ui/useAction';
import { YearPicker } from '@/ui/YearPicker';
import { Composer } from './Composer';
import { Thread } from './Thread';

function ConsentPrompt(): ReactElement {
  const scope = useScope();
  const allow = useAction(() => changeAccount(scope, { aiConsent: true }));
  return (
    <EmptyState title={t('chat.consentTitle')} message={t('chat.consent')}>
      <Button mode="contained" loading={allow.busy} onPress={() => allow.run()}>
        {t('chat.allow')}
      </Button>
      <ErrorText>{allow.error}</ErrorText>
    </EmptyState>
  );
}

export function ChatPane({ year: linked }: { year?: number }): ReactElement {
  const account = useAccount();
  const years = useChapterYears();
  const year = linked !== undefined && years.includes(linked) ? linked : years.at(-1)!;
  if (account.plan === 'lapsed' || !account.aiConsent) {
    return (
      <ScrollView contentContainerStyle={styles.gate}>
        {account.plan === 'lapsed' ? <Paywall /> : <ConsentPrompt />}
      </ScrollView>
    );
  }
  return (
    <>
      <YearPicker years={years} selected={year} onSelect={(chosen) => goToLife('chat', chosen)} />
      <Fragment key={year}>
        <Thread year={year} />
        <Composer year={year} />
      </Fragment>
    </>
  );
}

const styles = StyleSheet.create({ gate: { padding: 16 } });
