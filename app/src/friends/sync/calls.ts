import type { Journal } from '@/journal/Journal';
import { callServer } from '@/platform/server/client';
import { useConnection } from '@/platform/server/connection';
import { failedWith, ServerFailure } from '@/platform/server/failure';
import { isOpen } from './circle';

/** Work begun for one journal must never go on under the next account's token. */
export function requireOpen(journal: Journal): void {
  if (!isOpen(journal) || !useConnection.getState().token) throw new ServerFailure('signedOut');
}

export const serverFor =
  (journal: Journal): typeof callServer =>
  async (...call) => {
    requireOpen(journal);
    return callServer(...call);
  };

export function unlessGone(error: unknown): void {
  if (!failedWith(error, 'notFound')) throw error;
}
