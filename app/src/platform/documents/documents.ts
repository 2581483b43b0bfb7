// Files that the user hands to the app, or takes from it.
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedDocument, WritePiece } from './document';

export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      copy.delete();
    },
  };
}

export async function saveDocument(
  name: string,
  mimeType: string,
  fill: (write: WritePiece) => Promise<void>,
): Promise<void> {
  // Android's share sheet returns before the receiver has read the file, so it stays until next time.
  const file = new File(Paths.cache, 'export', name);
  if (file.parentDirectory.exists) file.parentDirectory.delete();
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill((piece) => handle.writeBytes(piece));
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType });
}
