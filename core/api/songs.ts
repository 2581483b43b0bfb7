import { z } from 'zod';
import { idSchema } from '../records';

export const LONGEST_SONG_QUERY = 100;

export const songSchema = z.object({
  id: idSchema,
  title: z.string(),
  artist: z.string(),
  previewUrl: z.string().startsWith('/songs/'),
  /** Answers only to music subscribers. */
  fullUrl: z.string().startsWith('/songs/'),
});
export type Song = z.infer<typeof songSchema>;
export const songListSchema = z.object({ songs: z.array(songSchema) });

export interface Songs {
  /** An empty query lists the whole catalogue. */
  search(query: string): Promise<Song[]>;
}
