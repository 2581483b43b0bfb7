// expo-media-library and expo-image-picker with their sharp edges: the picker gives a bare id or
// none and a copy in the cache, and the library finds an asset only by its platform's URI.
import { Platform } from 'react-native';
import { disk } from './fileSystem';

export const library = {
  assets: new Map(),
  access: 'all',
  picked: [],
  pending: null,
  reset() {
    Object.assign(library, { assets: new Map(), access: 'all', picked: [], pending: null });
  },
  /** Puts an asset in the library and among what the picker will give next. */
  choose(
    name,
    {
      bytes = Buffer.from(name),
      givesId = true,
      createdAt = null,
      visible = true,
      inCloud = false,
      ...asset
    } = {},
  ) {
    const type = asset.type ?? 'image';
    const folder = type === 'video' ? 'video' : 'images';
    const id =
      Platform.OS === 'ios' ? `ph://${name}` : `content://media/external/${folder}/media/${name}`;
    const uri = `file:///cache/${name}`;
    library.assets.set(id, { name, createdAt, visible, inCloud });
    disk.files.set(uri, bytes);
    const mimeType = type === 'video' ? 'video/mp4' : 'image/jpeg';
    library.picked.push({
      uri,
      type,
      mimeType,
      fileName: name,
      assetId: givesId ? name : null,
      ...asset,
    });
    return id;
  },
};

export const getPermissionsAsync = async () => ({
  granted: library.access !== 'none',
  canAskAgain: false,
  accessPrivileges: library.access,
});

export class Asset {
  constructor(id) {
    this.id = id;
  }
  found() {
    const asset = library.assets.get(this.id);
    if (!asset?.visible || library.access === 'none')
      throw new Error(`Asset not found: ${this.id}`);
    return asset;
  }
  async getFilename() {
    return this.found().name;
  }
  async getCreationTime() {
    return this.found().createdAt?.getTime() ?? null;
  }
  async getUri() {
    if (this.found().inCloud) throw new Error('Failed to extract the URI');
    return `file:///library/${this.found().name}`;
  }
}

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

export async function launchImageLibraryAsync({
  exif,
  mediaTypes = ['images'],
  shouldDownloadFromNetwork,
}) {
  const isRemote = ({ type, fileName }) =>
    type === 'video' && library.assets.get(`ph://${fileName}`)?.inCloud;
  if (!shouldDownloadFromNetwork && library.picked.some(isRemote))
    throw new Error('PHPhotosErrorDomain error 3164');
  const assets = library.picked
    .splice(0)
    .filter(({ type }) => mediaTypes.includes(`${type}s`))
    .map((asset) => (exif ? asset : { ...asset, exif: null }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export async function getPendingResultAsync() {
  const assets = library.pending;
  library.pending = null;
  return assets && { canceled: false, assets };
}
