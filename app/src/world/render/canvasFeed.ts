// Looks ahead in a film, and tells a browser's painter what it sees.
import type { Pixels } from '../pixels/Pixels';
import { CUTOUT_LENGTH, REPEATS, type PaintingOrder } from './canvasProtocol';
import { timeOn, type Clock } from './clock';
import { tickAt, TICK_MS, visibleIn, type Cutout, type Film, type Size } from './film';

/** The walk goes on through a pause of the main thread that is this long. */
const AHEAD_MS = 2000;
const FEED_MS = 700;
/** One helping stops here, so that drawing new poses never costs the page a frame. */
const HELPING_MS = 4;
const PAUSE_MS = 20;

interface Outlet {
  post: (orders: PaintingOrder[]) => void;
  /** The number by which the painter knows a picture. */
  numberOf: (pixels: Pixels) => number;
  postPhoto?: (address: string, pixels: Pixels) => void;
}

/** Shows a film until the function that it returns is called. */
type Feed = (scene: number, film: Film, size: Size, clock: Clock) => () => void;

export function feederOf({ post, numberOf, postPhoto }: Outlet): Feed {
  const posted = new WeakSet<Pixels>();
  const collected = new FinalizationRegistry<number>((picture) =>
    post([{ type: 'forget', picture }]),
  );

  /** Adds to `orders` the pictures that the painter has not had yet. */
  function flatten(cutouts: Cutout[], orders: PaintingOrder[]): Float32Array {
    const numbers = new Float32Array(cutouts.length * CUTOUT_LENGTH);
    let at = 0;
    for (const { pixels, x, y, opacity = 1, repeat, photo } of cutouts) {
      const picture = numberOf(pixels);
      if (!posted.has(pixels)) {
        const { width, height, cells } = pixels;
        orders.push({ type: 'picture', picture, width, height, cells });
        posted.add(pixels);
        collected.register(pixels, picture);
        if (photo) postPhoto?.(photo, pixels);
      }
      numbers[at++] = picture;
      numbers[at++] = x;
      numbers[at++] = y;
      numbers[at++] = opacity;
      numbers[at++] = REPEATS.indexOf(repeat);
    }
    return numbers;
  }

  return (scene, film, size, clock) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let next = -Infinity;
    let last: Float32Array = new Float32Array();

    const serve = (isFirst: boolean): void => {
      const [began, now] = [performance.now(), timeOn(clock)];
      const orders: PaintingOrder[] = [];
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
  };
}
