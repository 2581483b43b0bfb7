import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Memory, Person } from '@core/records';
import {
  chooseRival,
  discardRescued,
  dismissNotice,
  readNotices,
  versionOfNotices,
  type Noticed,
} from '@/journal/backup/notices';
import { useScope, type Scope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { draftFromMemory } from '@/memories/editorDrafts';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { confirm, notifyError } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';

/** The rest follow as these are answered. */
const MOST_SHOWN = 2;

interface Telling {
  text: string;
  choices: [label: string, act: () => Promise<void>][];
}

function subjectOf({ type, id, value }: Noticed): { subject: string; show: () => void } {
  if (type === 'memory') {
    const day = formatDay((value as Memory).date);
    return {
      subject: t('backup.notice.subject.memory', { day }),
      show: () => goTo('Memory', { id }),
    };
  }
  if (type === 'person')
    return { subject: (value as Person).name, show: () => goTo('Person', { id }) };
  return type === 'avatar'
    ? { subject: t('backup.notice.subject.avatar'), show: () => goTo('Avatar') }
    : { subject: t('backup.notice.subject.homes'), show: () => goTo('Places') };
}

function offerOfDraft(scope: Scope, noticed: Noticed, memory: Memory): Telling {
  async function open(): Promise<void> {
    const draft = await draftFromMemory(scope, memory);
    await dismissNotice(scope.journal, noticed);
    goTo('Write', { draft });
  }
  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t('backup.notice.discardTitle'),
      message: t('backup.notice.discardMessage'),
      action: t('backup.notice.discard'),
      destructive: true,
    });
    if (sure) await discardRescued(scope.journal, noticed);
  }
  return {
    text: t('backup.notice.rescued', { day: formatDay(memory.date) }),
    choices: [
      [t('backup.notice.discard'), discard],
      [t('backup.notice.openDraft'), open],
    ],
  };
}

function tellingOf(scope: Scope, noticed: Noticed): Telling {
  const { journal } = scope;
  const { notice } = noticed;
  if (notice.kind === 'rescued') return offerOfDraft(scope, noticed, notice.memory);
  if (notice.kind === 'rival') {
    return {
      text: t(`backup.notice.rival.${noticed.type as 'avatar' | 'homes'}`),
      choices: [
        [t('backup.notice.keepHere'), () => chooseRival(journal, noticed, notice.here)],
        [t('backup.notice.keepThere'), () => chooseRival(journal, noticed, notice.there)],
      ],
    };
  }
  const { subject, show } = subjectOf(noticed);
  const outcome = notice.kind === 'split' ? 'split' : notice.keptBoth ? 'keptBoth' : 'keptOne';
  return {
    text: t(`backup.notice.${outcome}`, { subject }),
    choices: [
      [t('common.ok'), () => dismissNotice(journal, noticed)],
      [t('backup.notice.show'), () => dismissNotice(journal, noticed).then(show)],
    ],
  };
}

function WaitingNotices({ version, inset }: { version: string; inset: boolean }): ReactElement {
  const scope = useScope();
  const waiting = useRead('notices', version, readNotices) ?? [];
  const action = useAction((act: () => Promise<void>) => act().catch(notifyError));
  return (
    <View style={[styles.notices, inset && styles.inset]}>
      {waiting.slice(0, MOST_SHOWN).map((noticed) => {
        const { text, choices } = tellingOf(scope, noticed);
        const actions = choices.map(([label, act]) => ({ label, onPress: () => action.run(act) }));
        return <Notice key={noticed.id} icon="call-merge" text={text} actions={actions} />;
      })}
    </View>
  );
}

/** What happened where two devices changed one thing, with what the user can do about it. */
export function BackupNotices({ inset = false }: { inset?: boolean }): ReactElement | null {
  const version = useJournal(({ index }) => versionOfNotices(index));
  return version ? <WaitingNotices version={version} inset={inset} /> : null;
}

const styles = StyleSheet.create({ notices: { gap: 8 }, inset: { marginHorizontal: 16 } });
