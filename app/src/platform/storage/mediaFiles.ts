// Recordings and copied pictures. Paths are relative, because iOS moves the app's folder on update.
import { File, FileMode, Paths } from 'expo-file-system';
import { thumbnailPath } from '../thumbnails/thumbnail';

const CHUNK_BYTES = 512 * 1024;

const fileAt = (path: string): File => new File(Paths.document, path);

/** A file appears under its name only once it is whole. */
async function publish(path: string, fill: (partial: File) => Promise<void>): Promise<void> {
  const partial = (): File => fileAt(`${path}.part`);
  partial().parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await fill(partial());
    await partial().move(fileAt(path), { overwrite: true });
  } finally {
    if (partial().exists) partial().delete();
  }
}

/** Copies a recording or a picked file out of the cache, which the system may purge. */
export function keepMediaFile(path: string, sourceUri: string): Promise<void> {
  return publish(path, (partial) => new File(sourceUri).copy(partial, { overwrite: true }));
}

export function writeMediaFile(
  path: string,
  _mimeType: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  return publish(path, async (partial) => {
    partial.create({ overwrite: true });
    const handle = partial.open(FileMode.WriteOnly);
    try {
      for await (const chunk of chunks) handle.writeBytes(chunk);
    } finally {
      handle.close();
    }
  });
}

export async function mediaFileUri(path: string): Promise<string | null> {
  const file = fileAt(path);
  return file.exists ? file.uri : null;
}

/** Its thumbnail goes with it. */
/** Of any local file, in bytes. */
export const fileSize = async (uri: string): Promise<number> => new File(uri).size;

export async function removeMediaFile(path: string): Promise<void> {
  for (const file of [thumbnailPath(path), path].map(fileAt)) if (file.exists) file.delete();
}

/** Reads any local file piece by piece, so that a long video never sits in memory. */
export async function* readChunks(uri: string): AsyncGenerator<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    for (let left = handle.size ?? 0; left > 0; left -= CHUNK_BYTES) {
      yield handle.readBytes(Math.min(left, CHUNK_BYTES));
    }
  } finally {
    handle.close();
  }
}
