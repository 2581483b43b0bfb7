import { songListSchema, songSchema, type Song, type Songs } from '@core/api/songs';
import type { Journal } from '@/journal/Journal';
import { readValue, writeValue } from '@/journal/sideFiles';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { callServer } from '@/platform/server/client';
import { failedWith } from '@/platform/server/failure';
import { downloadMedia } from '@/platform/server/mediaTransfer';

export const songs: Songs = {
  search: async (q) =>
    (await callServer('GET', '/songs', { query: { q }, answer: songListSchema })).songs,
};

export interface PlayableSong extends Song {
  uri: string;
  isWhole: boolean;
}

/** A song that has been loaded once is kept, and plays offline. */
export async function recordingOf(journal: Journal, song: Song, whole: boolean): Promise<string> {
  const path = `journals/${journal.id}/recordings/${song.id}.${whole ? 'full' : 'preview'}.wav`;
  if (!(await mediaFileUri(path))) {
    await downloadMedia(whole ? song.fullUrl : song.previewUrl, path, 'audio/wav');
  }
  return (await mediaFileUri(path))!;
}

async function songWith(journal: Journal, id: string): Promise<Song> {
  const folder = journal.folder('songs');
  const known = await readValue(folder, id, songSchema);
  if (known) return known;
  const song = await callServer('GET', `/songs/${id}`, { answer: songSchema });
  await folder.exclusively(() => writeValue(folder, id, song));
  return song;
}

/** The server has the last word on who hears the whole song. */
export async function loadSong(
  journal: Journal,
  id: string,
  whole: boolean,
): Promise<PlayableSong> {
  const song = await songWith(journal, id);
  try {
    return { ...song, uri: await recordingOf(journal, song, whole), isWhole: whole };
  } catch (error) {
    if (whole && (failedWith(error, 'forbidden') || failedWith(error, 'offline'))) {
      return loadSong(journal, id, false);
    }
    throw error;
  }
}
