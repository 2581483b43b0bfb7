// What an edit added to a memory, which must outlive the memory's deletion on another device.
import type { Memory } from '../records';
import { sentencesAdded, sentencesShared } from './texts';

/** `edited` with only the words and media that `base` lacks, and its title. */
export function additionsTo(base: Memory, edited: Memory): Memory {
  const known = new Set(base.mediaRefs.map(({ id }) => id));
  return {
    ...edited,
    body: sentencesAdded(edited.body, base.body).trim(),
    transcript: sentencesAdded(edited.transcript ?? '', base.transcript ?? '').trim() || null,
    mediaRefs: edited.mediaRefs.filter(({ id }) => !known.has(id)),
  };
}

/** The sentences and media that two versions have in common. */
export function sharedContent(one: Memory, other: Memory): Partial<Memory> {
  const known = new Set(other.mediaRefs.map(({ id }) => id));
  return {
    title: sentencesShared(one.title, other.title),
    body: sentencesShared(one.body, other.body),
    transcript: sentencesShared(one.transcript ?? '', other.transcript ?? '') || null,
    mediaRefs: one.mediaRefs.filter(({ id }) => known.has(id)),
    songId: one.songId === other.songId ? one.songId : null,
  };
}

/** A base from which each of two versions only adds, so that merging on it drops nothing of either. */
export const commonPart = (one: Memory, other: Memory): Memory => ({
  ...one,
  ...sharedContent(one, other),
});

export function addsTo(base: Memory, edited: Memory): boolean {
  const { title, body, transcript, mediaRefs } = additionsTo(base, edited);
  return Boolean(body || transcript || mediaRefs.length > 0 || (title && title !== base.title));
}
