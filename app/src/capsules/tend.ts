import type { Day } from '@core/days';
import type { WaitingCapsule } from '@core/journalIndex';
import { compareText } from '@core/memories';
import { overviewOf } from '@core/overview';
import { keepDraft, readDraft } from '@/journal/drafts';
import type { Journal } from '@/journal/Journal';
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
export async function scheduleOpenings(capsules: WaitingCapsule[]): Promise<void> {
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

function reportUnlessPassing(error: unknown): void {
  if (!(error instanceof ServerFailure)) notifyError(error);
  else if (error.code === 'unknown-key') notify(t('capsules.cannotOpen'));
}

/** Opens what is due and has new keys wrapped. Whatever the server cannot do yet waits for next time. */
export async function tendCapsules(journal: Journal, today: Day): Promise<void> {
  const { capsules } = overviewOf(journal.files.index);
  for (const { id } of capsules.filter(({ sealed, openAt }) => sealed && openAt <= today)) {
    if (!(await openCapsule(journal, id).catch(reportUnlessPassing))) continue;
    // A phone's system has had its turn at midnight. This one also covers a phone that was off.
    if (notifications.needsPermission) showInApp(announcementOf(id));
    else await notifications.show(announcementOf(id));
  }
  await wrapWaitingKeys(journal).catch(reportUnlessPassing);
}

/** A kill between sealing a letter and erasing its draft must not leave it readable. */
export async function eraseSealedDraft(journal: Journal): Promise<void> {
  const draft = await readDraft(CAPSULE_DRAFT, capsuleDraftSchema);
  if (draft && (await journal.entry('memory', draft.id))) await keepDraft(CAPSULE_DRAFT, null);
}
