// A wooden deck with a bamboo screen, under a string of paper lanterns.
import { outlined } from '../figures/ink';
import { glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const WIDTH = 125;
const MIDDLE = WIDTH >> 1;
const BAMBOO = { light: glow(0xf8d494), base: glow(0xe4b078), shade: glow(0xb07c5c) };
const BOARDS = {
  light: glow(0xe8a878),
  base: glow(0xd8946c),
  joint: glow(0xc08060),
  edge: glow(0x84504c),
};
const LEAF = glow(0x3c9468);
const PAPERS = [0xff6f6f, 0xffb03f, 0x4fd8c0, 0xff8fd0].map(glow);
const FLAME = { l: glow(0xffe9a0), w: glow(0xfffbe8) };

const SCREEN = { height: 24, inset: 8, swag: 27 };
const COURSES = [3, 4, 4, 5, 7];
const FLOOR_DEPTH = 23;
const FLOWER = rowsOf('..aa... .aaaa.. gaalaag ggaaagg ..aa...');

/** Pale in the lanterns' light, so that dark hair and arms show against it. */
function paintScreen(deck: Pixels): void {
  const { height, inset, swag } = SCREEN;
  for (let x = inset; x < WIDTH - inset; x++) {
    const [cane, side] = [Math.floor((x - inset) / 4), (x - inset) % 4];
    const top = 1 + (cane % 2) + Number(side === 0);
    deck.rect(x, top, 1, height - top, side ? BAMBOO.light : BAMBOO.base);
    deck.rect(x, height - 4, 1, 4, side ? BAMBOO.base : BAMBOO.shade);
    deck.dot(x, 11 + ((cane * 5) % 7), BAMBOO.base);
    const sag = Math.round(3 * Math.sin((((x - inset) % swag) / swag) * Math.PI));
    deck.rect(x, 2 + sag, 1, 1 + Number(x % 3 > 0), LEAF);
  }
  for (let x = inset; x < WIDTH; x += swag)
    deck.stamp(x - 3, 1, FLOWER, { a: PAPERS[0]!, l: FLAME.l, g: LEAF });
}

export const DECK = stillProp('lantern deck', () => {
  const deck = new Pixels(WIDTH, SCREEN.height + FLOOR_DEPTH + 3);
  paintScreen(deck);
  let y = SCREEN.height;
  COURSES.forEach((rows, course) => {
    for (let row = 0; row < rows; row++, y++) {
      const inset = 1 + Math.round(4 * (1 - (y - SCREEN.height) / FLOOR_DEPTH));
      deck.rect(inset, y, WIDTH - 2 * inset, 1, row ? BOARDS.base : BOARDS.joint);
      if (row === 0) continue;
      const reach = 50 - 7 * Math.abs(course - 1.5) - ((course * 3) % 4);
      deck.rect(MIDDLE - Math.round(reach), y, 2 * Math.round(reach), 1, BOARDS.light);
      for (let x = 12 + ((course * 17) % 36); x < WIDTH - 8; x += 44) deck.dot(x, y, BOARDS.joint);
    }
  });
  return outlined(deck.rect(1, y, WIDTH - 2, 2, BOARDS.edge));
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
const FESTOON = { height: 58, sag: 8, pole: 5, xs: [-45, -30, -15, 0, 15, 30, 45] };

/** The row of the cord, `x` from the middle. */
const cordAt = (x: number): number =>
  3 + Math.round(FESTOON.sag * (1 - (x / (MIDDLE - FESTOON.pole)) ** 2));

export const LANTERNS: PropArt = {
  name: 'deck lanterns',
  frameMs: 500,
  paint: () =>
    paintFrames(2, WIDTH, FESTOON.height, (frame, step) => {
      const { height, pole, xs } = FESTOON;
      const solid = new Pixels(WIDTH, height);
      for (const x of [pole - 1, WIDTH - pole - 2]) {
        solid.rect(x, 1, 3, height - 2, BAMBOO.base).rect(x, 1, 1, height - 2, BAMBOO.shade);
        for (let y = 6; y < height - 2; y += 9) solid.rect(x, y, 3, 1, BAMBOO.shade);
      }
      for (let x = pole; x < WIDTH - pole; x++) frame.dot(x, cordAt(x - MIDDLE), BAMBOO.base);
      xs.forEach((x, rank) => {
        const a = PAPERS[Math.abs(rank - (xs.length >> 1))]!;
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
    for (const x of FESTOON.xs) halos.oval(MIDDLE + x, cordAt(x) + 5, 7, 7, glow(0xff9880));
    return halos;
  }),
  opacity: 0.3,
};
