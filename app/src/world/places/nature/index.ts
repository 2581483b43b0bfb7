import { lakeCabin } from './lakeCabin';

export const NATURE_PLACES = { lakeCabin };
