import { streamOf } from '../streamOf';
import { thumbnailPath } from '../thumbnails/thumbnail';
import { browserDatabase } from './browserDatabase';

const objectUrls = new Map<string, string>();

function forgetUrl(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

async function store(path: string, blob: Blob): Promise<void> {
  const writing = (await browserDatabase()).transaction('media', 'readwrite', {
    durability: 'strict',
  });
  await Promise.all([writing.done, writing.store.put(blob, path)]);
  objectUrls.delete(path);
}

export async function keepMediaFile(path: string, sourceUri: string): Promise<void> {
  await store(path, await (await fetch(sourceUri)).blob());
}

export async function writeMediaFile(
  path: string,
  mimeType: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  // A blob made from a stream goes to disk as it grows, whereas one made of parts stays in memory.
  const headers = { 'content-type': mimeType };
  await store(path, await new Response(streamOf(chunks), { headers }).blob());
}

export async function mediaFileUri(path: string): Promise<string | null> {
  if (!objectUrls.has(path)) {
    const blob = await (await browserDatabase()).get('media', path);
    if (!blob) return null;
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
  }
  return objectUrls.get(path)!;
}

export const fileSize = async (uri: string): Promise<number> =>
  (await (await fetch(uri)).blob()).size;

export async function removeMediaFile(path: string): Promise<void> {
  for (const each of [thumbnailPath(path), path]) {
    await (await browserDatabase()).delete('media', each);
    forgetUrl(each);
  }
}

export async function* readChunks(uri: string): AsyncGenerator<Uint8Array> {
  const reader = (await fetch(uri)).body!.getReader();
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } finally {
    await reader.cancel();
  }
}
