// Zip files as streams, with Zip64 where a decade of video needs it.
import { configure, Reader, ZipReader, ZipWriter, type FileEntry } from '@zip.js/zip.js';
import { Refusal, type Source } from '@core/transfer/rows';
import { logFailure } from '@/platform/log';
import type { PickedDocument, WritePiece } from '@/platform/documents/document';
import { streamOf } from '@/platform/streamOf';

configure({ useWebWorkers: false });

export type AddToZip = (
  path: string,
  pieces: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
) => Promise<void>;

export async function writeZip(
  write: WritePiece,
  fill: (add: AddToZip) => Promise<void>,
): Promise<void> {
  // Media is compressed already, and deflating text would cost a phone more than it saves.
  const zip = new ZipWriter(new WritableStream<Uint8Array>({ write }), { level: 0 });
  await fill(async (path, pieces) => void (await zip.add(path, streamOf(pieces))));
  await zip.close();
}

class DocumentReader extends Reader<PickedDocument> {
  constructor(private readonly file: PickedDocument) {
    super(file);
    this.size = file.size;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.file.read(offset, Math.max(0, Math.min(length, this.size - offset)));
  }
}

/** Reading it is refused as `cutOff` if the content does not match its size or checksum. */
export interface ZipEntry extends Source {
  path: string;
  isLocked: boolean;
}

function asRefusal(error: unknown): Refusal {
  logFailure('read a zip', error);
  return new Refusal('cutOff');
}

async function* piecesOf(entry: FileEntry): AsyncGenerator<Uint8Array> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const reader = readable.getReader();
  const finished = entry.getData(writable, { checkSignature: true });
  // An entry that cannot even be started never closes its stream.
  const release = (): Promise<unknown> => Promise.allSettled([reader.cancel()]);
  finished.catch(release);
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
    await finished;
  } catch (error) {
    throw asRefusal(error);
  } finally {
    void release();
  }
}

export async function* listZip(file: PickedDocument): AsyncGenerator<ZipEntry> {
  try {
    for await (const entry of new ZipReader(new DocumentReader(file)).getEntriesGenerator()) {
      if (entry.directory) continue;
      const { filename, uncompressedSize: size, encrypted: isLocked } = entry;
      yield { path: filename.replaceAll('\\', '/'), size, isLocked, pieces: () => piecesOf(entry) };
    }
  } catch (error) {
    throw asRefusal(error);
  }
}
