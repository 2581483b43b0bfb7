import { getDocumentAsync } from 'expo-document-picker';
import { logged } from '../log';
import type { PickedDocument, WritePiece } from './document';

const OUTBOX = 'export';
/** A page is not told when its download ends, so the file that feeds it stays this long. */
const DOWNLOAD_MS = 30 * 60_000;

type Fill = (write: WritePiece) => Promise<void>;

export async function pickDocument(): Promise<PickedDocument | null> {
  const { file, uri } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
  if (!file) return null;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri!),
  };
}

/** Undefined where the browser gives a page no files of its own, as in some private windows. */
async function openOutbox(): Promise<FileSystemDirectoryHandle | undefined> {
  if (!globalThis.FileSystemFileHandle?.prototype.createWritable) return undefined;
  return navigator.storage
    .getDirectory()
    .then((root) => root.getDirectoryHandle(OUTBOX, { create: true }))
    .catch(logged('open a folder for exports'));
}

export async function discardSavedDocuments(): Promise<void> {
  const outbox = await openOutbox();
  for await (const file of outbox?.values() ?? []) {
    const { lastModified } = await (file as FileSystemFileHandle).getFile();
    if (Date.now() - lastModified >= DOWNLOAD_MS) await outbox!.removeEntry(file.name);
  }
}

async function writeToDisk(outbox: FileSystemDirectoryHandle, fill: Fill): Promise<Blob> {
  const file = await outbox.getFileHandle(crypto.randomUUID(), { create: true });
  const stream = await file.createWritable();
  try {
    await fill((piece) => stream.write(piece as Uint8Array<ArrayBuffer>));
    await stream.close();
    return await file.getFile();
  } catch (error) {
    await stream.abort().catch(logged('give up an export'));
    await outbox.removeEntry(file.name).catch(logged('remove an unfinished export'));
    throw error;
  }
}

async function writeToBlob(fill: Fill): Promise<Blob> {
  const pieces: Blob[] = [];
  await fill((piece) => void pieces.push(new Blob([piece as Uint8Array<ArrayBuffer>])));
  return new Blob(pieces);
}

/** The download starts only once `fill` has written the whole file, and it can be read back. */
export async function saveDocument(name: string, mimeType: string, fill: Fill): Promise<void> {
  const discard = (): Promise<void> => discardSavedDocuments().catch(logged('remove old exports'));
  await discard();
  const outbox = await openOutbox();
  const written = await (outbox ? writeToDisk(outbox, fill) : writeToBlob(fill));
  // A browser that had no room for a blob says so only when the blob is read.
  await written.slice(-1).arrayBuffer();
  const href = URL.createObjectURL(written.slice(0, written.size, mimeType));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => {
    URL.revokeObjectURL(href);
    void discard();
  }, DOWNLOAD_MS);
}
