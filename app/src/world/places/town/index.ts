import { city } from './city/city';

export const TOWN_PLACES = { city };
