// The sun and the moon, drawn onto a sky that is already painted so that their glow takes its hue.
import { mix, type Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';
import { rowsOf } from '../places/terrain/drawing';
import type { SkyPalette } from './palettes';
import { sheerBand, type Backdrop, type Fixture } from './sheer';

export interface Disc {
  x: number;
  y: number;
  radius: number;
}

/** The moon's face: `o` is a sea, `-` its shore and `.` the bright highlands. */
const FACE = rowsOf(`
  .................
  .................
  ....---..........
  ...-ooo-..---....
  ..-oooo-.-ooo-...
  ..-ooo--.-ooo-...
  .-ooo-....-oo-...
  .-oo-......--....
  .-oo-.........-..
  ..--.....--..-o..
  ........-oo...-..
  ...-oo-..oo......
  ...-ooo..........
  ....--......--...
  ........-...o-...
  .......---.......
  .................`);

/** Rings from the outermost in: how far each reaches past the disc, and its share of the glow. */
const AURA = [
  [27, 0.06],
  [19, 0.13],
  [13, 0.23],
  [8, 0.38],
  [4, 0.62],
  [2, 1],
] as const;

function eachAround(disc: Disc, reach: number, visit: (dx: number, dy: number) => void): void {
  const limit = Math.ceil(reach);
  for (let dy = -limit; dy <= limit; dy++) {
    for (let dx = -limit; dx <= limit; dx++) {
      if (Math.hypot(dx, dy) <= reach) visit(disc.x + dx, disc.y + dy);
    }
  }
}

/** The close glow of a sun or moon that is too small for an aura. */
export function halo(sky: Pixels, { x, y, radius }: Disc, colour: Colour, strength: number): void {
  const plain = sky.at(x, y);
  for (const [reach, share] of [
    [1.5, 0.62],
    [1.22, 1],
  ] as const) {
    const ring = Math.round(radius * reach);
    sky.oval(x, y, ring, ring, mix(plain, colour, strength * share));
  }
}

/** The wide, faint light round the sun or moon of a stage. */
export function auraOf(
  sky: Backdrop,
  { x, y, radius }: Disc,
  colour: Colour,
  strength: number,
): Fixture {
  const reach = radius + AURA[0][0];
  const top = Math.max(0, y - reach);
  return sheerBand(sky, top, y + reach + 1 - top, (pixels, sheer) => {
    for (const [out, share] of AURA)
      pixels.oval(x, y - top, radius + out, radius + out, sheer(colour, strength * share));
  });
}

export const SUN_GLOW = 0.7;
export const MOONLIGHT = 0xb9c4ff;
export const moonGlow = (phase: number): number => 0.22 - 0.14 * Math.cos(phase * 2 * Math.PI);

export function drawSun(sky: Pixels, disc: Disc, { core, body, rim }: SkyPalette['disc']): void {
  const { x, y, radius } = disc;
  const inner = Math.round(radius * 0.68);
  sky.oval(x, y, radius, radius, rim);
  sky.oval(x, y, radius - 1, radius - 1, body);
  sky.oval(x, y, inner, inner, core);
}

/** As seen from the north: lit from the right while it waxes. Its dark side shows faintly. */
export function drawMoon(sky: Pixels, disc: Disc, tones: SkyPalette['disc'], phase: number): void {
  const shadowEdge = Math.cos(phase * 2 * Math.PI);
  const dark = mix(sky.at(disc.x, disc.y), MOONLIGHT, 0.09);
  const reach = disc.radius + 0.5;
  eachAround(disc, reach, (x, y) => {
    const [across, down] = [(x - disc.x) / reach, (y - disc.y) / reach];
    const sunward = (phase < 0.5 ? across : -across) / Math.sqrt(1 - down ** 2);
    const lit = (sunward - shadowEdge) * Math.sqrt(1 - down ** 2) * reach;
    const mark = FACE[Math.floor((down + 1) * 8.5)]?.[Math.floor((across + 1) * 8.5)];
    if (lit <= 0) sky.dot(x, y, dark);
    else if (mark === 'o' || (lit < 1.1 && shadowEdge < 0.6)) sky.dot(x, y, tones.rim);
    else sky.dot(x, y, mark === '-' || lit < 2.4 ? tones.body : tones.core);
  });
}
