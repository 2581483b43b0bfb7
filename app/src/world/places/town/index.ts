import { bridge } from './bridge/bridge';
import { city } from './city/city';
import { office } from './office/office';
import { sportsField } from './sportsField/sportsField';

export const TOWN_PLACES = { city, bridge, office, sportsField };
