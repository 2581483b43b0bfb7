// Everything that a journal stores and backs up. docs/formats.md describes the same shapes.
// An optional field is absent until it is first set, and is cleared with null, false or an empty
// value. So a client that does not know a field cannot be mistaken for one that cleared it.
import { z } from 'zod';
import { daySchema, yearSchema } from './dayInput';
import { LIMITS } from './limits';
import { catLookSchema, dogLookSchema, hatSchema, lookSchema, placeSchema } from './lookSchemas';
import { MOTIFS, TONES } from './story/vocabulary';

/** Safe as a file name, a URL segment and a secure-store key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,79}$/);
/** Begins with the month that the memory was first dated in, which names its file for good. */
export const memoryIdSchema = idSchema.regex(/^\d{4}-\d{2}-./);
const instantSchema = z.iso.datetime();

export const mediaRefSchema = z.object({
  id: idSchema,
  /** `library` is only referenced. The app keeps a file of its own for the other two. */
  source: z.enum(['library', 'recorded', 'copied']),
  type: z.enum(['photo', 'video', 'audio']),
  mimeType: z.string().regex(/^(image|video|audio)\/[\w.+-]{1,60}$/),
  /** The library's id for the asset, which means something only on `installId`. */
  localId: z.string().max(500).nullable(),
  installId: idSchema.nullable(),
  cloudKey: idSchema.nullable(),
  durationSec: z.number().nonnegative().nullable(),
});

export const capsuleSchema = z.object({
  openAt: daySchema,
  sealedAt: instantSchema,
  /** Base64 of the AES-GCM nonce, ciphertext and tag of the title and letter. */
  ciphertext: z.base64().max(LIMITS.body * 10),
  plaintextBytes: z.int().nonnegative(),
  /** The key and date, wrapped by the server. Null until the first connection. */
  wrappedKey: z.string().max(500).nullable(),
});

