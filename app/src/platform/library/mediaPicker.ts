import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { Day } from '@core/days';
import { exifDay, photoDay, videoDay } from '@core/takenDay';
import type { PickedFacts } from './pickedFacts';
import { inspectPick } from './pickedFile';

export interface PickedMedia extends Omit<PickedFacts, 'libraryDay' | 'read'> {
  name: string;
  /** A temporary file, to be kept or released. */
  uri: string;
  type: 'photo' | 'video';
  mimeType: string;
  takenOn: Day | null;
}

async function describe(asset: ImagePickerAsset): Promise<PickedMedia> {
  const type = asset.type === 'video' ? 'video' : 'photo';
  const { libraryDay, read, ...facts } = await inspectPick(asset);
  const fromFile = (): Promise<Day | null> =>
    (type === 'video' ? videoDay : photoDay)(read).catch(() => null);
  return {
    ...facts,
    name: asset.fileName ?? asset.uri.split('/').at(-1)!,
    uri: asset.uri,
    type,
    mimeType: asset.mimeType ?? (type === 'video' ? 'video/mp4' : 'image/jpeg'),
    takenOn: exifDay(asset.exif?.DateTimeOriginal) ?? libraryDay ?? (await fromFile()),
  };
}

async function describeAll(assets: ImagePickerAsset[] | null): Promise<PickedMedia[]> {
  const picks: PickedMedia[] = [];
  for (const asset of assets ?? []) picks.push(await describe(asset));
  return picks;
}

export async function pickMedia(): Promise<PickedMedia[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    exif: true,
    // Android's newer photo picker never gives an id, which would make every pick a copy.
    legacy: true,
    // Unconverted, so that the picked file's type is also the referenced asset's.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return describeAll(assets);
}

/** What was picked while Android had closed the app behind the picker. It answers once. */
export async function interruptedPicks(): Promise<PickedMedia[]> {
  const result = await getPendingResultAsync();
  return describeAll(result && 'assets' in result ? result.assets : null);
}
