import type { MediaRef } from '@core/records';
import type { Journal } from './Journal';

/** iOS players go by a file's extension. */
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
};

export function mediaFileName({ id, mimeType }: Pick<MediaRef, 'id' | 'mimeType'>): string {
  return `${id}.${EXTENSIONS[mimeType] ?? mimeType.split('/')[1]!.replace(/^x-|\W/g, '')}`;
}

/** Where the app keeps its own file for this media, if it has one. */
export function mediaPath(journal: Journal, ref: Pick<MediaRef, 'id' | 'mimeType'>): string {
  return `journals/${journal.id}/media/${mediaFileName(ref)}`;
}
