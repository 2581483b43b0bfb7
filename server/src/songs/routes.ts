import { z } from 'zod';
import { LONGEST_SONG_QUERY, type Song } from '@core/api/songs';
import { idSchema } from '@core/records';
import { fold } from '@core/search';
import type { Api } from '../http/Api';
import { Refusal } from '../http/Refusal';
import { ARTIST, TUNES } from './catalogue';
import { synthesise } from './synthesise';
import { notesOf, type Tune } from './tune';

const PREVIEW_SECONDS = 10;

const querystring = z.object({ q: z.string().max(LONGEST_SONG_QUERY).default('') });
const byId = { schema: { params: z.object({ id: idSchema }) } };

const describe = ({ id, title }: Tune): Song => ({
  id,
  title,
  artist: ARTIST,
  previewUrl: `/songs/${id}/preview`,
  fullUrl: `/songs/${id}/full`,
});

const wordsIn = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function search(query: string): Tune[] {
  const wanted = wordsIn(query);
  return TUNES.filter(({ title, moods }) => {
    const words = wordsIn(`${title} ${moods} ${ARTIST}`).join(' ');
    return wanted.every((word) => words.includes(word));
  });
}

function tuneWith(id: string): Tune {
  const tune = TUNES.find((candidate) => candidate.id === id);
  if (!tune) throw new Refusal(404, 'not-found', 'There is no such song.');
  return tune;
}

const recordings = new Map<string, Buffer>();

function recordingOf(id: string, mostSeconds: number): Buffer {
  const key = `${id} ${mostSeconds}`;
  if (!recordings.has(key)) recordings.set(key, synthesise(notesOf(tuneWith(id)), mostSeconds));
  return recordings.get(key)!;
}

export function songRoutes(api: Api): void {
  api.get('/songs', { schema: { querystring } }, async ({ query }) => ({
    songs: search(query.q).map(describe),
  }));

  api.get('/songs/:id', byId, async ({ params }) => describe(tuneWith(params.id)));

  api.get('/songs/:id/preview', byId, async ({ params }, reply) =>
    reply.type('audio/wav').send(recordingOf(params.id, PREVIEW_SECONDS)),
  );

  api.get('/songs/:id/full', byId, async ({ account, params }, reply) => {
    if (!account.musicSubscriber) {
      throw new Refusal(403, 'music-subscribers-only', 'Whole songs are for music subscribers.');
    }
    return reply.type('audio/wav').send(recordingOf(params.id, Infinity));
  });
}
