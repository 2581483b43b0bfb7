// The worker's side of a browser's renderer. The strip is on nearly every screen, so its film runs
// here, and the page does nothing at all while the avatar walks.
import { stripFilm } from '../strip/stripFilm';
import { feederOf } from './canvasFeed';
import { obey } from './canvasPainter';
import type { Order } from './canvasProtocol';
import { clockAt } from './clock';
import { serialOf } from './film';

const feed = feederOf({
  post: (orders) => orders.forEach(obey),
  // The page's pictures have the numbers above zero.
  numberOf: (pixels) => -serialOf(pixels),
});

/** By scene, what ends its stroll. */
const strolls = new Map<number, () => void>();

function take(order: Order): void {
  if (order.type === 'stroll' || order.type === 'close') {
    strolls.get(order.scene)?.();
    strolls.delete(order.scene);
  }
  if (order.type !== 'stroll') return obey(order);
  const { scene, stroll, time, running } = order;
  const clock = clockAt(time, running);
  strolls.set(scene, feed(scene, stripFilm(stroll), stroll, clock));
}

addEventListener('message', ({ data }: MessageEvent<Order[]>) => data.forEach(take));
