import { channels, CLEAR, glow } from '@/world/pixels/colour';
import { inShade, shade, withShadow } from '@/world/places/terrain/daylight';
import { castLight } from '@/world/places/terrain/lampLight';
import { LAMP } from '@/world/places/terrain/lights';
import { fallNight } from '@/world/places/terrain/nightPass';
import { mirror } from '@/world/places/terrain/water';
import { Tile, TILE_WIDTH } from '@/world/places/Tile';

const [SAND, JOINT, BRICK] = [0xe2bf84, 0xa67f58, 0xb04838];
const ground = () => new Tile(120, 'summer', true).rect(0, 90, TILE_WIDTH, 30, SAND);
const lamp = (tile, x) => castLight(tile, { x, y: 100, radiusX: 20, strength: 0.6 });
const redAt = (tile, x, y = 100) => channels(tile.at(x, y))[0];

function byNight(paint) {
  const tile = ground();
  paint(tile);
  fallNight(tile, { speed: 1, paint }, 0x405898);
  return tile;
}

test('a light fades from its middle, across the seam, and keeps the texture under it', () => {
  const tile = byNight((one) => lamp(one.rect(0, 101, TILE_WIDTH, 1, JOINT), 0));
  expect(redAt(tile, 0)).toBeGreaterThan(redAt(tile, 11));
  expect(redAt(tile, 11)).toBeGreaterThan(redAt(tile, 30));
  expect(tile.at(-11, 100)).toBe(tile.at(11, 100));
  expect(redAt(tile, 0, 101)).toBeLessThan(redAt(tile, 0));
});

test('two lights are brighter than one where they cross', () => {
  const [one, two] = [[50], [50, 70]].map((xs) =>
    byNight((tile) => xs.forEach((x) => lamp(tile, x))),
  );
  expect(redAt(two, 60)).toBeGreaterThan(redAt(one, 60));
});

test('a lit window warms the wall round it, and a dim glow does not', () => {
  const tile = byNight((one) => one.rect(50, 98, 4, 5, LAMP).rect(90, 98, 4, 5, glow(0x5468a8)));
  expect(redAt(tile, 49)).toBeGreaterThan(redAt(tile, 20));
  expect(tile.at(89, 100)).toBe(tile.at(20, 100));
});

test('a shadow falls to the lower left, on the ground alone, and no darker where two cross', () => {
  const tile = ground();
  withShadow(tile, 95, () => tile.rect(50, 55, 4, 41, BRICK));
  shade(tile, 40, 89, 5, 12);
  expect(tile.at(43, 100)).toBe(inShade(SAND));
  expect([tile.at(52, 100), tile.at(52, 95), tile.at(42, 89)]).toEqual([SAND, BRICK, CLEAR]);
  expect(tile.at(47, 98)).toBe(inShade(SAND));
});

test('water mirrors what stands over it, and a bank beyond its columns does not', () => {
  const water = 0x4a9fd8;
  const tile = ground().rect(0, 90, 50, 10, water).rect(40, 70, 20, 20, BRICK);
  mirror(tile, { shore: 90, depth: 10, columns: [0, 50] });
  expect(redAt(tile, 45, 90)).toBeGreaterThan(channels(water)[0]);
  expect([tile.at(20, 90), tile.at(55, 90)]).toEqual([water, SAND]);
});

test.each([0, 0x010101, 0xffffff, glow(0xffffff)])(
  'the first painted pixel is found in colour %i',
  (colour) => {
    const tile = new Tile(4, 'summer', false);
    expect(tile.firstPainted()).toBe(tile.cells.length);
    expect(tile.dot(3, 2, colour).firstPainted()).toBe(2 * TILE_WIDTH + 3);
  },
);
