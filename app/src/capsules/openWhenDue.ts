import type { WaitingCapsule } from '@core/journalIndex';
import { compareText } from '@core/memories';
import type { Scope } from '@/journal/scope';
import { startTask } from '@/journal/task';
import { usePermissions } from '@/permissions/usePermission';
import { useClock } from '@/platform/clock';
import { logged } from '@/platform/log';
import { showInApp, type LocalNotification } from '@/platform/notifications/notification';
import { notifications } from '@/platform/notifications/notifications';
import { ServerFailure } from '@/platform/server/failure';
import { t } from '@/strings';
import { notify, notifyError } from '@/ui/messages';
import { wrapWaitingKeys } from './keys';
import { openCapsule } from './open';
import { CAPSULE_DRAFT, capsuleDraftSchema } from './seal';

/** iOS keeps 64 pending notifications, and reminders take 30. */
const MOST_SCHEDULED = 30;

/** It holds none of the letter's text. */
function announcementOf(id: string): LocalNotification {
  return {
    id: `capsule-${id}`,
    title: t('capsules.openedTitle'),
    body: t('capsules.openedBody'),
    route: { name: 'Memory', params: { id } },
  };
}

/** A phone announces these at midnight by itself, whether or not the app is open. */
async function scheduleOpenings(capsules: WaitingCapsule[]): Promise<void> {
  if (!notifications.needsPermission) return;
  const nearest = capsules
    .filter(({ sealed }) => sealed)
    .sort((a, b) => compareText(a.openAt, b.openAt))
    .slice(0, MOST_SCHEDULED);
  await notifications.schedule(
    'capsules',
    nearest.map(({ id, openAt }) => ({ ...announcementOf(id), day: openAt, time: '00:00' })),
  );
}

/** Tells the user of what no later try can mend. */
function reportIfLasting(error: unknown): void {
  if (!(error instanceof ServerFailure)) notifyError(error);
  else if (error.code === 'unknown-key') notify(t('capsules.cannotOpen'));
  else throw error;
}

async function openAndAnnounce(scope: Scope, id: string): Promise<void> {
  if (!(await openCapsule(scope, id).catch(reportIfLasting))) return;
  // A phone's system has had its turn at midnight. This one also covers a phone that was off.
  if (notifications.needsPermission) showInApp(announcementOf(id));
  else await notifications.show(announcementOf(id));
}

/** A capsule that needs the server holds up no other. */
async function openDueAndWrapKeys(scope: Scope): Promise<void> {
  const { capsules } = scope.contents.getState().overview;
  const { today } = useClock.getState();
  const due = capsules.filter(({ sealed, openAt }) => sealed && openAt <= today);
  const steps = [
    scheduleOpenings(capsules),
    ...due.map(({ id }) => openAndAnnounce(scope, id)),
    wrapWaitingKeys(scope),
  ];
  for (const step of await Promise.allSettled(steps))
    if (step.status === 'rejected') throw step.reason;
}

/** A kill between sealing a letter and erasing its draft must not leave it readable. */
async function eraseSealedDraft({ journal, drafts }: Scope): Promise<void> {
  const draft = await drafts.read(CAPSULE_DRAFT, capsuleDraftSchema);
  if (draft && (await journal.entry('memory', draft.id)))
    await drafts.store(CAPSULE_DRAFT, capsuleDraftSchema, null);
}

export function openCapsulesWhenDue(scope: Scope): void {
  eraseSealedDraft(scope).catch(notifyError);
  const task = startTask(scope, { name: 'open capsules', work: () => openDueAndWrapKeys(scope) });
  task.wakeOn(scope.contents, ({ overview }) => overview.capsules.flatMap(Object.values));
  task.wakeOn(usePermissions, (states) => states.notifications);
  task.wakeOn(useClock, (clock) => clock.today);
  task.wake();
  scope.onEnd(() => void scheduleOpenings([]).catch(logged('take capsule notices back')));
}
