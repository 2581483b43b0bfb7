// Zip files as streams, with Zip64 where a decade of video needs it.
import { configure, Reader, ZipReader, ZipWriter, type FileEntry } from '@zip.js/zip.js';
import type { PickedDocument, WritePiece } from '@/platform/documents/document';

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
  await fill(async (path, pieces) => {
    const source = (async function* () {
      yield* pieces;
    })();
    const stream = new ReadableStream<Uint8Array>({
      async pull(controller) {
        const next = await source.next();
        if (next.done) controller.close();
        else controller.enqueue(next.value);
      },
      cancel: async () => void (await source.return()),
    });
    await zip.add(path, stream);
  });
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

export interface ZipEntry {
  path: string;
  size: number;
  /** Throws if the content does not match its size or checksum. */
  pieces: () => AsyncGenerator<Uint8Array>;
}

async function* piecesOf(entry: FileEntry): AsyncGenerator<Uint8Array> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const reader = readable.getReader();
  const finished = entry.getData(writable, { checkSignature: true });
  // An entry that cannot even be started never closes its stream.
  finished.catch(() => reader.cancel().catch(() => undefined));
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
    await finished;
  } finally {
    reader.cancel().catch(() => undefined);
  }
}

export async function* listZip(file: PickedDocument): AsyncGenerator<ZipEntry> {
  for await (const entry of new ZipReader(new DocumentReader(file)).getEntriesGenerator()) {
    if (!entry.directory)
      yield { path: entry.filename, size: entry.uncompressedSize, pieces: () => piecesOf(entry) };
  }
}
