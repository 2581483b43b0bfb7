import { PLACES } from '@core/looks';
import { CLEAR, isGlowing } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';
import { PLACE_ART } from '@/world/places/catalogue';
import { drawLayers, paintLayer, paintMover } from '@/world/places/paintLayer';
import { STAGE, STRIP, TILE_WIDTH } from '@/world/places/place';

const HEIGHTS = { stage: STAGE.height, strip: STRIP.height };
const SCENES = PLACES.flatMap((place) => [
  [place, 'stage'],
  [place, 'strip'],
]);

/** How many rows change colour between column `x` and the one before it. */
function changesAt(tile, x) {
  let changes = 0;
  for (let y = 0; y < tile.height; y++) if (tile.at(x - 1, y) !== tile.at(x, y)) changes++;
  return changes;
}

describe.each(SCENES)('%s as a %s', (place, size) => {
  const layers = PLACE_ART[place][size];
  const height = HEIGHTS[size];
  const picture = (night) => drawLayers(new Pixels(TILE_WIDTH, height), layers, night);

  test('has three depths or more, from far to the ground', () => {
    const speeds = layers.map(({ speed }) => speed);
    expect(new Set(speeds).size).toBeGreaterThanOrEqual(3);
    expect(speeds).toEqual([...speeds].sort((a, b) => a - b));
    expect(speeds.at(-1)).toBe(1);
  });

  test.each([false, true])(
    'joins its tiles as smoothly as any two columns (night: %s)',
    (night) => {
      for (const layer of layers) {
        const tile = paintLayer(layer, height, night);
        const inside = Array.from({ length: TILE_WIDTH - 1 }, (_, x) => changesAt(tile, x + 1));
        expect(changesAt(tile, 0)).toBeLessThanOrEqual(Math.max(...inside));
      }
    },
  );

  test.each([false, true])('has something alive, in equal frames (night: %s)', (night) => {
    const movers = layers.flatMap((layer) => layer.movers ?? []);
    const out = movers.map((mover) => ({ ...mover, frames: paintMover(mover, night) }));
    expect(out.some(({ frames, drift }) => frames.length > (drift ? 0 : 1))).toBe(true);
    for (const { frames } of out) {
      expect(new Set(frames.map((frame) => `${frame.width}x${frame.height}`)).size).toBeLessThan(2);
    }
  });

  test('has ground underfoot, shows some sky, and has lights at night', () => {
    const day = picture(false);
    const feet = size === 'stage' ? STAGE.walkTop : STRIP.feet;
    expect(day.crop(0, feet, TILE_WIDTH, height - feet).cells.includes(CLEAR)).toBe(false);
    expect(day.cells.includes(CLEAR)).toBe(true);
    expect(picture(true).cells.some((colour) => colour !== CLEAR && isGlowing(colour))).toBe(true);
  });
});
