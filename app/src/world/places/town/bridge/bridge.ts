import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import { beam } from '../../nature/beach/lighthouse';
import type { Mover, Place } from '../../place';
import { flipbook, paintFrames, stand } from '../../terrain/drawing';
import { bands, hills, rolling, scatter, type Span } from '../../terrain/land';
import { halo } from '../../terrain/lampLight';
import { overhead } from '../../terrain/passersBy';
import { isWinter, SNOW, snowbank } from '../../terrain/seasonal';
import { pine } from '../../terrain/trees';
import { ICE, mirror } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { skyscrapers } from '../skyline';
import { lampPost } from '../street';
import { FERRY, harbourColours, SMALL_FERRY, SMALL_YACHT, TUG, YACHT } from './harbour';
import { farHeadland, lighthousePoint, mainland, nearHeadland } from './headlands';
import { edgeBeam, mooring, paintQuay, planks } from './quay';
import { suspensionBridge, type Bridge } from './span';
import { whale } from './wildlife';

const BRIDGE: Bridge = {
  vanishing: -40,
  horizon: 60,
  x: 84,
  tower: 56,
  deck: 14,
  water: -15,
  breadth: 14,
};
const SMALL_BRIDGE: Bridge = {
  vanishing: -30,
  horizon: 28,
  x: 92,
  tower: 24,
  deck: 5,
  water: -6,
  breadth: 7,
};

const BAY: Record<Season, Colour[]> = {
  spring: [0xb0e0ec, 0x80cce0, 0x58b4d4, 0x409cc4, 0x3484b4],
  summer: [0x9cd8f0, 0x60bce4, 0x3ca0d8, 0x2c84c4, 0x246cac],
  autumn: [0xd0ccc8, 0x94b4c8, 0x6498b8, 0x487ca8, 0x386494],
  winter: [0xb8c8e0, 0x8ca8cc, 0x6c8cbc, 0x5474a8, 0x405c94],
};

const SKYLINE = [
  [104, 0.7, 'flat'],
  [116, 1.05, 'spire'],
  [109, 0.9, 'mast'],
  [122, 0.8, 'slant'],
  [128, 0.5, 'flat'],
] as const;

function paintFarShore(tile: Tile, random: Random, shore: number, rise: number): void {
  hills(tile, rolling(random, shore - rise * 0.5, rise * 0.25, 2), shore + 1, 0xb0d0ec, 0x98bce4);
  const towers = SKYLINE.map(([x, height, crown]) => ({
    x,
    top: shore - Math.round(height * rise),
    width: 7,
    wall: 0xc0c0e0,
    crown,
  }));
  skyscrapers(tile, tile.night, random, { towers, base: shore + 1, haze: 0.5 });
}

function paintBay(tile: Tile, random: Random, rows: Span): void {
  const [top, bottom] = rows;
  const depths = BAY[tile.season];
  bands(tile, random, rows, depths);
  // The nearest water lies behind the walkers' heads, so its swell is long and faint.
  scatter(random, bottom - top + 16, [top + 2, bottom - 4], (x, y) => {
    const nearness = (y - top) / (bottom - top);
    const [band, length] = [Math.floor(nearness * depths.length), 3 + Math.round(nearness * 12)];
    const crest = mix(depths[band]!, 0xffffff, nearness > 0.45 ? 0.13 : x % 3 ? 0.25 : 0.6);
    tile.rect(x, y, length, 1, crest);
    if (nearness > 0.45) tile.rect(x + 3, y - 1, length >> 1, 1, crest);
  });
}

/** Autumn's fog, which rolls in under the deck. */
const fogBank = (x: number, foot: number, height: number): Mover => ({
  x,
  y: foot - height,
  drift: 1,
  frameMs: 1000,
  opacity: 0.55,
  seasons: ['autumn'],
  frames: () =>
    paintFrames(1, 100, height + 1, (frame) => {
      const random = seededRandom(x);
      for (let middle = 18; middle < 84; middle += between(random, 9, 15)) {
        const size = between(random, 1, height >> 2);
        frame.oval(
          middle,
          between(random, size + 1, height - size),
          between(random, 11, 16),
          size,
          0xfffaf4,
        );
      }
    }),
});

