import type { ReactElement } from 'react';
import { isCaptured } from '@core/streaks';
import { setPreferences, usePreferences } from '@/journal/preferences';
import { useJournal } from '@/journal/store';
import { askFor, usePermission } from '@/permissions/usePermission';
import { useToday } from '@/platform/clock';
import { notifications } from '@/platform/notifications/notifications';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { formatTime } from './TimeDialog';

async function answer(wanted: boolean): Promise<void> {
  await setPreferences({ reminderOn: wanted && (await askFor('notifications')) });
}

/** Shown after a save, when it is plain what notifications would be for. */
export function useReminderOffer(): ReactElement | null {
  const { reminderOn, reminderTime } = usePreferences();
  const permission = usePermission('notifications');
  const today = useToday();
  const captured = useJournal(({ overview }) => isCaptured(overview, today));
  if (!notifications.needsPermission || !captured || !reminderOn || permission !== 'ask')
    return null;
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
