// The small pictures on the builder's choices. Each is drawn once and keeps its identity.
import type { Hat, Look, PetLook } from '@core/looks';
import { RecentlyUsed } from '@core/RecentlyUsed';
import { drawPerson } from '@/world/figures/drawPerson';
import { drawPet } from '@/world/figures/drawPet';
import { outlined } from '@/world/figures/ink';
import type { Ramp } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';

const CROPS = {
  figure: [4, 6, 24, 34],
  head: [4, 6, 24, 25],
  hat: [4, 1, 24, 27],
} as const;

const drawn = new RecentlyUsed<Pixels>(160);

export function personThumbnail(look: Look, crop: keyof typeof CROPS, hat: Hat = 'none'): Pixels {
  const [x, y, width, height] = CROPS[crop];
  return drawn.obtain(JSON.stringify([look, crop, hat]), () =>
    drawPerson(look, hat, 'idle', 0).crop(x, y, width, height),
  );
}

export function petThumbnail(look: PetLook): Pixels {
  return drawn.obtain(JSON.stringify(look), () => drawPet(look, 'walk', 0));
}

export function swatch({ light, base, shade }: Ramp): Pixels {
  return drawn.obtain(String(base), () =>
    outlined(
      new Pixels(13, 13).oval(6, 6, 5, 5, shade).oval(6, 5, 4, 4, base).rect(4, 3, 2, 2, light),
    ),
  );
}
