import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BackupRows } from '@/backup/BackupRows';
import { DeleteAccountRow } from '@/backup/DeleteAccountRow';
import { AiSharingRow } from '@/chat/AiSharingRow';
import { signOut, useSession } from '@/journal/session';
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

async function askToSignOut(): Promise<void> {
  const sure = await confirm({
    title: t('settings.signOutQuestion'),
    message: t('settings.signOutMessage'),
    action: t('settings.signOut'),
  });
  if (sure) await signOut().catch(notifyError);
}

export function SettingsScreen(): ReactElement {
  const contact = useSession((session) => session.account?.contact);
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
        <SectionHeading>{t('settings.permissions')}</SectionHeading>
        <PermissionRows />
        <SectionHeading>{t('settings.account')}</SectionHeading>
        <PlanRows />
        <OptionRow
          title={t('settings.signOut')}
          description={contact}
          icon="logout"
          onPress={askToSignOut}
        />
        <DeleteAccountRow />
      </ScrollView>
    </Screen>
  );
}
