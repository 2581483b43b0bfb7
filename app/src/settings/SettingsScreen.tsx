import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BackupRows } from '@/backup/BackupRows';
import { DeleteAccountRow } from '@/backup/DeleteAccountRow';
import { AiSharingRow } from '@/chat/AiSharingRow';
import { sharingOf } from '@/friends/sync/sharingState';
import { useAccount } from '@/journal/account';
import { backupStateOf } from '@/journal/backup/runBackups';
import { useScope, type Scope } from '@/journal/scope';
import { signOut } from '@/journal/session';
import { JournalsRow } from '@/journals/JournalsRow';
import { PermissionRows } from '@/permissions/PermissionRows';
import { PlanRows } from '@/plan/PlanRows';
import { ReminderRows } from '@/reminders/ReminderRows';
import { t } from '@/strings';
import { TransferRows } from '@/transfer/TransferRows';
import { confirm, notifyError } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { SectionHeading, OptionRow } from '@/ui/OptionRow';
import { NameRow } from './NameRow';

/** Nothing is sent for an account that is signed out. */
function unsentWork(scope: Scope): string[] {
  const { filesLeft, caughtUpAt } = backupStateOf(scope).getState();
  const count = scope.contents.getState().overview.pending + filesLeft;
  const { outbox, endings } = sharingOf(scope).getState();
  const { backupOn } = scope.account.getState();
  return [
    backupOn && count > 0 && t('settings.unsentChanges', { count }),
    backupOn && count === 0 && !caughtUpAt && t('settings.unfinishedBackup'),
    outbox.length + endings.length > 0 && t('settings.unsentToFriends'),
  ].filter((warning) => warning !== false);
}

async function askToSignOut(scope: Scope): Promise<void> {
  const sure = await confirm({
    title: t('settings.signOutQuestion'),
    message: [...unsentWork(scope), t('settings.signOutMessage')].join('\n\n'),
    action: t('settings.signOut'),
  });
  if (sure) await signOut(scope).catch(notifyError);
}

export function SettingsScreen(): ReactElement {
  const scope = useScope();
  const contact = useAccount((account) => account.contact);
  return (
    <Screen title={t('common.tabs.Settings')} leave="none">
      <ScrollView keyboardShouldPersistTaps="handled">
        <SectionHeading>{t('settings.you')}</SectionHeading>
        <NameRow />
        <OptionRow
          title={t('settings.avatar')}
          description={t('settings.avatarHint')}
          icon="chevron-right"
          onPress={() => goTo('Avatar')}
        />
        <OptionRow
          title={t('settings.places')}
          description={t('settings.placesHint')}
          icon="chevron-right"
          onPress={() => goTo('Places')}
        />
        <ReminderRows />
        <SectionHeading>{t('settings.journal')}</SectionHeading>
        <BackupRows />
        <AiSharingRow />
        <TransferRows />
        <JournalsRow />
        <SectionHeading>{t('settings.permissions')}</SectionHeading>
        <PermissionRows />
        <SectionHeading>{t('settings.help')}</SectionHeading>
        <OptionRow
          title={t('diagnostics.title')}
          description={t('diagnostics.hint')}
          icon="chevron-right"
          onPress={() => goTo('Log')}
        />
        <SectionHeading>{t('settings.account')}</SectionHeading>
        <PlanRows />
        <OptionRow
          title={t('settings.signOut')}
          description={contact}
          icon="logout"
          onPress={() => askToSignOut(scope)}
        />
        <DeleteAccountRow />
      </ScrollView>
    </Screen>
  );
}
