import type { ReactElement } from 'react';
import { BackupNotices } from '@/backup/BackupNotices';
import { setPreferences, usePreferences } from '@/journal/preferences';
import { useScoped } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { Notice, OfflineNotice } from '@/ui/Notice';

/** What the user should know, though none of it stops them from writing. */
export function HomeNotices(): ReactElement {
  const sessionEnded = useScoped(({ server }) => server.token) === null;
  const damaged = useJournal((state) => state.damaged);
  const damageSeen = usePreferences((preferences) => preferences.damageSeen);
  const unreported = damaged.filter((name) => !damageSeen.includes(name));
  const dismissDamage = (): void =>
    void setPreferences({ damageSeen: [...damageSeen, ...unreported] }).catch(notifyError);
  return (
    <>
      <OfflineNotice />
      <BackupNotices />
      {sessionEnded && (
        <Notice
          icon="account-alert-outline"
          text={t('home.sessionEnded')}
          actions={[{ label: t('home.signInAgain'), onPress: () => goTo('SignIn') }]}
        />
      )}
      {unreported.length > 0 && (
        <Notice
          icon="file-alert-outline"
          text={t('home.damaged', {
            count: unreported.length,
            files: unreported.map((name) => name.split('_')[0]).join(', '),
          })}
          actions={[{ label: t('common.ok'), onPress: dismissDamage }]}
        />
      )}
    </>
  );
}
