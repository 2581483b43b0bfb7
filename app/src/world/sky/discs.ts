// The sun and the moon, drawn onto a sky that is already painted so that their glow takes its hue.
import { mix, type Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';
import type { SkyPalette } from './palettes';

export interface Disc {
  x: number;
  y: number;
  radius: number;
}

/** In radii from the moon's centre. */
const CRATERS = [
  { x: -0.35, y: -0.35, size: 0.27 },
  { x: 0.4, y: 0.1, size: 0.2 },
  { x: -0.1, y: 0.5, size: 0.17 },
  { x: 0.3, y: -0.55, size: 0.1 },
];

function eachAround(disc: Disc, reach: number, visit: (dx: number, dy: number) => void): void {
  const limit = Math.ceil(reach);
  for (let dy = -limit; dy <= limit; dy++) {
    for (let dx = -limit; dx <= limit; dx++) {
      if (Math.hypot(dx, dy) <= reach) visit(disc.x + dx, disc.y + dy);
    }
  }
}

function halo(sky: Pixels, disc: Disc, colour: Colour, strength: number): void {
  const plain = sky.at(disc.x, disc.y);
  const [inner, outer] = [mix(plain, colour, strength), mix(plain, colour, strength / 2.4)];
  eachAround(disc, disc.radius * 1.85 + 0.5, (x, y) => {
    const distance = (Math.hypot(x - disc.x, y - disc.y) - 0.5) / disc.radius;
    if (distance < 1.28) sky.dot(x, y, inner);
    else if (distance < 1.55 || (x + y) % 2 === 0) sky.dot(x, y, outer);
  });
}

export function drawSun(sky: Pixels, disc: Disc, { core, body, rim }: SkyPalette['disc']): void {
  const { x, y, radius } = disc;
  const inner = Math.round(radius * 0.55);
  halo(sky, disc, core, 0.55);
  sky.oval(x, y, radius, radius, rim);
  sky.oval(x, y, radius - 1, radius - 1, body);
  sky.oval(x - 1, y - 1, inner, inner, core);
}

/** As seen from the north: lit from the right while it waxes. Its dark side shows faintly. */
export function drawMoon(sky: Pixels, disc: Disc, tones: SkyPalette['disc'], phase: number): void {
  const shadowEdge = Math.cos(phase * 2 * Math.PI);
  const dark = mix(sky.at(disc.x, disc.y), 0x8f9bd8, 0.24);
  const reach = disc.radius + 0.5;
  halo(sky, disc, 0xb9c4ff, 0.07 + 0.1 * (1 - shadowEdge));
  eachAround(disc, reach, (x, y) => {
    const [across, down] = [(x - disc.x) / reach, (y - disc.y) / reach];
    const sunward = (phase < 0.5 ? across : -across) / Math.sqrt(1 - down ** 2);
    if (sunward <= shadowEdge) {
      sky.dot(x, y, dark);
      return;
    }
    const pitted = CRATERS.some((pit) => Math.hypot(across - pit.x, down - pit.y) < pit.size);
    const lit = pitted ? tones.rim : Math.hypot(across, down) > 0.78 ? tones.core : tones.body;
    sky.dot(x, y, lit);
  });
}
