import {
  BODIES,
  EXTRAS,
  GLASSES,
  HAIR_COLOURS,
  HAIR_STYLES,
  OUTFIT_COLOURS,
  OUTFITS,
  SKINS,
  type Look,
} from '@core/looks';
import { pickOne, type Random } from '@core/random';

const DARK_HAIR = ['black', 'black', 'darkBrown'] as const;
const COMMON_HAIR = ['black', 'darkBrown', 'brown', 'auburn', 'ginger', 'blond'] as const;
const BEARDED_STYLES: readonly Look['hair'][] = [
  'short',
  'buzz',
  'sidePart',
  'spiky',
  'curly',
  'coily',
  'locs',
  'bald',
];
const EXTRA_CHANCES: Record<Look['extras'][number], number> = {
  sunglasses: 0.08,
  freckles: 0.15,
  beard: 0.3,
  earrings: 0.2,
  scarf: 0.12,
  backpack: 0.18,
};

/** Mostly everyday looks, with a bolder one now and then. */
export function randomLook(random: Random): Look {
  const skin = pickOne(random, SKINS);
  const hair = pickOne(random, HAIR_STYLES);
  const usualHair = SKINS.indexOf(skin) >= SKINS.indexOf('olive') ? DARK_HAIR : COMMON_HAIR;
  const anyColour = hair === 'headscarf' || random() < 0.25;
  const extras = EXTRAS.filter((extra) => random() < EXTRA_CHANCES[extra])
    .filter((extra) => extra !== 'beard' || BEARDED_STYLES.includes(hair))
    .slice(0, 2);
  return {
    body: pickOne(random, BODIES),
    skin,
    hair,
    hairColour: pickOne<Look['hairColour']>(random, anyColour ? HAIR_COLOURS : usualHair),
    outfit: pickOne(random, OUTFITS),
    outfitColour: pickOne(random, OUTFIT_COLOURS),
    glasses: !extras.includes('sunglasses') && random() < 0.3 ? pickOne(random, GLASSES) : 'none',
    extras,
  };
}
