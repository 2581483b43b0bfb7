// Turns a look into the colours and fitted clothes that all of its frames share.
import type { Look } from '@core/looks';
import { mix, type Ramp } from '../pixels/colour';
import type { Palette } from '../pixels/Pixels';
import { BACKPACK, BACKPACK_STRAP, HOOD, OUTFIT_ART, SCARF, type Material } from './outfits';
import type { Sprite } from './sprite';
import {
  CLOTH_TONES,
  DENIM,
  hairTonesOf,
  hasDarkSkin,
  HEADSCARF_TONES,
  lettered,
  SKIN_TONES,
  TRIM,
} from './tones';

/** Columns added to each side of a medium torso. */
export const GIRTH: Record<Look['body'], number> = { slim: -1, medium: 0, broad: 1 };

const MOUTH = 0x571626;

export interface Garment extends Sprite {
  /** From the middle of the body. */
  left: number;
  colours: Palette;
}

interface Wardrobe {
  palette: Palette;
  onBack: Garment[];
  onFront: Garment[];
}

export function clothOf({ outfitColour }: Look, material: Material): Ramp {
  if (material === 'chosen') return CLOTH_TONES[outfitColour];
  if (material === 'contrast') return outfitColour === 'white' ? DENIM : CLOTH_TONES.white;
  return material;
}

function paletteOf(look: Look): Palette {
  const skin = SKIN_TONES[look.skin];
  const hair = hairTonesOf(look);
  return {
    ...TRIM,
    ...lettered('SszZ', skin),
    ...lettered('HhdD', hair),
    ...lettered('OoiI', HEADSCARF_TONES[look.hairColour]),
    ...lettered('CckK', CLOTH_TONES[look.outfitColour]),
    ...lettered('PpqQ', clothOf(look, OUTFIT_ART[look.outfit].trousers)),
    b: skin.blush,
    m: skin.lips,
    n: mix(skin.lips, skin.shade, 0.25),
    M: MOUTH,
    T: hasDarkSkin(look) ? TRIM.w! : MOUTH,
    t: 0xe2606c,
    x: mix(hair.base, skin.shade, 0.5),
  };
}

/** Fits rows drawn for a medium body by doubling or dropping a column on each side. */
function tailored({ top, rows }: Sprite, girth: number): Sprite {
  const width = Math.max(...rows.map((row) => row.length));
  const [back, front] = [width / 2 - 4, width / 2 + 4];
  return {
    top,
    rows: rows.map((row) =>
      [...row.padEnd(width, '.')]
        .map((letter, column) =>
          column === back || column === front ? letter.repeat(1 + girth) : letter,
        )
        .join(''),
    ),
  };
}

function dress(look: Look): Wardrobe {
  const { torso, hood } = OUTFIT_ART[look.outfit];
  const girth = GIRTH[look.body];
  const palette = paletteOf(look);
  const contrast = clothOf(look, 'contrast');
  const skin = SKIN_TONES[look.skin];
  const warm = ['red', 'orange', 'yellow', 'pink'].includes(look.outfitColour);
  const canvas = { ...TRIM, ...lettered('AanN', warm ? CLOTH_TONES.green : CLOTH_TONES.orange) };
  const wool = { ...TRIM, ...lettered('AanN', warm ? CLOTH_TONES.blue : CLOTH_TONES.red) };
  const centred = (art: Sprite, colours: Palette): Garment => {
    const fitted = tailored(art, girth);
    return { ...fitted, left: -fitted.rows[0]!.length / 2, colours };
  };

  const onBack: Garment[] = [];
  const onFront = [
    centred(torso, {
      ...palette,
      w: contrast.light,
      v: contrast.shade,
      s: skin.shade,
      z: skin.deep,
    }),
  ];
  if (look.extras.includes('backpack')) {
    onBack.push({ ...BACKPACK, left: -11 - girth, colours: canvas });
    onFront.push(centred(BACKPACK_STRAP, canvas));
  }
  if (hood) onBack.push({ ...HOOD, left: -8 - girth, colours: palette });
  if (look.extras.includes('scarf')) onFront.push(centred(SCARF, wool));
  return { palette, onBack, onFront };
}

const wardrobes = new WeakMap<Look, Wardrobe>();

export function wardrobeOf(look: Look): Wardrobe {
  if (!wardrobes.has(look)) wardrobes.set(look, dress(look));
  return wardrobes.get(look)!;
}
