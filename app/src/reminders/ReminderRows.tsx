import { useState, type ReactElement } from 'react';
import { setPreferences, usePreferences } from '@/journal/preferences';
import { fixPermission, usePermission } from '@/permissions/usePermission';
import { notifications } from '@/platform/notifications/notifications';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { OptionRow } from '@/ui/OptionRow';
import { mayRemind } from './runReminders';
import { formatTime, TimeDialog } from './TimeDialog';

export function ReminderRows(): ReactElement {
  const { reminderOn, reminderTime } = usePreferences();
  const permission = usePermission('notifications');
  const [picking, setPicking] = useState(false);
  const allowed = mayRemind(permission);
  const on = reminderOn && allowed;

  function description(): string {
    if (!allowed) return t(permission === 'denied' ? 'reminders.denied' : 'reminders.notAsked');
    if (!on) return t('reminders.off');
    return t(notifications.needsPermission ? 'reminders.on' : 'reminders.inBrowser');
  }
  async function toggle(): Promise<void> {
    await setPreferences({ reminderOn: !on });
    if (!allowed) await fixPermission('notifications');
  }
  function setTime(time: string | null): void {
    setPicking(false);
    if (time) setPreferences({ reminderTime: time }).catch(notifyError);
  }

  return (
    <>
      <OptionRow
        title={t('reminders.title')}
        description={description()}
        on={on}
        onPress={() => void toggle().catch(notifyError)}
      />
      <OptionRow
        title={t('reminders.time')}
        description={formatTime(reminderTime)}
        icon="clock-outline"
        onPress={() => setPicking(true)}
      />
      {picking && <TimeDialog time={reminderTime} onDone={setTime} />}
    </>
  );
}
