// The star of someone in memory: warmer and larger than any other, and it breathes slowly.
import { Pixels } from '../pixels/Pixels';
import { frameOf, type Film } from '../render/film';

export const MEMORIAL_STAR = { width: 13, height: 13 } as const;

const LIGHT = { w: 0xffffff, y: 0xffeaa8, g: 0xe6b964, d: 0x8a7a78 };
const RISE_MS = 1600;
const BREATH_MS = 1000;

/** Each is the top left quarter of the star, with its middle row and column. */
const QUARTERS = [
  ['.......', '......d', '......g', '...d..y', '.....gy', '....gyw', '.dgyyww'],
  ['......d', '......g', '......y', '...g..y', '....gyw', '....yww', 'dgyywww'],
];

function unfolded(quarter: string[]): Pixels {
  const mirrored = <T>(half: T[]): T[] => [...half, ...half.slice(0, -1).reverse()];
  return Pixels.fromRows(mirrored(quarter.map((row) => mirrored([...row]).join(''))), LIGHT);
}

const FRAMES = QUARTERS.map(unfolded);

export const memorialStarFilm =
  (risesAt: number): Film =>
  (time) => {
    const opacity = Math.max(0, Math.min(1, (time - risesAt) / RISE_MS));
    return [
      { id: 'star', pixels: frameOf(FRAMES, time, BREATH_MS), x: 0, y: 0, depth: 0, opacity },
    ];
  };
