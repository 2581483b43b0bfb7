import { songListSchema, songSchema, type Song, type Songs } from '@core/api/songs';
import type { Scope } from '@/journal/scope';
import { StoredValue } from '@/journal/StoredValue';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { failedWith } from '@/platform/server/failure';

export const songsFor = (scope: Scope): Songs => ({
  search: async (q) =>
    (await scope.server.call('GET', '/songs', { query: { q }, answer: songListSchema })).songs,
});

export interface PlayableSong extends Song {
  uri: string;
  isWhole: boolean;
}

/** A song that has been loaded once is kept, and plays offline. */
export async function recordingOf(scope: Scope, song: Song, whole: boolean): Promise<string> {
  const path = `journals/${scope.journal.id}/recordings/${song.id}.${whole ? 'full' : 'preview'}.wav`;
  if (!(await mediaFileUri(path))) {
    await scope.server.download(whole ? song.fullUrl : song.previewUrl, path, 'audio/wav');
  }
  return (await mediaFileUri(path))!;
}

async function songWith(scope: Scope, id: string): Promise<Song> {
  const stored = new StoredValue(scope.journal, 'songs', id, songSchema);
  const known = await stored.read();
  if (known) return known;
  const song = await scope.server.call('GET', `/songs/${id}`, { answer: songSchema });
  await stored.write(song);
  return song;
}

/** The server has the last word on who hears the whole song. */
export async function loadSong(scope: Scope, id: string, whole: boolean): Promise<PlayableSong> {
  const song = await songWith(scope, id);
  try {
    return { ...song, uri: await recordingOf(scope, song, whole), isWhole: whole };
  } catch (error) {
    if (whole && (failedWith(error, 'forbidden') || failedWith(error, 'offline'))) {
      return loadSong(scope, id, false);
    }
    throw error;
  }
}
