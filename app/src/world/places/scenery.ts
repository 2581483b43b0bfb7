// A place at one time, painted and ready to be shown.
import { PLACES, type PlaceId } from '@core/looks';
import { seededRandom } from '@core/random';
import { RecentlyUsed } from '@core/RecentlyUsed';
import type { Season } from '@core/seasons';
import { LOW_SUN, starlit, type Twilight } from '../pixels/light';
import type { Pixels } from '../pixels/Pixels';
import { withCloudscape } from '../sky/cloudscape';
import { horizonAtNight } from '../sky/skyColour';
import { PLACE_ART } from './catalogue';
import { STAGE, STRIP, TILE_WIDTH, type Layer, type Mover } from './place';
import { groundOf, isSnowy } from './surroundings';
import { glowWorms, relight } from './terrain/lights';
import { beamsOf, fallNight } from './terrain/nightPass';
import { nightfall } from './terrain/nightfall';
import { settleSnow } from './terrain/seasonal';
import { Tile } from './Tile';

export type SceneSize = 'stage' | 'strip';

export interface Setting {
  season: Season;
  night: boolean;
  /** Tints the land, and colours a stage's far clouds. */
  twilight?: Twilight;
  /** Chooses the passers-by. */
  year: number;
}

export interface PaintedMover extends Omit<Mover, 'frames'> {
  frames: Pixels[];
}

export interface PaintedLayer extends Pick<Layer, 'speed' | 'water' | 'indoors'> {
  /** It stands on the foot of the scene, and may be taller than the stage. */
  tile: Pixels;
  /** Their rows, like the water's, count from the top of the stage or strip. */
  movers: PaintedMover[];
}

export interface PaintedPlace {
  layers: PaintedLayer[];
  /** A tile of lamplight that moves with the ground, to lay over the walkers at `BEAM_OPACITY`. */
  beams?: Pixels;
}

export const BEAM_OPACITY = 0.21;

const HEIGHTS = { stage: STAGE.height, strip: STRIP.height };

function paintLayer(
  place: PlaceId,
  layer: Layer,
  height: number,
  { season, night, twilight }: Setting,
): { tile: Pixels; beams?: Pixels } {
  const tile = new Tile(height + (layer.headroom ?? 0), season, night);
  layer.paint(tile, night, seededRandom(layer.speed * 1000 + height));
  const holdsSnow = layer.speed > 0.125 && !layer.water && !layer.indoors;
  if (holdsSnow && isSnowy(place, season)) settleSnow(tile);
  const isMeadow = layer.speed === 1 && groundOf(place, season) === 'grass';
  if (isMeadow && night && season === 'summer')
    glowWorms(tile, [Math.round(height * 0.6), Math.round(height * 0.84)]);
  if (twilight) relight(tile, LOW_SUN[twilight]);
  if (!night) return { tile };
  fallNight(tile, layer, horizonAtNight(place, season));
  return { tile, beams: layer.speed === 1 ? beamsOf(tile) : undefined };
}

const isOut = ({ seasons }: Mover, season: Season): boolean => seasons?.includes(season) ?? true;

function paintMovers(movers: Mover[] = [], { season, night, twilight }: Setting): PaintedMover[] {
  return movers
    .filter((mover) => isOut(mover, season))
    .map((mover) => {
      const moonlight = mover.alive ? starlit : nightfall;
      const light = night ? moonlight : twilight && LOW_SUN[twilight];
      const frames = mover.frames(night, season);
      return {
        ...mover,
        frames: light ? frames.map((frame) => frame.recoloured(light)) : frames,
      };
    })
    .filter(({ frames }) => frames.length > 0);
}

const withoutPassersBy = new RecentlyUsed<PaintedPlace>(12);
const complete = new RecentlyUsed<PaintedPlace>(12);

/** The same setting gives the same objects, and all years share their tiles. Draw on none of them. */
export function sceneryOf(place: PlaceId, size: SceneSize, setting: Setting): PaintedPlace {
  const key = [place, size, setting.season, setting.night, setting.twilight].join();
  const layers = PLACE_ART[place][size];
  return complete.obtain(`${key},${setting.year}`, () => {
    const shared = withoutPassersBy.obtain(key, () => {
      const tiles = layers.map((layer) => paintLayer(place, layer, HEIGHTS[size], setting));
      const farthest = tiles[0]!;
      if (size === 'stage' && !setting.night)
        farthest.tile = withCloudscape(
          farthest.tile,
          place,
          setting.season,
          setting.twilight ?? 'day',
        );
      return {
        beams: tiles.at(-1)!.beams,
        layers: layers.map(({ speed, water, indoors, movers }, depth) => ({
          speed,
          water,
          indoors,
          tile: tiles[depth]!.tile,
          movers: paintMovers(movers, setting),
        })),
      };
    });
    return {
      ...shared,
      layers: shared.layers.map((painted, depth) => {
        const { passersBy } = layers[depth]!;
        if (!passersBy) return painted;
        const out = passersBy.filter((mover) => isOut(mover, setting.season));
        const passing = paintMovers(
          [out[(setting.year + PLACES.indexOf(place)) % out.length]!],
          setting,
        );
        return { ...painted, movers: [...painted.movers, ...passing] };
      }),
    };
  });
}

/** Steps of this length bring each layer to another part of its tile for many years running. */
const YEARLY_STRIDE = 355;

/** Where on the ground a year's walk begins. */
export const openingX = (year: number): number => (year * YEARLY_STRIDE) % (TILE_WIDTH * 8);