export const memorySchema = z
  .object({
    id: memoryIdSchema,
    kind: z.enum(['text', 'video', 'voice', 'capsule']),
    date: daySchema,
    /** The local day it was made on. It never changes, and counts for the streak if it is `date`. */
    createdOn: daySchema,
    title: z.string().max(LIMITS.title),
    body: z.string().max(LIMITS.body),
    /** Null where speech has not been transcribed. */
    transcript: z.string().max(LIMITS.body).nullable(),
    mediaRefs: z.array(mediaRefSchema).max(LIMITS.mediaPerMemory),
    songId: idSchema.nullable(),
    capsule: capsuleSchema.nullable(),
    /** A capsule's letter has been looked at, on any device. */
    letterRead: z.boolean().optional(),
    /** The Daily 20 question that it answers. */
    question: z.string().max(LIMITS.title).nullish(),
    starred: z.boolean().optional(),
    /** Kept in Home and search, and out of everything that tells a year. */
    leftOut: z.boolean().optional(),
    /** The user's corrections. Null leaves it to the reader. */
    motif: z.enum([...MOTIFS, 'none']).nullish(),
    tone: z.enum(TONES).nullish(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(
    ({ kind, capsule, title, body, transcript }) =>
      kind === 'capsule' ? capsule !== null && !title && !body && !transcript : capsule === null,
    'A capsule holds ciphertext and no readable text',
  );

/** A capsule's text once this device has opened it. It is never backed up. */
export const letterSchema = z.object({
  title: z.string().max(LIMITS.title),
  body: z.string().max(LIMITS.body),
});

const yearKeySchema = z.string().regex(/^\d{4}$/);

const avatarSchema = z.object({
  id: z.literal('avatar'),
  look: lookSchema,
  /** A hat carries on into later years until another, or `none`, is chosen. */
  hatsByYear: z.record(yearKeySchema, hatSchema),
  birthYear: yearSchema.nullish(),
  /** Headlines that the user wrote for their chapters. */
  headlinesByYear: z.record(yearKeySchema, z.string().max(LIMITS.title)).optional(),
});

/** Null takes it from the time zone. */
const hemisphereSchema = z.enum(['north', 'south']).nullish();
const homeNameSchema = z.string().max(LIMITS.name).nullish();

export const residenceSchema = z.object({
  id: idSchema,
  place: placeSchema,
  startYear: yearSchema,
  endYear: yearSchema.nullable(),
  name: homeNameSchema,
  hemisphere: hemisphereSchema,
  /** The user typed or approved these years. */
  confirmed: z.boolean().optional(),
});

/** What was the current place. It still stands in for the years up to `untilYear` with no home. */
export const formerPlaceSchema = z.object({
  id: idSchema,
  place: placeSchema,
  name: homeNameSchema,
  hemisphere: hemisphereSchema,
  untilYear: yearSchema,
  /** The home that the user said they left it for. */
  movedTo: idSchema.nullable(),
});

const homesSchema = z.object({
  id: z.literal('homes'),
  currentPlace: placeSchema,
  currentName: homeNameSchema,
  currentHemisphere: hemisphereSchema,
  residences: z.array(residenceSchema).max(LIMITS.residences),
  formerPlaces: z.array(formerPlaceSchema).max(LIMITS.residences).optional(),
});

export const HUMAN_KINDS = ['partner', 'family', 'friend', 'coworker'] as const;
const personBase = z.object({
  id: idSchema,
  name: z.string().min(1).max(LIMITS.name),
  startDate: daySchema,
  endDate: daySchema.nullable(),
  ended: z.boolean(),
  birthYear: yearSchema.nullish(),
  /** What else the journal calls them. */
  otherNames: z.array(z.string().min(1).max(LIMITS.name)).max(LIMITS.otherNames).optional(),
  /** Someone who has ended, and is remembered with a star in the night sky. */
  inMemory: z.boolean().optional(),
  /** Leaves every memory that names them out of chapters. */
  leftOut: z.boolean().optional(),
});
export const personSchema = z.discriminatedUnion('kind', [
  personBase.extend({ kind: z.enum(HUMAN_KINDS), look: lookSchema }),
  personBase.extend({ kind: z.literal('dog'), look: dogLookSchema }),
  personBase.extend({ kind: z.literal('cat'), look: catLookSchema }),
]);

/** Ids of the memories that a text drew on. Deleting any of them erases the text. */
const sourceIdsSchema = z.array(memoryIdSchema).max(1000);
/** Begins with the year, which names its file. */
const yearlyIdSchema = idSchema.regex(/^\d{4}-./);

const summarySchema = z.object({
  id: yearlyIdSchema,
  year: yearSchema,
  text: z.string().max(LIMITS.chatMessage),
  generatedAt: instantSchema,
  sourceHash: z.string().max(128),
  sourceIds: sourceIdsSchema,
});

const chatMessageSchema = z.object({
  id: yearlyIdSchema,
  year: yearSchema,
  role: z.enum(['user', 'past']),
  text: z.string().max(LIMITS.chatMessage),
  createdAt: instantSchema,
  sourceIds: sourceIdsSchema,
  /** The sentences of those memories that a reply rests on. Editing one out erases the reply. */
  sourceSentences: z.array(z.string().max(LIMITS.chatMessage)).max(LIMITS.chatMessage).optional(),
});

export const RECORD_SCHEMAS = {
  memory: memorySchema,
  avatar: avatarSchema,
  homes: homesSchema,
  person: personSchema,
  summary: summarySchema,
  chat: chatMessageSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOf<T extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[T]>;
export type MediaRef = z.infer<typeof mediaRefSchema>;
export type Capsule = z.infer<typeof capsuleSchema>;
export type Letter = z.infer<typeof letterSchema>;
export type Residence = z.infer<typeof residenceSchema>;
export type Memory = RecordOf<'memory'>;
export type Avatar = RecordOf<'avatar'>;
export type Homes = RecordOf<'homes'>;
export type Person = RecordOf<'person'>;
export type ChatMessage = RecordOf<'chat'>;
