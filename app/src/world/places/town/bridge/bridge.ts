import { between, pickOne, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { CLEAR, glow, type Colour } from '../../../pixels/colour';
import type { Mover, Place } from '../../place';
import { crown, FAR_LEAVES, leafyTree } from '../../terrain/broadleaves';
import { sprite, stand } from '../../terrain/drawing';
import { along, hills, rolling, scatter } from '../../terrain/land';
import { LAMP, under } from '../../terrain/lights';
import { overhead, passerBy } from '../../terrain/passersBy';
import { isWinter, SNOW, turfColour } from '../../terrain/seasonal';
import { seasonProps } from '../../terrain/seasonProps';
import { glints, ICE, water } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { streetlit } from '../lighting';
import { hazyTowers } from '../skyline';
import { IRON, IRON_LIGHT, lampPost, paving } from '../street';
import {
  CARS,
  FERRY,
  GULL,
  harbourColours,
  LIFEBUOY,
  LIGHTHOUSE,
  SMALL_CARS,
  SMALL_FERRY,
  SPYGLASS,
  YACHT,
} from './harbour';
import { suspensionBridge } from './span';

const BAY: Record<Season, Colour[]> = {
  spring: [0x94d8e8, 0x6cc4e0, 0x50b0d4, 0x409cc8],
  summer: [0x7cc8e8, 0x52b0de, 0x3a98d0, 0x2c80be],
  autumn: [0x90b4d0, 0x6498c0, 0x4880b0, 0x38689c],
  winter: [0xa8c0d8, 0x84a4c8, 0x688cb8, 0x5074a4],
};
const PLANKS = 0xd2a878;

function paintFarShore(
  tile: Tile,
  night: boolean,
  random: Random,
  shore: number,
  rise: number,
): void {
  hills(tile, rolling(random, shore - rise, rise * 0.35, 2), shore, 0x92c0e6, 0x6ea2dc);
  hazyTowers(tile, night, random, {
    base: shore,
    heights: [rise >> 1, rise + 3],
    widths: [6, 8],
    colour: 0xa8c4ee,
    from: 84,
    to: 130,
  });
  if (night)
    scatter(seededRandom(rise), rise * 5, [shore - (rise >> 1), shore - 3], (x, y) => {
      if (tile.at(x, y - 2) !== CLEAR) tile.dot(x, y, glow(0xdcb46e));
    });
  const headland = rolling(random, shore - rise * 0.3, rise * 0.25, 3);
  hills(tile, headland, shore, turfColour(tile, 0x8cd098), turfColour(tile, 0x5cac94));
  along(random, [6, 16], (x) => crown(tile, x, headland(x) + 1, 3, 2, FAR_LEAVES));
  along(random, [4, 11], (x) => {
    const y = between(random, Math.min(shore - 2, headland(x) + 1), shore - 2);
    if (night) tile.dot(x, y + 1, LAMP);
    else
      tile.rect(x, y, 3, 1, pickOne(random, [0xd88c80, 0x8090b8])).rect(x, y + 1, 3, 1, 0xf6f0e4);
  });
}

function paintBay(tile: Tile, night: boolean, random: Random, shore: number, bottom: number): void {
  water(tile, random, [shore, bottom], BAY[tile.season]);
  glints(tile, random, night, bottom - shore + 8, [shore + 1, bottom - 1]);
  if (isWinter(tile))
    scatter(seededRandom(shore), bottom - shore, [shore + 3, bottom - 3], (x, y) => {
      const reach = 2 + (x % 4) + ((y - shore) >> 3);
      tile
        .rect(x - reach, y + 1, reach * 2 + 2, 1, ICE[2]!)
        .rect(x - reach - 1, y, reach * 2 + 2, 1, SNOW.light)
        .rect(x - reach + 1, y - 1, reach, 1, SNOW.light);
    });
  if (!night) return;
  along(random, [7, 18], (x) => {
    const depth = between(random, 2, (bottom - shore) >> 1);
    for (let row = 0; row < depth; row += 2) {
      tile.rect(
        x - (row % 4 ? 1 : 0),
        shore + row,
        between(random, 2, 3),
        1,
        glow(row < 4 ? 0xd8a860 : 0x8a7468),
      );
    }
  });
}

function paintQuay(tile: Tile, night: boolean, random: Random): void {
  paving(tile, random, { top: 96, courses: [3, 3, 3, 4, 4, 4], slab: 32, colour: PLANKS });
  tile
    .rect(0, 95, tile.width, 1, 0x8a6248)
    .rect(0, 117, tile.width, 3, 0x8a6248)
    .rect(0, 117, tile.width, 1, 0xecc898);
  tile.rect(0, 87, tile.width, 1, 0xfffcf2).rect(0, 91, tile.width, 1, 0xc4cfe4);
  for (let x = 0; x < tile.width; x += 16) {
    tile
      .rect(x, 86, 1, 10, 0xfffcf2)
      .rect(x + 1, 86, 1, 10, 0xc4cfe4)
      .rect(x + 6, 119, 2, 1, IRON);
  }
  const colours = harbourColours(night);
  for (const x of [21, 149]) stand(tile, x, 94, LIFEBUOY, colours);
  stand(tile, 166, 97, SPYGLASS, colours);
  if (!night) for (const x of [66, 237]) stand(tile, x, 85, GULL, colours);
  for (const x of [190]) {
    leafyTree(tile, x, 95, 34);
    tile.rect(x - 5, 93, 11, 5, 0x8a6248).rect(x - 6, 92, 13, 1, PLANKS);
  }
  seasonProps(tile, 98, [92, 228]);
  for (const x of [8, 128, 214]) lampPost(tile, night, x, 97, 27, 'harbour');
}

function underway(x: number, y: number, drawing: string, drift: number): Mover {
  return {
    x,
    y,
    drift,
    frameMs: 1000,
    frames: (night) => {
      const craft = under(streetlit, night, sprite(drawing, harbourColours(night)));
      return [drift < 0 ? craft.mirrored() : craft];
    },
  };
}

export const bridge: Place = {
  previewX: -16,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) => paintFarShore(tile, night, random, 68, 22),
      passersBy: overhead(14, ['airliner', 'helicopter', 'geese']),
    },
    {
      speed: 0.25,
      paint: (tile, night, random) => {
        paintBay(tile, night, random, 68, 96);
        tile.draw(208, 64, under(streetlit, night, sprite(LIGHTHOUSE, harbourColours(night))));
      },
      water: [69, 92],
      passersBy: [
        underway(92, 66, FERRY, 6),
        underway(140, 70, YACHT, -2),
        passerBy('dolphins', 60, 80),
      ],
    },
    {
      speed: 0.5,
      paint: (tile, night) =>
        suspensionBridge(tile, night, { x: 70, top: 5, deck: 56, waterline: 82, leg: 4 }),
      movers: [underway(0, 51, CARS, 14)],
    },
    { speed: 1, paint: paintQuay },
  ],
  strip: [
    { speed: 0.125, paint: (tile, night, random) => paintFarShore(tile, night, random, 29, 9) },
    {
      speed: 0.25,
      paint: (tile, night, random) => paintBay(tile, night, random, 29, 39),
      water: [30, 37],
      movers: [underway(90, 29, SMALL_FERRY, 5)],
    },
    {
      speed: 0.5,
      paint: (tile, night) =>
        suspensionBridge(tile, night, { x: 36, top: 7, deck: 24, waterline: 35, leg: 2 }),
      movers: [underway(110, 22, SMALL_CARS, 10)],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        paving(tile, random, { top: 39, courses: [2, 3], slab: 32, colour: PLANKS });
        tile.rect(0, 36, tile.width, 1, 0xfffcf2).rect(0, 38, tile.width, 1, IRON_LIGHT);
        for (let x = 0; x < tile.width; x += 8) tile.rect(x, 36, 1, 3, 0xfffcf2);
        for (const x of [70, 124, 214]) leafyTree(tile, x, 39, 14);
        for (const x of [12, 140]) lampPost(tile, night, x, 40, 13, 'harbour');
      },
    },
  ],
};
