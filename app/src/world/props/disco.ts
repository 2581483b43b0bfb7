// A lit floor under an arch of bulbs.
import { outlined } from '../figures/ink';
import { CLEAR, glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames } from '../places/terrain/drawing';
import { fill } from '../places/terrain/shapes';
import { cone } from './cone';
import { FESTIVE, INK, stillProp, type PropArt } from './propArt';

export const BEAT_MS = 400;

const WHITE = glow(0xffffff);
const BULB = glow(0xfff1a0);
const NEON = { pink: glow(0xff6fc0), blue: glow(0x58e0ff), gold: glow(0xffe066) };

const FLOOR = { width: 125, courses: [4, 4, 5, 6, 7], columns: 9, taper: 6, edge: 3 };
const TILES = {
  quiet: [0x9478e4, 0x7a5cc8].map(glow),
  lit: [0xff9ad0, 0x8ce8ff, 0xffe89a].map(glow),
  joint: glow(0x5c44a8),
};

export const DANCE_FLOOR: PropArt = {
  name: 'dance floor',
  frameMs: BEAT_MS,
  paint: () => {
    const { width, courses, columns, taper, edge } = FLOOR;
    const courseOfRow = courses.flatMap((rows, course) => Array<number>(rows).fill(course));
    const depth = courseOfRow.length;
    return paintFrames(3, width, depth + edge + 2, (floor, step) => {
      courseOfRow.forEach((course, y) => {
        const inset = 1 + Math.round(taper * (1 - y / (depth - 1)));
        const columnAt = (x: number): number =>
          Math.floor(((x - inset + 0.5) * columns) / (width - 2 * inset));
        for (let x = inset; x < width - inset; x++) {
          const column = columnAt(x);
          // Rings of light spread from the middle of the floor.
          const ring = Math.abs(column - (columns >> 1)) + Math.abs(course - 2);
          const tile = ring % 3 === step ? TILES.lit[(ring >> 1) % 3]! : TILES.quiet[ring % 2]!;
          floor.dot(x, y + 1, courseOfRow[y - 1] === course ? tile : TILES.joint);
        }
      });
      floor
        .rect(1, depth + 1, width - 2, edge, 0x35285c)
        .rect(1, depth + 1, width - 2, 1, NEON.pink);
      for (let x = 4; x < width - 3; x += 5) floor.rect(x, depth + 3, 2, 1, BULB);
    }).map(outlined);
  },
};

const ARCH = { width: 117, height: 58 };
/** From the middle of the arch, and down from its top. */
const LAMPS = [
  { x: -36, y: 9, colour: NEON.pink },
  { x: 36, y: 9, colour: NEON.blue },
];

/** A point on the arch, from its left foot at 0 to its right at 1. Its shoulders are squared. */
function onArch(share: number): [x: number, y: number] {
  const [across, up] = [Math.cos(share * Math.PI), Math.sin(share * Math.PI)];
  return [
    Math.round((ARCH.width >> 1) - Math.sign(across) * Math.abs(across) ** 0.5 * 55),
    Math.round(ARCH.height - 3 - Math.abs(up) ** 0.5 * (ARCH.height - 6)),
  ];
}

export const BULB_ARCH = stillProp('bulb arch', () => {
  const arch = new Pixels(ARCH.width, ARCH.height);
  const middle = ARCH.width >> 1;
  const path = Array.from({ length: 1201 }, (_, step) => onArch(step / 1200));
  for (const [x, y] of path) arch.rect(x - 1, y - 1, 3, 3, glow(0xc8408c));
  let last = [0, 0] as [number, number];
  for (const [x, y] of path.filter(([across]) => across < middle - 2).reverse()) {
    if (Math.hypot(x - last[0], y - last[1]) < 6) continue;
    last = [x, y];
    for (const bulbX of [x, 2 * middle - x])
      arch.stamp(bulbX - 1, y - 1, ['.b.', 'bwb', '.b.'], { b: NEON.gold, w: WHITE });
  }
  arch.rect(middle, 5, 1, 4, 0xc9d0e4);
  for (const { x, y, colour } of LAMPS) {
    const can = ['..k..', '.sks.', 'skkkk', 'skkkk', 'cwwwc'];
    arch.stamp(middle + x - 2, y - 2, can, { k: 0x4c4870, s: 0x9aa3c0, c: colour, w: WHITE });
  }
  return outlined(arch);
});

// prettier-ignore
const SPOTS = [
  [-44, 30], [-30, 22], [-19, 33], [-16, 12], [-36, 42], [-6, 38],
  [8, 31], [17, 14], [22, 39], [30, 24], [43, 33],
] as const;

const VELVET = [0x38207c, 0x482890, 0x6038a8, 0x7c4cc0, 0x9464d4].map(glow);

