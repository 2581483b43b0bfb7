import { useState, type ReactElement } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';
import { setPreferences, usePreferences } from '@/journal/preferences';
import { fixPermission, usePermission } from '@/permissions/usePermission';
import { notifications } from '@/platform/notifications/notifications';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { PICKER_LOCALE } from '@/ui/pickerLocale';
import { OptionRow } from '@/ui/OptionRow';
import { formatTime, uses24Hours } from './formatTime';

const twoDigits = (number: number): string => String(number).padStart(2, '0');

export function ReminderRows(): ReactElement {
  const { reminderOn, reminderTime } = usePreferences();
  const permission = usePermission('notifications');
  const [picking, setPicking] = useState(false);
  const allowed = !notifications.needsPermission || permission === 'granted';
  const on = reminderOn && allowed;
  const [hours, minutes] = reminderTime.split(':').map(Number);

  function description(): string {
    if (!allowed) return t(permission === 'denied' ? 'reminders.denied' : 'reminders.notAsked');
    if (!on) return t('reminders.off');
    return t(notifications.needsPermission ? 'reminders.on' : 'reminders.inBrowser');
  }
  async function toggle(): Promise<void> {
    await setPreferences({ reminderOn: !on });
    if (!allowed) await fixPermission('notifications');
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
      {picking && (
        <TimePickerModal
          visible
          locale={PICKER_LOCALE}
          label={t('reminders.time')}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.ok')}
          use24HourClock={uses24Hours()}
          hours={hours}
          minutes={minutes}
          onDismiss={() => setPicking(false)}
          onConfirm={(picked) => {
            setPicking(false);
            // The picker calls midnight 24.
            const time = `${twoDigits(picked.hours % 24)}:${twoDigits(picked.minutes % 60)}`;
            setPreferences({ reminderTime: time }).catch(notifyError);
          }}
        />
      )}
    </>
  );
}
