/** Lengths are UTF-16 units unless named otherwise. */
export const LIMITS = {
  dailyGraphemes: 280,
  dailySeconds: 20,
  name: 80,
  otherNames: 20,
  title: 300,
  body: 200_000,
  chatMessage: 4_000,
  mediaPerMemory: 100,
  mediaBytes: 2 * 1024 ** 3,
  residences: 200,
  importBytes: 512 * 1024 ** 2,
  importLineBytes: 4 * 1024 ** 2,
  importLines: 500_000,
  archiveEntries: 200_000,
} as const;
