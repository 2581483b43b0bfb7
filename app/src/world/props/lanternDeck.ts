// A wooden deck with a bamboo screen, under a string of paper lanterns.
import { outlined } from '../figures/ink';
import { glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const WIDTH = 125;
const MIDDLE = WIDTH >> 1;
const BAMBOO = { base: glow(0xc08c68), shade: glow(0x80545c) };
const PAPERS = [0xffb03f, 0xff6f9f, 0x4fd8c0].map(glow);
const FLAME = { l: glow(0xffe9a0), w: glow(0xfffbe8) };

const LANTERN_XS = [-44, -22, 0, 22, 44];
const paperOf = (x: number): number => PAPERS[Math.abs(x / LANTERN_XS[3]!)]!;

const SCREEN_HEIGHT = 27;
const COURSES = [3, 3, 4, 4, 5, 6];
const FLOOR_DEPTH = 25;
const WOOD = { cane: glow(0x8c6070), board: glow(0x6c4868), gap: glow(0x503458) };
const WARMTH = 0xffd8a0;
const POOL = { row: 12, across: 12, down: 5 };

/** What wood looks like under the lantern at `x`. */
const litBy = (x: number, strength: number): number =>
  glow(mix(WOOD.cane, mix(paperOf(x), WARMTH, 0.4), strength));

const nearestLantern = (x: number): number =>
  LANTERN_XS.reduce((best, other) => (Math.abs(other - x) < Math.abs(best - x) ? other : best));

/** Each lantern throws a scallop on it, against which dark hair and arms show. */
function paintScreen(picture: Pixels, column: number, x: number): void {
  const lantern = nearestLantern(x);
  const isGap = column % 4 === 0;
  const top = ((column >> 2) % 2) + Number(isGap);
  for (let y = top; y < SCREEN_HEIGHT; y++) {
    const distance = Math.hypot((x - lantern) / 14, (y - 2) / 22);
    const light = (distance < 0.62 ? 2 : distance < 1 ? 1 : 0) - Number(isGap);
    picture.dot(
      column,
      y,
      [WOOD.board, WOOD.cane, litBy(lantern, 0.4), litBy(lantern, 0.7)][light + 1]!,
    );
  }
}

function paintBoards(picture: Pixels, column: number, x: number): void {
  const lantern = nearestLantern(x);
  let y = 0;
  COURSES.forEach((rows, course) => {
    for (let row = 0; row < rows; row++, y++) {
      const isGap = row === 0 || (column + course * 17) % 46 === 0;
      const distance = Math.hypot((x - lantern) / POOL.across, (y - POOL.row) / POOL.down);
      const isNearPool = Math.hypot(x / 66, (y - POOL.row) / 10) < 1;
      const light = (distance < 0.85 ? 2 : Number(isNearPool)) - Number(isGap);
      const colour = [WOOD.gap, WOOD.board, WOOD.cane, litBy(lantern, 0.7)][light + 1]!;
      picture.dot(column, SCREEN_HEIGHT + y, isGap && light === 1 ? litBy(lantern, 0.4) : colour);
    }
  });
}

/** As wide as the stage, since the dancers come and go at its sides. */
export const deck = (stageWidth: number): PropArt =>
  stillProp(`lantern deck ${stageWidth}`, () => {
    const picture = new Pixels(stageWidth + 2, SCREEN_HEIGHT + FLOOR_DEPTH);
    for (let column = 0; column < picture.width; column++) {
      const x = column - (picture.width >> 1);
      paintScreen(picture, column, x);
      paintBoards(picture, column, x);
    }
    return picture;
  });

const LANTERN = rowsOf(`
  ...kkk...
  .aaaaaaa.
  daalllaaa
  dalwwwlaa
  dalwwwlaa
  daalllaaa
  .ddaaaad.
  ...kkk...
  ....a....`);
const FESTOON = { height: 54, sag: 8, pole: 4 };

/** The row of the cord, `x` from the middle. */
const cordAt = (x: number): number =>
  3 + Math.round(FESTOON.sag * (1 - (x / (MIDDLE - FESTOON.pole)) ** 2));

export const LANTERNS: PropArt = {
  name: 'deck lanterns',
  frameMs: 500,
  paint: () =>
    paintFrames(2, WIDTH, FESTOON.height, (frame, step) => {
      const { height, pole } = FESTOON;
      const solid = new Pixels(WIDTH, height);
      for (const x of [pole - 1, WIDTH - pole - 2]) {
        solid.rect(x, 1, 3, height - 2, BAMBOO.base).rect(x, 1, 1, height - 2, BAMBOO.shade);
        for (let y = 6; y < height - 2; y += 9) solid.rect(x, y, 3, 1, BAMBOO.shade);
      }
      for (let x = pole; x < WIDTH - pole; x++) frame.dot(x, cordAt(x - MIDDLE), BAMBOO.base);
      LANTERN_XS.forEach((x, rank) => {
        const a = paperOf(x);
        const colours = { ...FLAME, a, d: glow(mix(a, INK, 0.25)), k: BAMBOO.shade };
        solid.stamp(MIDDLE + x - 4 + ((rank + step) % 2), cordAt(x) + 2, LANTERN, colours);
      });
      frame.draw(0, 0, outlined(solid));
    }),
};

/** On the grid of `LANTERNS`. */
export const LANTERN_HALOS: PropArt = {
  ...stillProp('lantern halos', () => {
    const halos = new Pixels(WIDTH, FESTOON.height);
    for (const x of LANTERN_XS) halos.oval(MIDDLE + x, cordAt(x) + 5, 7, 7, paperOf(x));
    return halos;
  }),
  opacity: 0.38,
};
