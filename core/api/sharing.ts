import { z } from 'zod';
import { daySchema } from '../dayInput';
import { LIMITS } from '../limits';
import { idSchema, mediaRefSchema, memoryIdSchema, type Memory } from '../records';

/** A code as people type or paste it: any case or width, with spaces, dashes or invisible marks. */
const normaliseFriendCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\-_.\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g, '')
    .toUpperCase();

export const friendCodeSchema = z
  .string()
  .max(80)
  .transform(normaliseFriendCode)
  .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'A friend code has 8 letters and digits'));

export const friendSchema = z.object({
  userId: idSchema,
  code: z.string(),
  /** Empty if they chose none, and until they accept the reader's request. */
  name: z.string(),
  status: z.enum(['pending_in', 'pending_out', 'accepted']),
});
export type Friend = z.infer<typeof friendSchema>;
export const friendListSchema = z.object({ friends: z.array(friendSchema) });

/** All that a friend learns of a memory. Its files are addressed by their position in `media`. */
export const snapshotSchema = z.object({
  kind: z.enum(['text', 'video', 'voice']),
  date: daySchema,
  title: z.string().max(LIMITS.title),
  body: z.string().max(LIMITS.body),
  transcript: z.string().max(LIMITS.body).nullable(),
  question: z.string().max(LIMITS.title).nullish(),
  songId: idSchema.nullable(),
  media: z
    .array(mediaRefSchema.pick({ type: true, mimeType: true, durationSec: true }))
    .max(LIMITS.mediaPerMemory),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** Throws for a capsule. */
export const snapshotOf = (memory: Memory): Snapshot =>
  snapshotSchema.parse({ ...memory, media: memory.mediaRefs });

/** Chosen by the sender, so that a repeated request names the same share. */
export const shareIdSchema = z.string().regex(/^[0-9a-f-]{32,36}$/);

/** The body of `POST /shares`. */
export const offerSchema = z.object({
  id: shareIdSchema,
  memoryId: memoryIdSchema,
  toUserId: idSchema,
  memory: snapshotSchema,
});
export type Offer = z.infer<typeof offerSchema>;

const stateSchema = z.enum(['uploading', 'offered', 'accepted', 'skipped', 'revoked']);
export type ShareState = z.infer<typeof stateSchema>;

/** The answer to `POST /shares`. The friend sees the share once no file is awaited. */
export const offerReceiptSchema = z.object({ state: stateSchema, awaited: z.array(z.int()) });
export type OfferReceipt = z.infer<typeof offerReceiptSchema>;

const contentsSchema = z.object({
  photos: z.int(),
  videos: z.int(),
  voices: z.int(),
  song: z.boolean(),
});
export type Contents = z.infer<typeof contentsSchema>;

export function contentsOf({ media, songId }: Snapshot): Contents {
  const count = (type: string): number => media.filter((file) => file.type === type).length;
  return {
    photos: count('photo'),
    videos: count('video'),
    voices: count('audio'),
    song: songId !== null,
  };
}

export const incomingShareSchema = z.object({
  id: shareIdSchema,
  fromUserId: idSchema,
  state: stateSchema.extract(['offered', 'accepted']),
  contents: contentsSchema,
});
export type IncomingShare = z.infer<typeof incomingShareSchema>;
export const inboxSchema = z.object({ shares: z.array(incomingShareSchema) });

export const sentShareSchema = offerSchema
  .omit({ memory: true })
  .extend({ state: stateSchema.exclude(['revoked']) });
export type SentShare = z.infer<typeof sentShareSchema>;
export const sentListSchema = z.object({ shares: z.array(sentShareSchema) });
