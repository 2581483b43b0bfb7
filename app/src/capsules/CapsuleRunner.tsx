import { useEffect } from 'react';
import { currentJournal, useJournal } from '@/journal/store';
import { usePermission } from '@/permissions/usePermission';
import { useClock } from '@/platform/clock';
import { useConnection } from '@/platform/server/connection';
import { notifyError } from '@/ui/messages';
import { eraseSealedDraft, scheduleOpenings, tendCapsules } from './tend';

/** Android also unmounts the app when it closes, and then the announcements must stay. */
function clearIfSignedOut(): void {
  if (!useJournal.getState().journal) scheduleOpenings([]).catch(notifyError);
}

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

  useEffect(() => clearIfSignedOut, []);
  return null;
}
