/** Asking is slow on a phone's engine, and a journey across the equator can wait for a relaunch. */
let zone: string | undefined;
export const deviceZone = (): string => (zone ??= Intl.DateTimeFormat().resolvedOptions().timeZone);
