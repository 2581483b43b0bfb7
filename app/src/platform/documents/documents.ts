// Files that the user hands to the app, or takes from it.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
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

const outbox = (): Directory => new Directory(Paths.cache, 'export');

/** Android's share sheet returns before the receiver has read the file, so it cannot go sooner. */
export async function discardSavedDocuments(): Promise<void> {
  if (outbox().exists) outbox().delete();
}

/** The user is offered the file only once `fill` has written all of it. */
export async function saveDocument(
  name: string,
  mimeType: string,
  fill: (write: WritePiece) => Promise<void>,
): Promise<void> {
  await discardSavedDocuments();
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  try {
    const handle = file.open(FileMode.WriteOnly);
    await fill((piece) => handle.writeBytes(piece)).finally(() => handle.close());
  } catch (error) {
    await discardSavedDocuments();
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}
