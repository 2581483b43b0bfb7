import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type MediaType,
} from 'expo-image-picker';
import type { Day } from '@core/days';
import { exifDay, photoDay, videoDay } from '@core/takenDay';
import { logged } from '../log';
import { inspectPick, type PickedFacts } from './pickedFile';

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
    (type === 'video' ? videoDay : photoDay)(read).catch(logged('read the day of a pick', null));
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

async function pick(mediaTypes: MediaType[]): Promise<PickedMedia[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes,
    allowsMultipleSelection: true,
    orderedSelection: true,
    exif: true,
    // Android's newer photo picker never gives an id, which would make every pick a copy.
    legacy: true,
    // One video that is only in iCloud would otherwise fail the whole pick.
    shouldDownloadFromNetwork: true,
    // Unconverted, so that the picked file's type is also the referenced asset's.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return describeAll(assets);
}

export const pickMedia = (): Promise<PickedMedia[]> => pick(['images', 'videos']);
export const pickPhotos = (): Promise<PickedMedia[]> => pick(['images']);

/** A phone needs the camera's permission first. The photo goes into no library. */
export async function takePhoto(): Promise<PickedMedia[]> {
  return describeAll((await launchCameraAsync({ mediaTypes: ['images'], quality: 0.8 })).assets);
}

/** What was picked while Android had closed the app behind the picker. It answers once. */
export async function interruptedPicks(): Promise<PickedMedia[]> {
  const result = await getPendingResultAsync();
  return describeAll(result && 'assets' in result ? result.assets : null);
}
