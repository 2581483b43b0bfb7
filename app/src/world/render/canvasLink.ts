// The page's side of a browser's renderer.
import type { Pixels } from '../pixels/Pixels';
import { feederOf } from './canvasFeed';
import type { Order } from './canvasProtocol';
import { serialOf } from './film';

const PHOTO_WIDTH = 96;

let worker: Worker | undefined;
let lastScene = 0;

export function post(orders: Order[], transfer: Transferable[] = []): void {
  worker ??= new Worker(new URL('./canvasWorker', window.location.href));
  worker.postMessage(orders, transfer);
}

/** Cuts the middle out of a photo, in the shape of the picture that it covers. */
function postPhoto(address: string, pixels: Pixels): void {
  const image = new Image();
  image.onload = () => {
    const height = (PHOTO_WIDTH * pixels.height) / pixels.width;
    const canvas = new OffscreenCanvas(PHOTO_WIDTH, height);
    const zoom = Math.max(PHOTO_WIDTH / image.width, height / image.height);
    const [across, down] = [image.width * zoom, image.height * zoom];
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, (PHOTO_WIDTH - across) / 2, (height - down) / 2, across, down);
    const photo = canvas.transferToImageBitmap();
    post([{ type: 'photo', picture: serialOf(pixels), photo }], [photo]);
  };
  image.src = address;
}

/** Hands a canvas to the worker, and returns the number by which it is known there. */
export function openCanvas(element: HTMLCanvasElement): number {
  const canvas = element.transferControlToOffscreen();
  post([{ type: 'open', scene: ++lastScene, canvas }], [canvas]);
  return lastScene;
}

export const closeCanvas = (scene: number): void => post([{ type: 'close', scene }]);

export const feed = feederOf({ post, numberOf: serialOf, postPhoto });
