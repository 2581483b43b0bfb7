// Seasons are whole months, as weather services count them: a northern spring is March to May.
import { monthNumberOf, type Day, type Month } from './days';
import { abodeIn } from './homes';
import type { Homes } from './records';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];
export type Hemisphere = 'north' | 'south';

export function seasonOf(day: Day | Month, hemisphere: Hemisphere): Season {
  const sinceSpring = monthNumberOf(day) + (hemisphere === 'north' ? 9 : 3);
  return SEASONS[Math.floor(sinceSpring / 3) % 4]!;
}

/** Parts of the names of time zones whose main city is south of the equator, old names included. */
const SOUTHERN = new Set(
  `Antarctica Argentina Australia Brazil Chile NZ NZ-CHAT
  Blantyre Brazzaville Bujumbura Dar_es_Salaam Gaborone Harare Johannesburg Kigali Kinshasa Luanda
  Lubumbashi Lusaka Maputo Maseru Mbabane Nairobi Windhoek
  Araguaina Asuncion Bahia Belem Buenos_Aires Campo_Grande Catamarca Cordoba Coyhaique Cuiaba
  Eirunepe Fortaleza Guayaquil Jujuy La_Paz Lima Maceio Manaus Mendoza Montevideo Noronha
  Porto_Velho Punta_Arenas Recife Rio_Branco Santarem Santiago Sao_Paulo
  Dili Jakarta Jayapura Makassar Pontianak South_Georgia St_Helena Stanley
  Antananarivo Chagos Christmas Cocos Comoro Kerguelen Mahe Mauritius Mayotte Reunion
  Apia Auckland Bougainville Chatham Easter Efate Enderbury Fakaofo Fiji Funafuti Galapagos Gambier
  Guadalcanal Kanton Marquesas Nauru Niue Norfolk Noumea Pago_Pago Pitcairn Port_Moresby Rarotonga
  Tahiti Tongatapu Wallis`.split(/\s+/),
);

export const hemisphereOfZone = (zone: string): Hemisphere =>
  zone.split('/').some((part) => SOUTHERN.has(part)) ? 'south' : 'north';

/** That year's home decides, if it says. Otherwise the device's time `zone` does. */
export function hemisphereIn(homes: Omit<Homes, 'id'>, year: number, zone: string): Hemisphere {
  return abodeIn(homes, year).hemisphere ?? hemisphereOfZone(zone);
}
