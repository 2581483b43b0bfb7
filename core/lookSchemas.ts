// Apart from the looks themselves, so that a browser's drawing worker need not load zod.
import { z } from 'zod';
import {
  BODIES,
  CAT_SHAPES,
  COATS,
  DOG_SHAPES,
  EXTRAS,
  GLASSES,
  HAIR_COLOURS,
  HAIR_STYLES,
  HATS,
  OUTFIT_COLOURS,
  OUTFITS,
  PLACES,
  SKINS,
  type Look,
} from './looks';

export const hatSchema = z.enum(HATS);
export const placeSchema = z.enum(PLACES);

export const lookSchema = z.object({
  body: z.enum(BODIES),
  skin: z.enum(SKINS),
  hair: z.enum(HAIR_STYLES),
  hairColour: z.enum(HAIR_COLOURS),
  outfit: z.enum(OUTFITS),
  outfitColour: z.enum(OUTFIT_COLOURS),
  glasses: z.enum(GLASSES),
  extras: z.array(z.enum(EXTRAS)).max(EXTRAS.length),
}) satisfies z.ZodType<Look>;
export const dogLookSchema = z.object({ shape: z.enum(DOG_SHAPES), coat: z.enum(COATS) });
export const catLookSchema = z.object({ shape: z.enum(CAT_SHAPES), coat: z.enum(COATS) });
