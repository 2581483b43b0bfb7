import { join } from 'node:path';
import { STARTING_LOOK } from '@core/looks';
import { seededRandom } from '@core/random';
import { drawPerson } from '@/world/figures/drawPerson';
import type { PersonPose } from '@/world/figures/poses';
import { CLEAR } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';
import { DIRT, GRASS } from '@/world/places/terrain/ground';
import { smallCloud } from '@/world/sky/clouds';
import { drawSun, halo, SUN_GLOW } from '@/world/sky/discs';
import { SKY_PALETTES } from '@/world/sky/palettes';
import { writePng } from './sheet';

/** Smaller than a chapter's, so that it stands beside the avatar. */
const SIGNPOST = [
  '.......oo.......',
  '.ooooooppoooooo.',
  'olllllllllllllbo',
  'olbbbbbbbbbbbbso',
  ...[
    'wwwwwwwwww',
    'wttttttttw',
    'wwwwwwwwww',
    'wttttttwww',
    'wwwwwwwwww',
    'wttttwwwww',
    'wwwwwwwwww',
  ].map((page) => `olb${page}bso`),
  'olbbbbbbbbbbbbso',
  'obssssssssssssso',
  '.oooooooooooooo.',
  '......oddo......',
  ...Array<string>(5).fill('......opdo......'),
  '....G.opdo.G....',
  '....gGopdoGg....',
];
const WOOD = {
  o: 0x4a2a1c,
  l: 0xf6d596,
  b: 0xe2b06a,
  s: 0xb97f44,
  p: 0x94602f,
  d: 0x6b4024,
  g: 0x4f9a45,
  G: 0x7cc356,
  w: 0xfffaf0,
  t: 0x0f7fb0,
};

/** Android masks an adaptive icon down to the middle two thirds of its picture. */
const FULL = 64;
const SHOWN = 44;
const MARGIN = (FULL - SHOWN) / 2;
const GROUND = 43;
const WHITE = 0xffffff;

const drawWalker = (pose: PersonPose): Pixels =>
  drawPerson({ ...STARTING_LOOK, outfitColour: 'yellow' }, 'beanie', pose, 0);

function drawEmblem(): Pixels {
  const { bands, disc } = SKY_PALETTES.day;
  const cloud = [0xffffff, 0xeef5ff, 0xd0e1f8, 0xbcd4f4];
  const emblem = new Pixels(FULL, FULL);
  bands.slice(0, -1).forEach((colour, band, all) => {
    const top = Math.round((band * (GROUND + 4)) / all.length);
    emblem.rect(0, top, FULL, FULL, colour);
    for (let x = (top + 1) % 2; x < FULL; x += 2) emblem.dot(x, top - 1, colour);
  });
  const sun = { x: 44, y: 18, radius: 4 };
  halo(emblem, sun, disc.core, SUN_GLOW);
  drawSun(emblem, sun, disc);
  return emblem
    .draw(1, 13, smallCloud(20, 7, cloud, seededRandom(3)))
    .oval(52, GROUND + 2, 24, 7, GRASS.shade)
    .oval(8, GROUND + 2, 20, 5, GRASS.shade)
    .rect(0, GROUND, FULL, FULL, GRASS.base)
    .rect(0, GROUND, FULL, 1, GRASS.light)
    .rect(0, GROUND + 3, FULL, 5, DIRT.base)
    .rect(0, GROUND + 3, FULL, 1, DIRT.shade)
    .draw(36, GROUND - 18, Pixels.fromRows(SIGNPOST, WOOD))
    .draw(9, GROUND - 33, drawWalker('wave'));
}

function rounded(picture: Pixels): Pixels {
  const last = picture.width - 1;
  [6, 4, 3, 2, 1, 1].forEach((cut, row) => {
    for (const y of [row, last - row]) {
      picture.rect(0, y, cut, 1, CLEAR).rect(last + 1 - cut, y, cut, 1, CLEAR);
    }
  });
  return picture;
}

/** Android shows only the shape of a notification's icon: a signpost, with its writing cut out. */
const drawNotificationIcon = (): Pixels =>
  new Pixels(12, 12)
    .rect(5, 0, 2, 12, WHITE)
    .rect(1, 1, 10, 7, WHITE)
    .rect(3, 3, 6, 1, CLEAR)
    .rect(3, 5, 4, 1, CLEAR)
    .rect(3, 11, 6, 1, WHITE);

export function writeIcons(folder: string): void {
  const emblem = drawEmblem();
  const middle = (): Pixels => emblem.crop(MARGIN, MARGIN, SHOWN, SHOWN);
  writePng(join(folder, 'adaptive-icon.png'), emblem, 16);
  writePng(join(folder, 'icon.png'), middle(), 24);
  // Android cuts its splash picture to a circle, which the clear margin keeps off the art.
  const splash = new Pixels(FULL, FULL).draw(MARGIN, MARGIN, rounded(middle()));
  writePng(join(folder, 'splash.png'), splash, 16);
  writePng(join(folder, 'notification-icon.png'), drawNotificationIcon(), 8);
  writePng(join(folder, 'favicon.png'), drawWalker('idle').crop(4, 3, 24, 24), 2);
}
