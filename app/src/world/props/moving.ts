import { outlined } from '../figures/ink';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

export const BOX = stillProp('box', () => {
  const box = new Pixels(13, 11).rect(1, 1, 11, 9, 0xd9a05c).rect(1, 1, 11, 2, 0xf0c27a);
  box.rect(11, 3, 1, 7, 0xb07a3e).rect(5, 1, 3, 4, 0xfff0cf).rect(2, 7, 3, 1, 0x8f5a2e);
  return outlined(box);
});

const HOUSE = rowsOf(`
  ......rr......
  .....rrrr.kk..
  ....rrrrrrkk..
  ...rrrrrrrrk..
  ..rrrrrrrrrr..
  .rrrrrrrrrrrr.
  rrrrrrrrrrrrrr
  ..yyyyyyyyyy..
  ..yccyyykkyy..
  ..yccyyykkyy..
  ..yyyyyykkyy..
  ..yyyyyykkyy..`);
const ARROW = rowsOf(
  '......o... ......oo.. ooooooooo. oooooooooo ooooooooo. ......oo.. ......o...',
);

/** Tall enough to hide everyone who has climbed in. */
export const VAN: PropArt = {
  name: 'van',
  frameMs: 140,
  paint: () =>
    paintFrames(2, 72, 54, (van, step) => {
      const [orange, shade] = [0xf08a2c, 0xc2621f];
      van.rect(1, 1 + step, 50, 45, 0xfffaf0).rect(1, 1 + step, 50, 2, 0xffffff);
      van.rect(1, 34 + step, 50, 4, orange).rect(1, 42, 50, 5, 0xcfd6e6);
      van.rect(4, 3 + step, 1, 31, 0xcfd6e6);
      van.stamp(12, 12 + step, HOUSE, { r: 0xdc3c4c, y: 0xffd23f, c: 0x3fa0e0, k: 0x8f5a2e });
      van.stamp(31, 16 + step, ARROW, { o: orange });
      for (let y = 0; y < 28; y++) {
        const reach = Math.min(18, 12 + (y >> 1));
        van.rect(52, 19 + y, reach, 1, y > 22 ? shade : orange);
        if (y > 1 && y < 12) van.rect(55, 19 + y, reach - 5, 1, y < 5 ? 0xd8f2ff : 0x8fd0f4);
      }
      van.rect(55, 34, 3, 1, INK).rect(68, 36, 2, 3, glow(0xfff1a0)).rect(64, 44, 7, 3, 0x9aa3c0);
      for (const x of [13, 58]) {
        van.oval(x, 47, 5, 5, 0x3c3a52).oval(x, 47, 2, 2, 0xd5dbe8);
        van.rect(x - 1 + step, 47 - step, 3 - step * 2, 1 + step * 2, 0x6d7490);
      }
    }).map(outlined),
};
