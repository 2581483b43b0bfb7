import type { ReactElement } from 'react';
import { setPreferences, usePreferences } from '@/journal/preferences';
import { askFor, usePermission } from '@/permissions/usePermission';
import { notifications } from '@/platform/notifications/notifications';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { formatTime } from './formatTime';

async function answer(wanted: boolean): Promise<void> {
  await setPreferences({ reminderOn: wanted && (await askFor('notifications')) });
}

/** Shown after a save, when it is plain what notifications would be for. */
export function ReminderOffer(): ReactElement | null {
  const { reminderOn, reminderTime } = usePreferences();
  const permission = usePermission('notifications');
  if (!notifications.needsPermission || !reminderOn || permission !== 'ask') return null;
  return (
    <Notice
      icon="bell-outline"
      text={t('reminders.offer', { time: formatTime(reminderTime) })}
      actions={[
        { label: t('reminders.decline'), onPress: () => void answer(false).catch(notifyError) },
        { label: t('reminders.accept'), onPress: () => void answer(true).catch(notifyError) },
      ]}
    />
  );
}
