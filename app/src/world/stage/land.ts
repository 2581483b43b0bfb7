// A place in one season, as a camera sees it.
import type { PlaceId } from '@core/looks';
import { RecentlyUsed } from '@core/RecentlyUsed';
import type { Hemisphere, Season } from '@core/seasons';
import type { SkyState } from '@core/sky';
import { Pixels } from '../pixels/Pixels';
import { STAGE, STRIP, TILE_WIDTH } from '../places/place';
import { BEAM_OPACITY, sceneryOf, type PaintedMover, type SceneSize } from '../places/scenery';
import { frameOf, serialOf, type Cutout, type Film, type Size } from '../render/film';
import { moonRoad } from '../sky/moonRoad';
import { seasonalFall, type Fall } from '../weather/falls';
import { DEPTHS } from './depths';
import { skyOver } from './skyFilm';

/** Where and when a scene is. */
export interface Surroundings extends Size {
  place: PlaceId;
  hemisphere: Hemisphere;
  year: number;
  sky: SkyState;
}

export interface Land {
  /** The land and the season's sky. `groundX` is the ground position of the scene's left edge. */
  at: (time: number, groundX: number) => Cutout[];
  /** The stars and drifting clouds, which are alike in every season. */
  skyFilm: Film;
  /** The lamplight that lies over the walkers. */
  beamsAt: (groundX: number) => Cutout[];
  /** What falls all season long, and the depth at which anything falls. */
  fall?: Fall;
  fallDepth: number;
}

/** Leaves room for the next season to lie just over each thing of this one. */
const DEPTH_STEP = 2;
const LAYER_DEPTH = 4 * DEPTH_STEP;

const colours = new RecentlyUsed<Pixels>(16);
const roads = new RecentlyUsed<{ road: ReturnType<typeof moonRoad> }>(8);

/** One colour over `height` rows, or with `repeat: 'both'` over the whole scene. */
export const washOf = (colour: number, height = 1): Pixels =>
  colours.obtain(`${colour} ${height}`, () => new Pixels(1, height).rect(0, 0, 1, height, colour));

const lowered = new RecentlyUsed<Pixels>(8);

/** Without the rows above the scene, of which a phone would keep a texture too. */
const within = (height: number, tile: Pixels): Pixels =>
  tile.height <= height
    ? tile
    : lowered.obtain(`${serialOf(tile)} ${height}`, () =>
        tile.crop(0, tile.height - height, tile.width, height),
      );

/** Each copy of a mover that is in view, since it repeats with its tile. */
function moverAt(
  mover: PaintedMover,
  time: number,
  shift: number,
  width: number,
): [number, number][] {
  const x = mover.x + Math.trunc(((mover.drift ?? 0) * time) / 1000) + shift;
  const copies: [copy: number, x: number][] = [];
  let copy = Math.ceil((1 - mover.frames[0]!.width - x) / TILE_WIDTH);
  for (; x + copy * TILE_WIDTH < width; copy++) copies.push([copy, x + copy * TILE_WIDTH]);
  return copies;
}

export function landOf(surroundings: Surroundings, size: SceneSize, season: Season): Land {
  const { place, year, sky, width, height } = surroundings;
  const night = sky.light === 'night';
  const twilight = sky.light === 'dawn' || sky.light === 'dusk' ? sky.light : undefined;
  const { layers, beams } = sceneryOf(place, size, { season, night, twilight, year });
  const top = height - (size === 'stage' ? STAGE : STRIP).height;
  const depthOf = (layer: number): number => DEPTHS.land + layer * LAYER_DEPTH;
  const { disc, backdrop, film: skyFilm } = skyOver(surroundings, sky, surroundings, season);

  const still: Cutout[] = layers.flatMap(({ water }, index) => {
    const key = [sky.light, sky.moonPhase, disc.x, water].join();
    const road = water && roads.obtain(key, () => ({ road: moonRoad(sky, disc, water) })).road;
    const depth = depthOf(index) + DEPTH_STEP;
    return road ? { ...road, id: `${season} moon road ${index}`, y: top + road.y, depth } : [];
  });

  const tiles = layers.map(({ tile }) => within(height, tile));
  const at: Land['at'] = (time, groundX) => {
    const cutouts = backdrop.concat(still);
    layers.forEach(({ speed, movers }, index) => {
      const tile = tiles[index]!;
      const id = `${season} ${index}`;
      const [shift, depth] = [0 - Math.floor(groundX * speed), depthOf(index)];
      cutouts.push({
        id,
        pixels: tile,
        x: shift,
        y: height - tile.height,
        depth,
        repeat: 'across',
      });
      movers.forEach((mover, number) => {
        for (const [copy, x] of moverAt(mover, time, shift, width)) {
          const pixels = frameOf(mover.frames, time, mover.frameMs);
          const y = top + mover.y;
          cutouts.push({
            id: `${id} mover ${number} ${copy}`,
            pixels,
            x,
            y,
            depth: depth + 2 * DEPTH_STEP,
            opacity: mover.opacity,
          });
        }
      });
    });
    return cutouts;
  };

  const beamsAt: Land['beamsAt'] = (groundX) => {
    if (!beams) return [];
    const place = { x: 0 - groundX, y: height - beams.height, depth: DEPTHS.beams };
    return [{ id: 'beams', pixels: beams, ...place, opacity: BEAM_OPACITY, repeat: 'across' }];
  };

  const indoors = layers.findIndex((layer) => layer.indoors);
  const fallDepth = indoors < 0 ? DEPTHS.falls : depthOf(indoors) - DEPTH_STEP;
  return { at, skyFilm, beamsAt, fall: seasonalFall(place, { season, night }), fallDepth };
}

/** Falling things hang in the air over the ground, so a walk passes through them. */
export function fallAt(
  id: string,
  { tile, velocity }: Fall,
  depth: number,
  time: number,
  groundX: number,
): Cutout {
  const x = Math.floor((velocity.x * time) / 1000) - groundX;
  const y = Math.floor((velocity.y * time) / 1000);
  return { id, pixels: tile, x, y, depth, repeat: 'both' };
}
