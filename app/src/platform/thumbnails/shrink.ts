import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { JPEG_QUALITY, LONGEST_SIDE, thumbnailSize, type Original } from './thumbnail';

/** Decoding within these bounds keeps a 48-megapixel photo out of memory. */
const BOUNDS = { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE };

async function frameOf(uri: string, second: number): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    // iOS gives no frames until the player has its item.
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([second], BOUNDS);
    if (!frame) throw new Error('The video has no frame');
    return frame;
  } finally {
    player.release();
  }
}

/** Answers with a temporary file, to be kept and then released. */
export async function shrink({ uri, second }: Original): Promise<string> {
  const picture = second === null ? await Image.loadAsync(uri, BOUNDS) : await frameOf(uri, second);
  const context = ImageManipulator.manipulate(picture);
  try {
    const small = await context.resize(thumbnailSize(picture)).renderAsync();
    const saving = small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return (await saving.finally(() => small.release())).uri;
  } finally {
    context.release();
    picture.release();
  }
}