function floes(tile: Tile, count: number, rows: Span): void {
  const random = seededRandom(count);
  for (let floe = 0; floe < count; floe++) {
    const [x, y] = [
      Math.round((floe * tile.width) / count) + between(random, 0, 8),
      between(random, ...rows),
    ];
    const reach = 3 + ((y - rows[0]) >> 1);
    tile
      .rect(x - reach, y + 1, reach * 2, 1, ICE[3]!)
      .rect(x - reach - 1, y, reach * 2 + 2, 1, SNOW.base);
    tile.rect(x - reach + 2, y - 1, reach + 2, 1, SNOW.light);
  }
}

function sail(tile: Tile, x: number, foot: number, drawing: string, jib: Colour): void {
  stand(tile, x, foot, drawing, { ...harbourColours(tile.night), x: jib });
}

function paintStrait(tile: Tile, _night: boolean, random: Random): void {
  paintBay(tile, random, [61, 94]);
  if (isWinter(tile)) floes(tile, 9, [66, 76]);
  mainland(tile, 160, 65, 1);
  farHeadland(tile, 11, 65, 1);
  lighthousePoint(tile);
  mirror(tile, { shore: 82, depth: 8, columns: [126, 234], squash: 3, strength: 0.3 });
  suspensionBridge(tile, BRIDGE);
  if (tile.night || isWinter(tile)) return;
  if (tile.season === 'spring') whale(tile, 60, 71);
  else sail(tile, 60, 70, YACHT, tile.season === 'summer' ? 0xffc83c : 0xc8443c);
}

function paintSmallStrait(tile: Tile, _night: boolean, random: Random): void {
  paintBay(tile, random, [29, 40]);
  if (isWinter(tile)) floes(tile, 9, [32, 35]);
  mainland(tile, 158, 32, 0.5);
  farHeadland(tile, 16, 32, 0.5);
  nearHeadland(tile, 139, 38, 0.5);
  for (const x of [157, 162]) pine(tile, x, x - 146, 9);
  suspensionBridge(tile, SMALL_BRIDGE);
  for (const [x, foot, w] of [
    [160, 24, 0xf8a0b0],
    [167, 27, 0xffd878],
  ] as const)
    stand(tile, x, foot, '..i.. .iii. iiiii wgwgw wwwww', { ...harbourColours(tile.night), w });
  stand(tile, 184, 27, '.r. rrr khk .W. sWW RRr sWW sWW', harbourColours(tile.night));
  if (tile.night) halo(tile, 185, 22, 6);
  if (tile.season === 'summer')
    for (const x of [62, 118, 214]) sail(tile, x, 34, SMALL_YACHT, 0xffc83c);
}

function afloat(x: number, y: number, drawing: string, drift?: number): Mover {
  return {
    x,
    y,
    drift,
    frameMs: 700,
    alive: true,
    frames: (night) => flipbook(drawing, harbourColours(night)),
  };
}

export const bridge: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: (tile, _night, random) => paintFarShore(tile, random, 60, 9),
      passersBy: overhead(14, ['airliner', 'helicopter', 'geese']).map((flier) => ({
        ...flier,
        x: 18,
      })),
    },
    {
      speed: 0.25,
      paint: paintStrait,
      movers: [fogBank(-20, 69, 12), beam(211, 40, 40)],
      passersBy: [afloat(234, 76, TUG, 3), afloat(230, 69, FERRY, 4)],
    },
    { speed: 1, paint: paintQuay },
  ],
  strip: [
    { speed: 0.125, paint: (tile, _night, random) => paintFarShore(tile, random, 28, 7) },
    {
      speed: 0.25,
      paint: paintSmallStrait,
      water: [36, 39],
      movers: [fogBank(-10, 32, 5), afloat(224, 32, SMALL_FERRY, 5)],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        planks(tile, random, 39, [2, 3]);
        edgeBeam(tile, 38, 2);
        snowbank(tile, 38, 2);
        for (const x of [20, 104, 168, 232]) mooring(tile, x, 39, 4);
        for (const x of [68, 132, 196]) lampPost(tile, night, x, 40, 13, 'harbour');
      },
    },
  ],
};
