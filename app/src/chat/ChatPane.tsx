import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { changeAccount, useAccount } from '@/journal/account';
import { useScope } from '@/journal/scope';
import { useChapterYears, useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { Paywall } from '@/plan/Paywall';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorText } from '@/ui/ErrorText';
import { goToLife } from '@/ui/navigation';
import { useAction } from '@/ui/useAction';
import { YearPicker } from '@/ui/YearPicker';
import { Composer } from './Composer';
import { chatVersion, readTurns } from './messages';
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

function Conversation({ year }: { year: number }): ReactElement {
  const index = useJournal((state) => state.index);
  const version = useMemo(
    () => `${chatVersion(index, year)},${index.profile?.stamp}`,
    [index, year],
  );
  const turns = useRead(String(year), version, async (journal) =>
    (await readTurns(journal, year)).filter(({ standing }) => standing === 'shown'),
  );
  const asked = (turns ?? []).flatMap(({ message }) =>
    message.role === 'user' ? message.text : [],
  );
  return (
    <>
      <Thread year={year} turns={turns} />
      <Composer year={year} asked={asked} />
    </>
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
      <Conversation key={year} year={year} />
    </>
  );
}

const styles = StyleSheet.create({ gate: { padding: 16 } });
