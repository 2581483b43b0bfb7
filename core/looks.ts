// The names of every avatar part and place. Journals store them, so none may be renamed or removed.
import { z } from 'zod';

export const BODIES = ['slim', 'medium', 'broad'] as const;
export const SKINS = [
  'porcelain',
  'rose',
  'peach',
  'sand',
  'honey',
  'olive',
  'bronze',
  'chestnut',
  'cocoa',
  'ebony',
] as const;
export const HAIR_STYLES = [
  'short',
  'buzz',
  'sidePart',
  'spiky',
  'bob',
  'long',
  'wavy',
  'ponytail',
  'bun',
  'curly',
  'coily',
  'puffs',
  'braids',
  'locs',
  'bald',
  'headscarf',
] as const;
export const HAIR_COLOURS = [
  'black',
  'darkBrown',
  'brown',
  'auburn',
  'ginger',
  'blond',
  'grey',
  'white',
  'pink',
  'blue',
] as const;
export const OUTFITS = [
  'tee',
  'hoodie',
  'sweater',
  'stripes',
  'jacket',
  'suit',
  'dress',
  'skirt',
  'overalls',
  'sporty',
  'raincoat',
  'tunic',
] as const;
export const OUTFIT_COLOURS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
  'white',
  'charcoal',
] as const;
export const GLASSES = ['none', 'round', 'square', 'catEye', 'halfRim'] as const;
export const EXTRAS = ['sunglasses', 'freckles', 'beard', 'earrings', 'scarf', 'backpack'] as const;
export const HATS = [
  'none',
  'beanie',
  'cap',
  'straw',
  'beret',
  'bucket',
  'cowboy',
  'topHat',
  'party',
  'crown',
  'graduation',
  'flowers',
  'chef',
  'hardHat',
  'wizard',
  'headphones',
] as const;

export const DOG_SHAPES = ['retriever', 'dachshund', 'spitz'] as const;
export const CAT_SHAPES = ['shorthair', 'fluffy', 'slender'] as const;
export const COATS = [
  'golden',
  'chocolate',
  'black',
  'white',
  'grey',
  'patched',
  'striped',
] as const;

export const PLACES = [
  'desert',
  'grassland',
  'city',
  'bridge',
  'beach',
  'snowyPeaks',
  'forest',
  'countryside',
  'office',
  'sportsField',
  'campusGreen',
  'neighborhood',
  'cityPark',
  'lakeCabin',
] as const;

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
});
export const dogLookSchema = z.object({ shape: z.enum(DOG_SHAPES), coat: z.enum(COATS) });
export const catLookSchema = z.object({ shape: z.enum(CAT_SHAPES), coat: z.enum(COATS) });

export type Hat = z.infer<typeof hatSchema>;
export type PlaceId = z.infer<typeof placeSchema>;
export type Look = z.infer<typeof lookSchema>;
/** No dog shares a shape with a cat, so the shape also tells the species. */
export type PetLook = z.infer<typeof dogLookSchema> | z.infer<typeof catLookSchema>;

export const STARTING_LOOK: Look = {
  body: 'medium',
  skin: 'honey',
  hair: 'short',
  hairColour: 'darkBrown',
  outfit: 'hoodie',
  outfitColour: 'teal',
  glasses: 'none',
  extras: [],
};
export const STARTING_PLACE: PlaceId = 'lakeCabin';
