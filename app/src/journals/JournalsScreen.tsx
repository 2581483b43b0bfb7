import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { overviewOf } from '@core/overview';
import { changeAccount } from '@/journal/account';
import { eraseJournal } from '@/journal/earlierJournals';
import type { Journal } from '@/journal/Journal';
import { useScope, useScoped, type Scope } from '@/journal/scope';
import { t } from '@/strings';
import { exportJournal } from '@/transfer/exportJournal';
import { mergeJournal } from '@/transfer/importJournal';
import { transfersOf } from '@/transfer/runTransfer';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { ask, confirm, notify, notifyError } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { OptionRow, SectionHeading } from '@/ui/OptionRow';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useEarlierJournals } from './useEarlierJournals';

/** Such as "2019 to 2026 · 412 memories". */
function nameOf(journal: Journal): string {
  const { months } = overviewOf(journal.index);
  const [first, ...later] = new Set([...months.keys()].map((month) => month.slice(0, 4)));
  if (!first) return t('journals.noMemories');
  const count = [...months.values()].reduce((sum, month) => sum + month.count, 0);
  const years = later.length > 0 ? t('journals.years', { first, last: later.at(-1) }) : first;
  return `${years} · ${t('journals.memories', { count })}`;
}

async function exportEarlier(scope: Scope, journal: Journal): Promise<void> {
  if (await exportJournal(scope, journal)) notify(t('transfer.exported'));
}

async function offerMerge(scope: Scope, journal: Journal): Promise<void> {
  const { backupOn } = scope.account.getState();
  const answer = await ask({
    title: t('journals.mergeTitle'),
    message: t(backupOn ? 'journals.mergeBackedUp' : 'journals.mergeMessage'),
    choices: [
      { label: t('common.cancel'), answer: null },
      ...(backupOn ? [{ label: t('journals.mergeWithoutBackup'), answer: 'off' }] : []),
      { label: t(backupOn ? 'journals.mergeWithBackup' : 'journals.mergeAction'), answer: 'merge' },
    ],
  });
  if (answer === 'off') await changeAccount(scope, { backupOn: false });
  if (answer) await mergeJournal(scope, journal);
}

async function offerErasure(scope: Scope, journal: Journal): Promise<void> {
  const sure = await confirm({
    title: t('journals.eraseTitle'),
    message: t('journals.eraseMessage'),
    action: t('journals.erase'),
    destructive: true,
  });
  if (!sure) return;
  await eraseJournal(scope, journal);
  notify(t('journals.erased'));
}

function JournalRows({ journal }: { journal: Journal }): ReactElement {
  const scope = useScope();
  const transfers = useScoped(transfersOf);
  const { run } = useAction((act: typeof offerMerge) => act(scope, journal).catch(notifyError));
  const unlessWorking = (state: unknown, hint: string): string =>
    typeof state === 'number' ? t('journals.working', { percent: state }) : hint;
  // An export or a merge that is under way may be reading this journal.
  const isInUse = Object.values(transfers).some((state) => typeof state === 'number');
  return (
    <View>
      <SectionHeading>{nameOf(journal)}</SectionHeading>
      <OptionRow
        title={t('journals.open')}
        description={t('journals.openHint')}
        icon="chevron-right"
        onPress={() => goTo('EarlierJournal', { id: journal.id })}
      />
      <OptionRow
        title={t('journals.export')}
        description={unlessWorking(transfers.export, t('journals.exportHint'))}
        icon="export-variant"
        onPress={() => run(exportEarlier)}
      />
      <OptionRow
        title={t('journals.merge')}
        description={unlessWorking(transfers.import, t('journals.mergeHint'))}
        icon="call-merge"
        onPress={() => run(offerMerge)}
      />
      <OptionRow
        title={t('journals.erase')}
        description={t('journals.eraseHint')}
        icon="delete-outline"
        destructive
        onPress={isInUse ? undefined : () => run(offerErasure)}
      />
    </View>
  );
}

export function JournalsScreen(): ReactElement {
  const journals = useEarlierJournals();
  return (
    <Screen title={t('journals.title')}>
      {journals?.length === 0 ? (
        <EmptyState title={t('journals.emptyTitle')} message={t('journals.empty')} />
      ) : (
        <ScrollView>
          <Hint style={styles.explanation}>{t('journals.explanation')}</Hint>
          {journals?.map((journal) => (
            <JournalRows key={journal.id} journal={journal} />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { paddingHorizontal: 16, paddingTop: 16 } });