/** Brightest behind the dancers, so that dark hair shows, and spotted by the mirror ball. */
export const CURTAIN = stillProp('curtain', () => {
  const curtain = new Pixels(ARCH.width, ARCH.height);
  fill(curtain, Array.from({ length: 81 }, (_, part) => onArch(part / 80)).flat(), 0);
  curtain.cells.forEach((colour, offset) => {
    if (colour === CLEAR) return;
    const [x, y] = [offset % ARCH.width, Math.floor(offset / ARCH.width)];
    const pleat = x % 9;
    const light = Math.floor((y + 2 * Math.abs(pleat - 4.5)) / 15) - Number(pleat < 2) + 1;
    curtain.cells[offset] = VELVET[Math.min(light, VELVET.length - 1 - Number(pleat < 2))]!;
  });
  SPOTS.forEach(([x, y], spot) => {
    const rows = spot % 2 ? ['.s.', 'sss', '.s.'] : ['ss', 'ss'];
    curtain.stamp((ARCH.width >> 1) + x, y, rows, { s: glow(0xd0c0ff) });
  });
  return curtain;
});

/** Its foot is this far below the arch's, out on the floor. */
export const BEAMS_REACH = 16;
const BEAMS_HEIGHT = ARCH.height + BEAMS_REACH;

export const SWEEPING_BEAMS: PropArt = {
  name: 'sweeping beams',
  frameMs: BEAT_MS,
  opacity: 0.55,
  paint: () => {
    const sweeps = [1, 0.1, -0.8].map((aim) => {
      const beams = new Pixels(ARCH.width, BEAMS_HEIGHT);
      const middle = ARCH.width >> 1;
      for (const { x, y, colour } of LAMPS)
        cone(
          beams,
          [middle + x, y + 3],
          [middle + Math.round(x * aim), BEAMS_HEIGHT - 5],
          16,
          colour,
        );
      return beams;
    });
    return [...sweeps, sweeps[1]!];
  },
};

/** Both lamps turned on one dancer, who stands `x` from the middle and `y` below the arch's foot. */
export function spotlights(x: number, y: number): PropArt {
  const paint = (): Pixels => {
    const beams = new Pixels(ARCH.width + 16, BEAMS_HEIGHT + 8);
    const middle = beams.width >> 1;
    for (const lamp of LAMPS)
      cone(
        beams,
        [middle + lamp.x, lamp.y + 3],
        [middle + x, ARCH.height + y - 2],
        16,
        glow(0xfff0ff),
      );
    return beams;
  };
  return { ...stillProp(`spotlights ${x} ${y}`, paint), opacity: 0.55 };
}

const FACETS = [0xffffff, 0xd4e4ff, 0xa0b0e8, 0x7478c4, 0x54489c].map(glow);
const GLINTS = [
  [23, 4, 4, 12],
  [5, 5, 26, 12],
  [26, 8, 7, 16],
] as const;
const GLINT = ['...w...', '...w...', '..www..', 'wwwwwww', '..www..', '...w...', '...w...'];

export const MIRROR_BALL: PropArt = {
  name: 'mirror ball',
  frameMs: BEAT_MS / 2,
  paint: () =>
    paintFrames(3, 31, 19, (frame, step) => {
      const ball = new Pixels(19, 19).oval(9, 9, 8, 8, 0);
      ball.cells.forEach((colour, offset) => {
        if (colour === CLEAR) return;
        const [x, y] = [((offset % 19) + 1) >> 1, (Math.floor(offset / 19) + 1) >> 1];
        const shade = Math.hypot(x - 6, y - 3) / 2 + ((x + y + step) % 2) - 0.4;
        const mirrors = (x * 2 + y * 5 + step * 4) % 13;
        ball.cells[offset] =
          [NEON.pink, NEON.blue][mirrors] ?? FACETS[Math.max(0, Math.min(4, Math.floor(shade)))]!;
      });
      const [x, y, smallX, smallY] = GLINTS[step]!;
      frame.draw(6, 0, outlined(ball)).stamp(x - 3, y - 3, GLINT, { w: WHITE });
      frame.stamp(smallX - 1, smallY - 1, ['.w.', 'www', '.w.'], { w: WHITE });
    }),
};

export const SPEAKER: PropArt = {
  name: 'speaker',
  frameMs: BEAT_MS / 2,
  paint: () =>
    paintFrames(2, 19, 24, (frame, step) => {
      const [cabinet, rim] = [0x4c4870, 0xb0b8d8];
      frame.rect(1, 1, 17, 22, cabinet).rect(1, 1, 1, 22, mix(cabinet, INK, 0.5));
      frame.rect(1, 1, 17, 2, rim).oval(9, 7, 2, 2, rim).dot(9, 7, INK);
      frame.oval(9, 16, 4 + step, 4 + step, rim).oval(9, 16, 3 + step, 3 + step, INK);
      frame.oval(9, 16, 1, 1, glow(FESTIVE[0]!));
    }).map(outlined),
};

/** Lifts a dancer at the back clear of the heads in front. */
export const PODIUM = stillProp('podium', () => {
  const podium = new Pixels(23, 15).rect(1, 1, 21, 4, TILES.lit[1]!).rect(1, 5, 21, 9, 0x35285c);
  podium.rect(1, 5, 21, 1, NEON.pink);
  for (let x = 3; x < 21; x += 5) podium.rect(x, 8, 2, 2, BULB);
  return outlined(podium);
});
