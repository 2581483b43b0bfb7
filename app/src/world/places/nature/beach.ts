import type { Season } from '@core/seasons';
import { glow } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Layer, Mover, Place } from '../place';
import { flipbook, paintFrames, sprite, stand } from '../terrain/drawing';
import { coneOfLight, firelight, spillOfLight } from '../terrain/lampLight';
import { fillBelow, rolling, scatter, streaks } from '../terrain/land';
import { LAMP_CORE, moonRim, stringLights, under, wallGlow } from '../terrain/lights';
import { birds, campfire, UNFROZEN } from '../terrain/movers';
import { overhead, passing } from '../terrain/passersBy';
import { isWinter } from '../terrain/seasonal';
import { seasonProps } from '../terrain/seasonProps';
import { glints, water } from '../terrain/water';
import {
  beachPalette,
  DRIFTWOOD,
  FURLED_PARASOL,
  HUT,
  LIFEGUARD_TOWER,
  LIGHTHOUSE,
  palm,
  PARASOL,
  ROWING_BOAT,
  SANDCASTLE,
  SANDMAN,
  SMALL_HUT,
  SMALL_LIGHTHOUSE,
  SMALL_PARASOL,
  SMALL_TOWER,
  SURFBOARDS,
} from './beachLandmarks';
import { breaker, dunes, islet, SANDS, SEAS, shoreline, squalls, tamarisk } from './shore';

const HUT_PAINTS = [
  { c: 0xee5548, d: 0xb23a48 },
  { c: 0xffd24d, d: 0xc9a06c },
  { c: 0x4fc9c4, d: 0x2a8f98 },
];

/** A wedge of light from a lamp at `x`, `y`, which shortens as it swings toward the eye or away. */
const beam = (x: number, y: number, length: number): Mover => {
  const spread = Math.round(length / 7);
  return {
    x: x - length,
    y: y - spread,
    frameMs: 380,
    opacity: 0.7,
    frames: (night) =>
      paintFrames(night ? 8 : 0, length * 2 + 1, spread * 2 + 1, (frame, step) => {
        const swing = Math.cos(((step + 0.5) * Math.PI) / 4) / 0.93;
        const reach = Math.abs(swing) * length;
        for (const [width, colour] of [
          [1, glow(0x70b8d8)],
          [0.5, LAMP_CORE],
        ] as const) {
          for (let row = -spread; row <= spread; row++) {
            // Each row starts where the wedge has widened to it, and frays at its own length.
            const from =
              Math.round((Math.abs(row) / (spread * width * Math.abs(swing) + 0.5)) * reach * 0.8) +
              2;
            const to = Math.round(reach * (row % 2 ? 0.84 : 1) * (0.7 + width * 0.3));
            frame.rect(
              swing > 0 ? length + from : length - to + 1,
              spread + row,
              to - from,
              1,
              colour,
            );
          }
        }
        const flare = Math.round(spread * (1.2 - Math.abs(swing)));
        frame
          .rect(length - flare, spread, flare * 2 + 1, 1, LAMP_CORE)
          .rect(length, spread - flare, 1, flare * 2 + 1, LAMP_CORE);
      }),
  };
};

/** Lit every night, and in the cold half of the year by day too. */
const bonfire = (x: number, foot: number): Mover => {
  const fire = campfire(x, foot);
  return {
    ...fire,
    frames: (night, season) =>
      night || season === 'autumn' || season === 'winter' ? fire.frames(night, season) : [],
  };
};

const CRAB = `
  rr.....rr|.r.....r.
  r..k.k..r|rr.k.k.rr
  .rrrrrrr.|.rrrrrrr.
  ..qrrrq..|.qqrrrqq.
  .q.q.q.q.|..q...q..`;

const crab = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 240,
  drift: -3,
  alive: true,
  seasons: UNFROZEN,
  frames: (night) => flipbook(CRAB, beachPalette(night)),
});

