import { useEffect } from 'react';
import { currentJournal, useJournal } from '@/journal/store';
import { usePermission } from '@/permissions/usePermission';
import { useClock } from '@/platform/clock';
import { useConnection } from '@/platform/server/connection';
import { notifyError } from '@/ui/messages';
import { eraseSealedDraft, scheduleOpenings, tendCapsules } from './tend';

export function CapsuleRunner(): null {
  const waiting = useJournal((state) => JSON.stringify(state.overview.capsules));
  const today = useClock((clock) => clock.today);
  const foreground = useClock((clock) => clock.foreground);
  const connected = useConnection(({ online, token }) => online && token !== null);
  const permission = usePermission('notifications');

  useEffect(() => {
    eraseSealedDraft(currentJournal()).catch(notifyError);
  }, []);

  useEffect(() => {
    if (foreground && waiting !== '[]') tendCapsules(currentJournal(), today).catch(notifyError);
  }, [waiting, today, foreground, connected]);

  // Android schedules instants, so a return to the app is the chance to follow a new time zone.
  useEffect(() => {
    if (foreground) scheduleOpenings(useJournal.getState().overview.capsules).catch(notifyError);
  }, [waiting, foreground, permission]);

  useEffect(() => () => void scheduleOpenings([]).catch(notifyError), []);
  return null;
}
