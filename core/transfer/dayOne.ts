// Day One's JSON export. Any field may be missing, and so may any file that it names.
import { DateTime } from 'luxon';
import { z } from 'zod';
import { localDay } from '../days';
import { LIMITS } from '../limits';
import { buildMemory, kindOf, memoryIdFor } from '../memories';
import type { MediaRef } from '../records';
import { derivedId } from './archiveLayout';
import { faultOfDate, idMaker, isTooLong, type Gap, type Outcome } from './foreignMemory';
import { fromMarkdown } from './plainText';
import type { Fields } from './rows';

const text = z.string().optional().catch(undefined);
const listOf = <T extends z.ZodType>(item: T): z.ZodCatch<z.ZodArray<T>> => z.array(item).catch([]);

const momentSchema = z
  .object({
    identifier: text,
    md5: text,
    orderInEntry: z.number().optional().catch(undefined),
    duration: z.number().positive().optional().catch(undefined),
    transcription: text,
  })
  .catch({});

const entrySchema = z.object({
  uuid: z
    .string()
    .regex(/^[\w-]{8,64}$/)
    .optional()
    .catch(undefined),
  creationDate: text,
  modifiedDate: text,
  timeZone: text,
  location: z.object({ timeZoneName: text }).catch({}),
  text,
  richText: text,
  starred: z.boolean().catch(false),
  photos: listOf(momentSchema),
  videos: listOf(momentSchema),
  audios: listOf(momentSchema),
  pdfAttachments: listOf(z.unknown()),
});
type DayOneEntry = z.infer<typeof entrySchema>;

const MIME_TYPES: Record<string, string | undefined> = {
  jpg: 'image/jpeg',
  mov: 'video/quicktime',
  m4v: 'video/mp4',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
};

/** The path of the file that has this name before its extension, if the export holds one. */
export type FindFile = (name: string) => string | undefined;

export const isDayOne = (sample: Fields[]): boolean =>
  sample.some((entry) => /^\d{4}-/.test(text.parse(entry.creationDate) ?? '')) &&
  sample.every((entry) =>
    ['date', 'title', 'body', 'content', 'note'].every((name) => !(name in entry)),
  );

/** Some entries have only the editor's own form of their text, which is JSON inside a string. */
function wordsIn(entry: DayOneEntry): { title: string; body: string } {
  if (entry.text === undefined) {
    const runs =
      entry.richText?.match(
        /(?<="text" ?: ?)"(?:[^"\\\0-\x1f]|\\["\\/bfnrt]|\\u[\da-fA-F]{4})*"/g,
      ) ?? [];
    return {
      title: '',
      body: runs
        .map((run): string => JSON.parse(run))
        .join('')
        .trim(),
    };
  }
  const { heading, text: rest } = fromMarkdown(entry.text);
  return heading.length <= LIMITS.title
    ? { title: heading, body: rest }
    : { title: '', body: `${heading}\n\n${rest}`.trim() };
}

/** In the order of the entry. A moment whose file is absent, or that there is no room for, is a gap. */
function mediaIn(
  entry: DayOneEntry,
  memoryId: string,
  findFile: FindFile,
): { mediaRefs: MediaRef[]; files: string[]; mediaIds: string[]; gaps: Gap[] } {
  const moments = (['photo', 'video', 'audio'] as const)
    .flatMap((type) => entry[`${type}s`].map((moment) => ({ ...moment, type })))
    .sort((a, b) => (a.orderInEntry ?? 0) - (b.orderInEntry ?? 0));
  for (const [, sort, identifier] of entry.text?.matchAll(
    /\(dayone-moment:\/(video|audio|)\/(\w+)\)/g,
  ) ?? []) {
    if (!moments.some((moment) => moment.identifier === identifier))
      moments.push({ identifier, type: (sort || 'photo') as MediaRef['type'] });
  }
  const mediaRefs: MediaRef[] = [];
  const files: string[] = [];
  const mediaIds: string[] = [];
  const gaps: Gap[] = entry.pdfAttachments.map(() => 'attachment');
  for (const { type, md5 = '', identifier = '', duration } of moments) {
    // Each memory has files of its own, even where two entries show one photo.
    const id = derivedId(memoryId, `${memoryId}/${identifier}/${md5}`);
    if (mediaIds.includes(id)) continue;
    mediaIds.push(id);
    const file = findFile(md5) ?? findFile(identifier);
    if (!file || files.length === LIMITS.mediaPerMemory) {
      gaps.push(type);
      continue;
    }
    const extension = /\.(\w{1,10})$/.exec(file)?.[1]!.toLowerCase() ?? 'unknown';
    const mimeType = MIME_TYPES[extension] ?? `${type === 'photo' ? 'image' : type}/${extension}`;
    const durationSec = type === 'photo' ? null : (duration ?? null);
    const place = { source: 'copied', localId: null, installId: null, cloudKey: null } as const;
    mediaRefs.push({ id, type, mimeType, durationSec, ...place });
    files.push(file);
  }
  return { mediaRefs, files, mediaIds, gaps };
}

export function dayOneReader(findFile: FindFile, now: Date): (fields: Fields) => Outcome {
  const today = localDay(now);
  const idFor = idMaker();
  return (fields) => {
    const entry = entrySchema.parse(fields);
    const stamp = entry.creationDate ?? entry.modifiedDate;
    if (!stamp) return { fault: 'noDate' };
    const created = DateTime.fromISO(stamp.trim().replace(' ', 'T'), { zone: 'utc' });
    if (!created.isValid || created.year > 9999) return { fault: 'badDate' };
    const zone = entry.timeZone ?? entry.location.timeZoneName;
    const there = zone ? created.setZone(zone.replace(' ', '_')).toISODate() : null;
    const date = there ?? localDay(created.toJSDate());
    const { title, body } = wordsIn(entry);
    const fault = faultOfDate(date, today) ?? (isTooLong(title, body) ? 'textTooLong' : undefined);
    if (fault) return { fault, date };

    const id = entry.uuid ? memoryIdFor(date, entry.uuid) : idFor(date, stamp, title + body);
    const { mediaRefs, files, mediaIds, gaps } = mediaIn(entry, id, findFile);
    const said = entry.audios.flatMap(({ transcription }) => transcription || []).join('\n\n');
    if (!title && !body && !said && files.length === 0) return { fault: 'noBody', date, gaps };
    if (!there) gaps.push('timeZone');
    if (!entry.creationDate) gaps.push('creationDate');

    const modified = new Date(entry.modifiedDate ?? NaN);
    const isEdited = modified > created.toJSDate() && modified.getUTCFullYear() <= 9999;
    const value = buildMemory(
      {
        id,
        kind: kindOf(mediaRefs),
        date,
        createdOn: today,
        title,
        body,
        transcript: said.slice(0, LIMITS.body) || null,
        mediaRefs,
        ...(entry.starred && { starred: true }),
        ...(isEdited && { updatedAt: modified.toISOString() }),
      },
      created.toJSDate(),
    );
    return { arrival: { type: 'memory', id, value, origin: 'dayOne', files, mediaIds }, gaps };
  };
}
