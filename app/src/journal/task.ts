// Background work that starts with a scope and stops with it.
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useClock } from '@/platform/clock';
import { logFailure } from '@/platform/log';
import { useConnection } from '@/platform/server/connection';
import type { Scope } from './scope';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

interface Plan {
  /** For the log. */
  name: string;
  /** Long work asks `shouldYield` between its steps, and so makes way for the next run. */
  work: (shouldYield: () => boolean) => Promise<void>;
  /** The longest rest between runs while the app is in front. */
  everyMs?: number;
}

export interface Task {
  /** Has it run within `afterMs`. A run that is due sooner is never put off. */
  wake(afterMs?: number): void;
  /** Settles as a run does that begins after this call. */
  run(): Promise<void>;
  /** Wakes it whenever what `select` picks changes. A list is compared item by item. */
  wakeOn<T>(store: StoreApi<T>, select: (state: T) => unknown, afterMs?: number): void;
}

/** The random part keeps phones from returning to a restarted server all at once. */
const retryAfter = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1) * (1 + Math.random() / 2), LONGEST_RETRY_MS);

const isInFront = (): boolean => useClock.getState().foreground;

/**
 * Runs `work` one run at a time, again after a failure, and on each return to the app, the network
 * or the session. Android runs no timers in the background, so there nothing waits for one.
 */
export function startTask(scope: Scope, { name, work, everyMs }: Plan): Task {
  let alarm: { timer: ReturnType<typeof setTimeout>; at: number } | undefined;
  let isWanted = false;
  let isRunning = false;
  let failures = 0;
  let previous = Promise.resolve();
  let next: Promise<void> | undefined;

  function clearAlarm(): void {
    clearTimeout(alarm?.timer);
    alarm = undefined;
  }

  function setAlarm(afterMs: number): void {
    const at = performance.now() + afterMs;
    if (scope.signal.aborted || (alarm && alarm.at <= at)) return;
    clearAlarm();
    alarm = { at, timer: setTimeout(() => void run(), afterMs) };
  }

  async function attempt(): Promise<void> {
    clearAlarm();
    [next, isWanted, isRunning] = [undefined, false, true];
    if (!scope.signal.aborted) await work(() => isWanted || !!next || scope.signal.aborted);
  }

  function rest(): void {
    [isRunning, failures] = [false, 0];
    if (isWanted) void run();
    else if (everyMs && isInFront()) setAlarm(everyMs);
  }

  /** A wake during a failed run waits too, or the run's own writes would keep it spinning. */
  function backOff(error: unknown): void {
    [isRunning, failures] = [false, failures + 1];
    if (!scope.signal.aborted) logFailure(name, error);
    if (isInFront()) setAlarm(retryAfter(failures));
  }

  function run(): Promise<void> {
    if (!next) {
      next = previous.then(attempt);
      previous = next.then(rest, backOff);
    }
    return next;
  }

  function wake(afterMs = 0): void {
    isWanted = true;
    if (isRunning) return;
    if (afterMs > 0 && isInFront()) setAlarm(afterMs);
    else void run();
  }

  function wakeOn<T>(store: StoreApi<T>, select: (state: T) => unknown, afterMs?: number): void {
    scope.onEnd(
      store.subscribe((now, before) => shallow(select(now), select(before)) || wake(afterMs)),
    );
  }

  scope.onEnd(clearAlarm);
  scope.onEnd(useConnection.subscribe(({ online }, before) => online && !before.online && wake()));
  scope.onEnd(
    useClock.subscribe(({ foreground }, before) => {
      if (foreground === before.foreground) return;
      clearAlarm();
      if (foreground || isWanted) wake();
    }),
  );
  scope.onEnd(scope.server.token.subscribe((token) => token && wake()));
  return { wake, run, wakeOn };
}
