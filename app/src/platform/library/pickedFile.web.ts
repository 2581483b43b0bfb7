import type { ImagePickerAsset } from 'expo-image-picker';
import type { PickedFacts } from './pickedFile';

export async function inspectPick({
  file,
  width,
  duration,
}: ImagePickerAsset): Promise<PickedFacts> {
  const { size, type } = file!;
  return {
    bytes: size,
    // The picker reports no width for what it could not decode. An SVG can hold a script.
    readable: width > 0 && type !== 'image/svg+xml',
    durationSec: Number.isFinite(duration) ? duration! : null,
    libraryId: null,
    libraryDay: null,
    read: async (offset, length) =>
      new Uint8Array(await file!.slice(offset, offset + length).arrayBuffer()),
  };
}

export const releasePick = (uri: string): void => URL.revokeObjectURL(uri);
