import { beach } from './beach';
import { desert } from './desert';
import { grassland } from './grassland';
import { lakeCabin } from './lakeCabin';

export const NATURE_PLACES = { lakeCabin, desert, grassland, beach };
