import { memo, type ReactElement } from 'react';
import { BackupRunner } from '@/backup/BackupRunner';
import { CapsuleRunner } from '@/capsules/CapsuleRunner';
import { TranscriptionRunner } from '@/capture/TranscriptionRunner';
import { FriendsRunner } from '@/friends/FriendsRunner';
import { PaywallRunner } from '@/plan/PaywallRunner';
import { ReminderRunner } from '@/reminders/ReminderRunner';

/** Work that goes on for as long as a journal is open, whatever the screen. */
export const Runners = memo(function Runners(): ReactElement {
  return (
    <>
      <BackupRunner />
      <CapsuleRunner />
      <TranscriptionRunner />
      <ReminderRunner />
      <FriendsRunner />
      <PaywallRunner />
    </>
  );
});
