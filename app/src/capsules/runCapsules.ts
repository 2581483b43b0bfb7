// Opens capsules on their day, announces them, and notes when their letters have been read.
import type { CapsuleDigest } from '@core/journalIndex';
import { compareText } from '@core/memories';
import type { Contents } from '@/journal/contents';
import type { Scope } from '@/journal/scope';
import { startTask } from '@/journal/task';
import { usePermissions } from '@/permissions/usePermission';
import { useClock } from '@/platform/clock';
import { logFailure, logged } from '@/platform/log';
import { showInApp, type LocalNotification } from '@/platform/notifications/notification';
import { notifications } from '@/platform/notifications/notifications';
import { ServerFailure } from '@/platform/server/failure';
import { t } from '@/strings';
import { notify, notifyError } from '@/ui/messages';
import { useCurrentRoute } from '@/ui/navigation';
import { wrapWaitingKeys } from './keys';
import { eraseSealedDraft, openCapsule } from './seal';

/** iOS keeps 64 pending notifications, and reminders take 30. */
const MOST_SCHEDULED = 30;
const PREFIX = 'capsule-';

const capsulesOf = ({ contents }: Scope): CapsuleDigest[] => contents.getState().overview.capsules;
const factsOf = ({ overview }: Contents): unknown[] => overview.capsules.flatMap(Object.values);

/** It holds none of the letter's text, and comes at midnight, so it wakes nobody. */
function announcementOf(id: string): LocalNotification {
  return {
    id: PREFIX + id,
    title: t('capsules.openedTitle'),
    body: t('capsules.openedBody'),
    route: { name: 'Memory', params: { id } },
    silent: true,
  };
}

/** A phone announces these by itself, whether or not the app is open. */
async function scheduleOpenings(capsules: CapsuleDigest[]): Promise<void> {
  if (!notifications.needsPermission) return;
  const { today } = useClock.getState();
  const nearest = capsules
    .filter(({ sealed, openAt }) => sealed && openAt > today)
    .sort((a, b) => compareText(a.openAt, b.openAt))
    .slice(0, MOST_SCHEDULED);
  await notifications.schedule(
    'capsules',
    nearest.map(({ id, openAt }) => ({ ...announcementOf(id), day: openAt, time: '00:00' })),
  );
}

/** Tells the user of what no later try can mend. */
function reportIfLasting(error: unknown): void {
  if (!(error instanceof ServerFailure)) return notifyError(error);
  if (error.code !== 'unknown-key') throw error;
  logFailure('unwrap a capsule key', error);
  notify(t('capsules.cannotOpen'));
}

async function openAndAnnounce(scope: Scope, { id, read }: CapsuleDigest): Promise<void> {
  const opened = await openCapsule(scope, id).catch(reportIfLasting);
  if (!opened || read || scope.signal.aborted || id === memoryInView()) return;
  // A phone's system has had its turn at midnight. This one also covers a phone that was off.
  if (notifications.needsPermission) showInApp(announcementOf(id));
  else await notifications.show(announcementOf(id));
}

/** A capsule that needs the server holds up no other. */
async function openDue(scope: Scope): Promise<void> {
  const capsules = capsulesOf(scope);
  const { today } = useClock.getState();
  const due = capsules.filter(({ sealed, openAt }) => sealed && openAt <= today);
  const steps = [scheduleOpenings(capsules), ...due.map((one) => openAndAnnounce(scope, one))];
  for (const step of await Promise.allSettled(steps))
    if (step.status === 'rejected') throw step.reason;
}

function memoryInView(): string | undefined {
  const route = useCurrentRoute.getState();
  if (route?.name !== 'Memory' || !useClock.getState().foreground) return undefined;
  return (route.params as { id: string }).id;
}

/** The mark is backed up, so that no other phone announces the letter. */
async function noteReading(scope: Scope): Promise<void> {
  const inView = capsulesOf(scope).find(({ id }) => id === memoryInView());
  if (inView && !inView.sealed && !inView.read) {
    await scope.journal.update(
      'memory',
      inView.id,
      (memory) => memory && { ...memory, letterRead: true },
    );
  }
  // A letter that has been read, on any device, or deleted is no longer news.
  const isNews = (id: string): boolean =>
    capsulesOf(scope).some((one) => PREFIX + one.id === id && !one.read);
  await notifications.withdraw((id) => id.startsWith(PREFIX) && !isNews(id));
}

export function runCapsules(scope: Scope): void {
  eraseSealedDraft(scope).catch(notifyError);
  const opening = startTask(scope, { name: 'open capsules', work: () => openDue(scope) });
  opening.wakeOn(usePermissions, (states) => states.notifications);
  opening.wakeOn(useClock, (clock) => clock.today);
  const reading = startTask(scope, { name: 'note a read letter', work: () => noteReading(scope) });
  reading.wakeOn(useCurrentRoute, (route) => route?.name === 'Memory' && route.params);
  const wrapping = startTask(scope, {
    name: 'wrap capsule keys',
    work: () => wrapWaitingKeys(scope),
  });
  for (const task of [opening, reading, wrapping]) {
    task.wakeOn(scope.contents, factsOf);
    task.wake();
  }
  scope.onEnd(() => void scheduleOpenings([]).catch(logged('take capsule notices back')));
}
