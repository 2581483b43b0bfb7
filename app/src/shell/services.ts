import { runCapsules } from '@/capsules/runCapsules';
import { eraseOutdatedReplies } from '@/chat/eraseOutdatedReplies';
import { runFriendSync } from '@/friends/sync/syncFriends';
import { backupStateOf, runBackups } from '@/journal/backup/runBackups';
import { perScope, type Scope } from '@/journal/scope';
import { keepStoryFiles, prepareReading } from '@/journal/yearStory';
import { announceLapse } from '@/plan/announceLapse';
import { runTranscriptions } from '@/recording/transcription/runTranscriptions';
import { runReminders } from '@/reminders/runReminders';
import { keepSearchFiles } from '@/search/searchFiles';
import { clearLeftovers } from '@/transfer/leftovers';
import { countActivity } from '@/ui/activity';

function showBackupActivity(scope: Scope): void {
  backupStateOf(scope).subscribe(({ transferring }, before) =>
    countActivity(Number(transferring) - Number(before.transferring)),
  );
}

/** Starts, once for a scope, the work that goes on until it ends, whatever the screen. */
export const startServices = perScope((scope) => {
  runBackups(scope);
  showBackupActivity(scope);
  runCapsules(scope);
  runTranscriptions(scope);
  runReminders(scope);
  runFriendSync(scope);
  announceLapse(scope);
  eraseOutdatedReplies(scope);
  keepSearchFiles(scope);
  prepareReading(scope);
  keepStoryFiles(scope);
  clearLeftovers(scope);
});
