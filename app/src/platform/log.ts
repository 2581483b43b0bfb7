// A short record of what went wrong on this device. It leaves only when the user shares it.
import { z } from 'zod';
import { keyValues } from './storage/keyValues';

const KEY = 'log';
const MOST_LINES = 200;
const MOST_FRAMES = 3;

const logSchema = z.array(
  z.object({ at: z.string(), where: z.string(), what: z.string(), times: z.int() }),
);
export type LogLine = z.infer<typeof logSchema>[number];

/** How browsers, Android and iOS each say that the disk is full. */
export const isDiskFull = (error: unknown): boolean =>
  /QuotaExceeded|ENOSPC|No space left|(enough|out of) space/i.test(String(error));

/** A message may quote the journal or name a file, so only codes and places in the code are kept. */
function withoutWords(error: unknown): string {
  if (!(error instanceof Object && 'message' in error)) return typeof error;
  const { name, kind, code, message, stack } = error as Record<string, unknown>;
  const codes = [name, kind, code, isDiskFull(error) && 'disk-full'].filter(
    (part) => typeof part === 'string' && /^[\w-]{1,60}$/.test(part),
  );
  const frames = String(stack)
    .replace(String(message), '')
    .match(/\d+:\d+(?=\)?$)/gm);
  const place = frames && !kind ? ['at', ...frames.slice(0, MOST_FRAMES)] : [];
  return [...codes, ...place].join(' ');
}

let lines: Promise<LogLine[]> | undefined;

/** Newest first. A log that cannot be read starts again. */
export function readLog(): Promise<LogLine[]> {
  lines ??= keyValues
    .get(KEY)
    .then((stored) => logSchema.parse(JSON.parse(stored ?? '[]')))
    .catch((error: unknown) => withFailure([], 'read the log', error));
  return lines;
}

/** A failure that repeats keeps one line, so that a week offline pushes nothing else out. */
function withFailure(before: LogLine[], where: string, error: unknown): LogLine[] {
  const what = withoutWords(error);
  const same = before.find((line) => line.where === where && line.what === what);
  const line = { at: new Date().toISOString(), where, what, times: (same?.times ?? 0) + 1 };
  return [line, ...before.filter((other) => other !== same)].slice(0, MOST_LINES);
}

/** `where` names the step, such as "keep a draft". It is a constant, and never the user's text. */
export function logFailure(where: string, error: unknown): void {
  lines = readLog().then(async (before) => {
    const after = withFailure(before, where, error);
    return keyValues.set(KEY, JSON.stringify(after)).then(
      () => after,
      (failure: unknown) => withFailure(after, 'store the log', failure),
    );
  });
}

/** For `.catch`: logs the failure, and goes on with `fallback`. */
export function logged(where: string): (error: unknown) => undefined;
export function logged<const T>(where: string, fallback: T): (error: unknown) => T;
export function logged<T>(where: string, fallback?: T): (error: unknown) => T | undefined {
  return (error) => {
    logFailure(where, error);
    return fallback;
  };
}
