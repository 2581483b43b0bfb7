import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument, WritePiece } from './document';

const DOWNLOAD_START_MS = 60_000;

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

export async function saveDocument(
  name: string,
  mimeType: string,
  fill: (write: WritePiece) => Promise<void>,
): Promise<void> {
  // Blobs live outside the page's heap, and the browser spills them to disk.
  const pieces: Blob[] = [];
  await fill((piece) => pieces.push(new Blob([piece as Uint8Array<ArrayBuffer>])));
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
