import { beach } from './beach/beach';
import { countryside } from './countryside/countryside';
import { desert } from './desert/desert';
import { forest } from './forest';
import { grassland } from './grassland/grassland';
import { lakeCabin } from './lakeCabin';
import { snowyPeaks } from './snowyPeaks';

export const NATURE_PLACES = {
  lakeCabin,
  desert,
  grassland,
  beach,
  snowyPeaks,
  forest,
  countryside,
};
