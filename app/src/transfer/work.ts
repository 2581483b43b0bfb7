import { logFailure } from '@/platform/log';
import { takeTurns } from '@/platform/turns';

/** The user or a sign-out ended the work, which is nothing to report. */
export class Stopped extends Error {}

/** An import or export under way. */
export interface Work {
  /** Awaited between small steps. It gives the screen its turns, and throws `Stopped`. */
  pause(): Promise<void>;
  /** The share done, from 0 to 1. */
  progress(share: number): void;
}

export function workUntil(isStopped: () => boolean, progress: Work['progress']): Work {
  const turn = takeTurns();
  return {
    progress,
    async pause() {
      await turn();
      if (isStopped()) throw new Stopped();
    },
  };
}

/** The part of some work that lies between two of its shares. */
export const partOf = (work: Work, from: number, to: number): Work => ({
  pause: work.pause,
  progress: (share) => work.progress(from + share * (to - from)),
});

/**
 * Copies a file, with a pause after each piece. Resolves with false if it could not be read, which
 * costs only that file, whereas a failure to write, such as a full disk, ends the work.
 */
export async function copyPieces(
  pieces: AsyncIterable<Uint8Array>,
  write: (pieces: AsyncIterable<Uint8Array>) => Promise<void>,
  work: Work,
): Promise<boolean> {
  let readFailure: unknown;
  async function* paced(): AsyncGenerator<Uint8Array> {
    try {
      for await (const piece of pieces) {
        yield piece;
        await work.pause();
      }
    } catch (error) {
      readFailure = error;
      throw error;
    }
  }
  try {
    await write(paced());
    return true;
  } catch (error) {
    if (!readFailure || readFailure instanceof Stopped) throw readFailure ?? error;
    logFailure('read a media file', readFailure);
    return false;
  }
}
