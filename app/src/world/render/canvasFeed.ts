// The page's side of a browser's renderer: it looks ahead in a film, and posts what it sees.
import type { Pixels } from '../pixels/Pixels';
import { CUTOUT_LENGTH, REPEATS, type Order } from './canvasProtocol';
import { timeOn, type Clock } from './clock';
import { serialOf, tickAt, TICK_MS, visibleIn, type Cutout, type Film, type Size } from './film';

/** The walk goes on through a pause of the main thread that is this long. */
const AHEAD_MS = 2000;
const FEED_MS = 700;
/** One helping stops here, so that drawing new poses never costs the page a frame. */
const HELPING_MS = 4;
const PAUSE_MS = 20;
const PHOTO_WIDTH = 96;

let worker: Worker | undefined;
let lastScene = 0;
const posted = new WeakSet<Pixels>();
const collected = new FinalizationRegistry<number>((picture) =>
  post([{ type: 'forget', picture }]),
);

function post(orders: Order[], transfer: Transferable[] = []): void {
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

/** Adds to `orders` the pictures that the worker has not had yet. */
function flatten(cutouts: Cutout[], orders: Order[]): Float32Array {
  const numbers = new Float32Array(cutouts.length * CUTOUT_LENGTH);
  let at = 0;
  for (const { pixels, x, y, opacity = 1, repeat, photo } of cutouts) {
    const picture = serialOf(pixels);
    if (!posted.has(pixels)) {
      const { width, height, cells } = pixels;
      orders.push({ type: 'picture', picture, width, height, cells });
      posted.add(pixels);
      collected.register(pixels, picture);
      if (photo) postPhoto(photo, pixels);
    }
    numbers[at++] = picture;
    numbers[at++] = x;
    numbers[at++] = y;
    numbers[at++] = opacity;
    numbers[at++] = REPEATS.indexOf(repeat);
  }
  return numbers;
}

/** Hands a canvas to the worker, and returns the number by which it is known there. */
export function openCanvas(element: HTMLCanvasElement): number {
  const canvas = element.transferControlToOffscreen();
  post([{ type: 'open', scene: ++lastScene, canvas }], [canvas]);
  return lastScene;
}

export const closeCanvas = (scene: number): void => post([{ type: 'close', scene }]);

/** Shows a film until the function that it returns is called. */
export function feed(scene: number, film: Film, size: Size, clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let next = -Infinity;
  let last: Float32Array = new Float32Array();

  const serve = (isFirst: boolean): void => {
    const [began, now] = [performance.now(), timeOn(clock)];
    const orders: Order[] = [];
    const frames = [];
    const goal = tickAt(now + AHEAD_MS);
    next = Math.max(next, tickAt(now));
    do {
      const time = clock.running ? next++ * TICK_MS : now;
      const cutouts = flatten(visibleIn(size, film(time)), orders);
      const isNew = cutouts.length !== last.length || cutouts.some((n, at) => n !== last[at]);
      if (isNew || isFirst) frames.push({ time, cutouts });
      last = cutouts;
    } while (!isFirst && next <= goal && performance.now() - began < HELPING_MS);
    if (isFirst)
      orders.push({ type: 'start', scene, ...size, time: now + performance.now() - began });
    if (frames.length > 0) post([...orders, { type: 'frames', scene, frames }]);
    if (clock.running) timer = setTimeout(() => serve(false), next > goal ? FEED_MS : PAUSE_MS);
  };
  serve(true);
  return () => clearTimeout(timer);
}
