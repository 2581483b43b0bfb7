// Decodes, scales and encodes away from the page, which may be scrolling.
import { JPEG_QUALITY, thumbnailSize } from './thumbnail';

async function toJpeg(source: Blob | ImageBitmap): Promise<Blob> {
  const picture = source instanceof Blob ? await createImageBitmap(source) : source;
  const { width, height } = thumbnailSize(picture);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG would turn what is clear black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

addEventListener('message', ({ data, ports: [asker] }: MessageEvent<Blob | ImageBitmap>) => {
  const answer = (outcome: unknown): void => asker!.postMessage(outcome);
  toJpeg(data).then(answer, answer);
});
