import { bridge } from './bridge/bridge';
import { campusGreen } from './campusGreen/campusGreen';
import { city } from './city/city';
import { cityPark } from './cityPark/cityPark';
import { neighborhood } from './neighborhood/neighborhood';
import { office } from './office/office';
import { sportsField } from './sportsField/sportsField';

export const TOWN_PLACES = {
  city,
  bridge,
  office,
  sportsField,
  campusGreen,
  neighborhood,
  cityPark,
};
