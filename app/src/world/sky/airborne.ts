// What people send up into the sky.
import { between } from '@core/random';
import { mix, type Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';
import { sprite } from '../places/terrain/drawing';
import { clears, type SightCanvas, type SightPainter } from './sightCanvas';

/** A trail that begins at a point and spreads as it ages. `path` takes its age, from 0 to 1. */
function trail(
  { pixels, glimmer }: SightCanvas,
  steps: number,
  path: (age: number) => readonly [x: number, y: number],
): void {
  const hearts = [0.9, 0.75, 0.6, 0.45, 0.3].map(glimmer);
  const fringe = glimmer(0.18);
  for (const isHeart of [false, true])
    for (let step = 0; step < steps; step++) {
      const age = step / steps;
      const [x, y] = path(age);
      const size = 1 + Math.floor(age * 2.2 + (age > 0.4 && step % 9 < 4 ? 0.6 : 0));
      if (isHeart) pixels.rect(x, y, size, size, hearts[Math.floor(age * hearts.length)]!);
      else if (age > 0.1) pixels.rect(x - 1, y - 1, size + 2, size + 2, fringe);
    }
}

const BALLOON = `
  ..aaa..
  .aaawa.
  Aaaawwa
  Aaaaaaa
  Aaaaaaa
  .Aaaaa.
  ..AAa..
  ...A...`;

const LANTERNS = [`.ooo. oyyyo oyyyo oywyo .ywy. .rrr.`, `oyo ywy .r.`, `y o`];

const shaded = (colour: Colour): Colour => mix(colour, 0x502878, 0.25);

/** A string that hangs from `x`, `y` and waves as it goes. */
function streamer(sky: Pixels, x: number, y: number, colour: Colour): void {
  for (let row = 0; row < 9; row++)
    sky.dot(
      Math.round(x - row * 0.2 + Math.sin(row / 2.6) * Math.min(1.6, row / 4)),
      y + row,
      colour,
    );
}

export const AIRBORNE = {
  contrail: (canvas) => trail(canvas, 110, (age) => [100 - age * 110, 6 + age * 27.5]),

  /** The smoke of a plane that looped the loop. */
  skywriting: (canvas) =>
    trail(canvas, 330, (age) => {
      const turn = Math.max(0, Math.min(1, (age - 0.24) / 0.34)) * Math.PI * 2;
      const along = age - (turn / (Math.PI * 2)) * 0.27;
      return [122 - along * 180 - Math.sin(turn) * 11, 19 + along * 16 - (1 - Math.cos(turn)) * 9];
    }),

  /** A bunch that got away from the fair. */
  balloons: ({ pixels, sheer }) => {
    const string = sheer(0xffffff, 0.6);
    for (const [x, y, a] of [
      [62, 6, 0xffd048],
      [48, 14, 0xff6880],
      [72, 17, 0x48d0c0],
      [112, 12, 0xff9850],
    ] as const) {
      streamer(pixels, x + 3, y + 8, string);
      pixels.draw(x, y, sprite(BALLOON, { a, A: shaded(a), w: 0xffffff }));
    }
  },

  /** Paper lanterns rise in a drift, and the nearest are the highest. */
  lanterns: ({ pixels, sheer, random, disc, ceiling }) => {
    const palette = { o: 0xf88838, y: 0xffc858, w: 0xfff4c0, r: 0xb84840 };
    const aura = sheer(0xff8860, 0.2);
    for (let lantern = 0; lantern < 17; lantern++) {
      const y = 104 - lantern * 4;
      const x = 40 + ((lantern * 29) % (34 + lantern * 3)) + between(random, -2, 2);
      const size = lantern > 6 && lantern % 3 === 1 ? 0 : lantern % 2 ? 2 : 1;
      if (y < ceiling + 6 || !clears(disc, x, y, 6)) continue;
      const picture = sprite(LANTERNS[size]!, palette);
      if (size < 2) pixels.oval(x, y, 5 - size * 2, 5 - size * 2, aura);
      pixels.draw(x - (picture.width >> 1), y - (picture.height >> 1), picture);
    }
  },
} satisfies Record<string, SightPainter>;
