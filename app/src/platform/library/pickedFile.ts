import { Platform } from 'react-native';
import { File, FileMode, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { localDay, type Day } from '@core/days';
import type { ReadBytes } from '@core/takenDay';
import { assetState } from './mediaLibrary';

/** What each platform can tell about a picked file. */
export interface PickedFacts {
  bytes: number;
  readable: boolean;
  durationSec: number | null;
  /** Null where the picker gave no id that the library knows. */
  libraryId: string | null;
  libraryDay: Day | null;
  read: ReadBytes;
}

/** The picker gives a bare id, whereas the library wants a URI. */
function libraryUri({ assetId, type }: ImagePickerAsset): string | null {
  if (!assetId) return null;
  if (Platform.OS === 'ios') return `ph://${assetId}`;
  return `content://media/external/${type === 'video' ? 'video' : 'images'}/media/${assetId}`;
}

export async function inspectPick(asset: ImagePickerAsset): Promise<PickedFacts> {
  const file = new File(asset.uri);
  const id = libraryUri(asset);
  // With limited access, picking an asset does not make it readable later.
  const libraryId = id && (await assetState(id)) === 'present' ? id : null;
  const createdAt = libraryId ? await new Asset(libraryId).getCreationTime() : null;
  return {
    bytes: file.size,
    readable: file.size > 0,
    durationSec: asset.duration ? asset.duration / 1000 : null,
    libraryId,
    libraryDay: createdAt ? localDay(new Date(createdAt)) : null,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.max(0, Math.min(length, file.size - offset)));
      } finally {
        handle.close();
      }
    },
  };
}

/** Frees the picker's temporary copy. */
export function releasePick(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
