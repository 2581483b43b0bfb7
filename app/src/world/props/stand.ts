// A grandstand whose crowd does the wave, with a bench along its front for the party.
import { STARTING_LOOK, type Look } from '@core/looks';
import { drawPerson } from '../figures/drawPerson';
import { outlined } from '../figures/ink';
import { channels, mix, type Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';
import { paintFrames } from '../places/terrain/drawing';
import { FESTIVE, type PropArt } from './propArt';

const [WIDTH, HEIGHT] = [124, 84];
const [FRAMES, FRAME_MS] = [12, 200];
const CREST = { leadMs: 560, msPerPixel: 13, halfWidthMs: 420 };
const PASS_MS = FRAMES * FRAME_MS;

/** `x` counts from the middle of the stand, and the time from the start of a pass. */
const crestAt = (x: number): number => CREST.leadMs + (x + 50) * CREST.msPerPixel;
export const STAND_WAVE = { passMs: PASS_MS, crestAt };

/** Drawn as the party is, but in one kit and few colours, since each colour costs a path. */
const KIT: Look = { ...STARTING_LOOK, outfitColour: 'red' };
const FANS: Look[] = [
  { ...KIT, hair: 'bob', skin: 'peach' },
  { ...KIT, skin: 'chestnut' },
  { ...KIT, hair: 'ponytail', skin: 'chestnut' },
  { ...KIT, hair: 'spiky', skin: 'peach' },
  { ...KIT, hair: 'bun', skin: 'peach' },
];
const FAN_XS = [-46, -23, 0, 23, 46];
const PARAPET = 44;
const [WALL, SHADED_WALL, SEAT, SEAT_LIGHT] = [0xc4dcf4, 0x9cb8e4, 0x3f8ce0, 0x7cc0f8];
const [UNDER_CANOPY, DEEP_SHADE] = [0x7c98d4, 0x5c70b0];
const [CANVAS, STRIPE] = [0xfffaf0, 0xe8434f];

function paintCanopy(stand: Pixels): void {
  for (let x = 1; x < WIDTH - 1; x++) {
    const [across, cloth] = [(x + 2) % 8, ((x + 2) >> 3) % 2 ? CANVAS : STRIPE];
    const top = 5 + Math.max(0, 3 - Math.min(x - 1, WIDTH - 2 - x));
    stand.rect(x, top, 1, (across === 0 || across === 7 ? 10 : 11) - top, cloth);
  }
}

function paintFrontRow(stand: Pixels): void {
  for (let x = 4; x < WIDTH - 10; x += 13) {
    stand.rect(x + 1, 62, 10, 1, SEAT_LIGHT).rect(x, 63, 12, 10, SEAT_LIGHT);
    stand.rect(x, 72, 12, 3, SEAT).rect(x + 5, 75, 2, 3, SHADED_WALL);
  }
  stand.rect(1, 78, WIDTH - 2, 5, SEAT).rect(1, 78, WIDTH - 2, 1, CANVAS);
  for (let x = 3; x < WIDTH - 8; x += 8) {
    const colours = { f: (x >> 3) % 2 ? 0xffd23f : STRIPE };
    stand.stamp(x, 79, ['fffffff', '.fffff.', '..fff..', '...f...'], colours);
  }
}

type Fan = Record<'seated' | 'up', Pixels>;

/** Colours this close in every channel are painted as one. */
const ALIKE = 15;

function drawFans(): Fan[] {
  const palette: Colour[] = [];
  const shared = (colour: Colour): Colour => {
    // In the canopy's shade, so that the party stands out from them.
    const shaded = mix(colour, UNDER_CANOPY, 0.1);
    const levels = channels(shaded);
    const known = palette.find((other) =>
      channels(other).every((level, at) => Math.abs(level - levels[at]!) < ALIKE),
    );
    if (known === undefined) palette.push(shaded);
    return known ?? shaded;
  };
  return FANS.map((look) => ({
    seated: drawPerson(look, 'none', 'watch', 0).recoloured(shared),
    up: drawPerson(look, 'none', 'cheer', 0).recoloured(shared),
  }));
}

function paintStand(stand: Pixels, step: number, fans: readonly Fan[]): void {
  stand.rect(2, 9, WIDTH - 4, PARAPET - 9, UNDER_CANOPY).rect(2, 9, WIDTH - 4, 5, DEEP_SHADE);
  FAN_XS.forEach((x, seat) => {
    const { seated, up } = fans[seat]!;
    const rise = 1 - Math.abs((step + 0.5) * FRAME_MS - crestAt(x)) / CREST.halfWidthMs;
    const left = WIDTH / 2 + x - up.width / 2;
    stand.rect(left + 6, PARAPET - 11, 20, 11, SEAT);
    if (rise > 0) stand.draw(left, PARAPET - (rise > 0.5 ? 39 : 36), up);
    else stand.draw(left, PARAPET - 34, seated);
  });
  stand
    .rect(2, PARAPET, WIDTH - 4, 78 - PARAPET, WALL)
    .rect(2, PARAPET + 3, WIDTH - 4, 2, SHADED_WALL);
  stand.rect(1, PARAPET, WIDTH - 2, 3, SEAT).rect(1, PARAPET, WIDTH - 2, 1, CANVAS);
  paintFrontRow(stand);
  paintCanopy(stand);
  [6, 41, 81, 117].forEach((x, flag) => {
    stand.rect(x, 1, 1, 7, 0xd5dbe8);
    for (let row = 0; row < 5; row++) {
      const length = 7 - 3 * Math.abs(row - 2) + ((step + flag) % 2);
      stand.rect(flag < 2 ? x + 1 : x - length, 1 + row, length, 1, FESTIVE[flag]!);
    }
  });
}

export const STAND: PropArt = {
  name: 'stand',
  frameMs: FRAME_MS,
  paint: () => {
    const fans = drawFans();
    return paintFrames(FRAMES, WIDTH, HEIGHT, (stand, step) => paintStand(stand, step, fans)).map(
      outlined,
    );
  },
};
