// The names of every avatar part and place. Journals store them, so none may be renamed or removed.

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

export type Hat = (typeof HATS)[number];
export type PlaceId = (typeof PLACES)[number];

export type Look = {
  body: (typeof BODIES)[number];
  skin: (typeof SKINS)[number];
  hair: (typeof HAIR_STYLES)[number];
  hairColour: (typeof HAIR_COLOURS)[number];
  outfit: (typeof OUTFITS)[number];
  outfitColour: (typeof OUTFIT_COLOURS)[number];
  glasses: (typeof GLASSES)[number];
  extras: (typeof EXTRAS)[number][];
};

type Coated<Shape> = { shape: Shape; coat: (typeof COATS)[number] };
/** No dog shares a shape with a cat, so the shape also tells the species. */
export type PetLook = Coated<(typeof DOG_SHAPES)[number]> | Coated<(typeof CAT_SHAPES)[number]>;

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
