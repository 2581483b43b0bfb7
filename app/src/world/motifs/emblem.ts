import type { Motif } from '@core/story/vocabulary';
import { Pixels } from '../pixels/Pixels';
import { COMFORT_EMBLEMS } from './emblems/comforts';
import { EVERYDAY_EMBLEMS } from './emblems/everyday';
import { MILESTONE_EMBLEMS } from './emblems/milestones';
import { OUTING_EMBLEMS } from './emblems/outings';
import { WEATHERED_EMBLEMS } from './emblems/weathered';
import { painted } from './paints';

export const EMBLEM_SIZE = 18;

export const EMBLEM_ROWS: Record<Motif, string> = {
  ...MILESTONE_EMBLEMS,
  ...OUTING_EMBLEMS,
  ...EVERYDAY_EMBLEMS,
  ...WEATHERED_EMBLEMS,
  ...COMFORT_EMBLEMS,
};

export function centred(drawing: Pixels): Pixels {
  const margin = (length: number): number => Math.ceil((EMBLEM_SIZE - length) / 2);
  const square = new Pixels(EMBLEM_SIZE, EMBLEM_SIZE);
  return square.draw(margin(drawing.width), margin(drawing.height), drawing);
}

export const drawEmblem = (motif: Motif): Pixels => centred(painted(EMBLEM_ROWS[motif]));