const ON_THE_SAND: Record<Season, [x: number, drawing: string][]> = {
  spring: [
    [38, ROWING_BOAT],
    [133, SURFBOARDS],
  ],
  summer: [
    [30, PARASOL],
    [54, SANDCASTLE],
    [77, PARASOL],
    [133, SURFBOARDS],
    [236, PARASOL],
  ],
  autumn: [
    [36, FURLED_PARASOL],
    [44, DRIFTWOOD],
    [133, SURFBOARDS],
  ],
  winter: [
    [34, DRIFTWOOD],
    [82, SANDMAN],
    [132, SANDMAN],
  ],
};

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      squalls(tile, 60);
      tile
        .oval(20, 60, 22, 4, 0x8fb8dc)
        .oval(12, 59, 9, 6, 0x8fb8dc)
        .oval(176, 60, 26, 3, 0x9fc6e4);
      water(tile, random, [60, 84], SEAS[tile.season].slice(0, 4));
      glints(tile, random, night, 44, [61, 78]);
      if (isWinter(tile)) streaks(tile, random, 60, [62, 80], [2, 7], [0xffffff]);
    },
    water: [60, 80],
    passersBy: overhead(24, ['paraglider', 'biplane', 'geese']),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      islet(tile, random, 84, 69, 8);
      tile.draw(77, 33, under(starlit, night, sprite(LIGHTHOUSE, beachPalette(night))));
      islet(tile, random, 214, 67, 4);
      palm(tile, 212, 61, 11, 3);
    },
    movers: [beam(82, 38, 62)],
    passersBy: passing(75, 'dolphins', 'canoe'),
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => shoreline(tile, random, night, [78, 92]),
    movers: [breaker(48, 75, 7), breaker(170, 75, 7)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const sand = SANDS[tile.season];
      const palette = beachPalette(night);
      fillBelow(tile, rolling(random, 92, 1, 4), 120, sand.base);
      streaks(tile, random, 70, [94, 116], [4, 11], [sand.light, sand.light, sand.shade]);
      fillBelow(tile, rolling(random, 118, 2, 5), 120, sand.shade);
      for (const x of [26, 150, 240]) tile.oval(x, 98, 12, 1, sand.shade);
      for (const x of [244]) tamarisk(tile, x, 93, 10);
      palm(tile, 18, 97, 46, 11);
      palm(tile, 12, 96, 31, -9);
      palm(tile, 148, 97, 48, -8);
      palm(tile, 230, 96, 40, -5);
      for (const [x, drawing] of ON_THE_SAND[tile.season]) stand(tile, x, 98, drawing, palette);
      dunes(tile, 7, [95, 98]);
      if (tile.season === 'autumn') seasonProps(tile, 99, [226]);
      const tower = under(starlit, night, sprite(LIFEGUARD_TOWER, palette));
      if (night)
        spillOfLight(tile, {
          x: 106,
          width: 10,
          sill: 98,
          rows: [100, 111],
          slant: 0.5,
          barred: true,
        });
      tile.draw(100, 98 - tower.height, tower);

      HUT_PAINTS.forEach((paint, hut) =>
        stand(tile, 163 + hut * 20, 96, HUT, { ...palette, ...paint }),
      );
      dunes(tile, 6, [118, 119]);
      scatter(random, 3, [114, 116], (x, y) =>
        tile.stamp(x, y, ['..r..', 'rrrrr', '.rrr.', '.r.r.'], palette),
      );
      scatter(random, 9, [99, 117], (x, y) => tile.stamp(x, y, ['ww', 'SS'], palette));
      if (night) {
        moonRim(tile, 74, 0x3f7890);
        firelight(tile, 71, 99, 26);
        for (const hut of [0, 1, 2])
          spillOfLight(tile, {
            x: 170 + hut * 20,
            width: 4,
            sill: 94,
            rows: [97, 109],
            slant: (hut - 1) * 0.5,
          });
        wallGlow(tile, 191, 82, 34, 12);
      }
      stringLights(tile, night, 147, 64, 228, 66);
    },
    movers: [crab(66, 114), bonfire(71, 98)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      squalls(tile, 24);
      water(tile, random, [24, 36], SEAS[tile.season].slice(0, 4));
      glints(tile, random, night, 22, [25, 31]);
      islet(tile, random, 84, 28, 3);
      stand(tile, 82, 23, SMALL_LIGHTHOUSE, beachPalette(night));
    },
    water: [24, 32],
    movers: [beam(84, 14, 30), birds(140, 10, 0xffffff)],
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => shoreline(tile, random, night, [32, 37]),
    movers: [breaker(40, 28, 3), breaker(170, 28, 3)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const sand = SANDS[tile.season];
      const palette = beachPalette(night);
      fillBelow(tile, rolling(random, 37, 0.8, 5), 44, sand.base);
      streaks(tile, random, 36, [39, 43], [3, 8], [sand.light, sand.shade]);
      for (const [x, height, lean] of [
        [22, 21, 5],
        [150, 20, -4],
        [157, 14, 5],
        [226, 18, 3],
      ] as const)
        palm(tile, x, 38, height, lean);
      if (tile.season === 'summer')
        for (const x of [38, 60, 96, 208]) stand(tile, x, 38, SMALL_PARASOL, palette);
      dunes(tile, 4, [38, 39]);
      if (tile.season === 'autumn') seasonProps(tile, 39, [50, 204]);
      for (const x of [8, 72, 136, 238]) tamarisk(tile, x, 38, 5);
      stand(tile, 116, 38, SMALL_TOWER, palette);
      HUT_PAINTS.forEach((paint, hut) =>
        stand(tile, 172 + hut * 9, 38, SMALL_HUT, { ...palette, ...paint }),
      );
      if (night) {
        moonRim(tile, 28, 0x3f7890);
        coneOfLight(tile, { x: 121, y: 31, ground: 41, reach: 11 });
        for (const x of [174, 183, 192])
          spillOfLight(tile, { x, width: 3, sill: 38, rows: [39, 43] });
      }
      stringLights(tile, night, 229, 25, 280, 24);
    },
  },
];

export const beach: Place = { stage, strip, previewX: 2 };
