import type { Motif, Tone } from '@core/story/vocabulary';
import { part, type MotifScene, type Script } from './scene';
import { COMFORT_SCENES } from './scenes/comforts';
import { EVERYDAY_SCENES } from './scenes/everyday';
import { MILESTONE_SCENES } from './scenes/milestones';
import { OUTING_SCENES } from './scenes/outings';
import { WEATHERED_SCENES } from './scenes/weathered';

const SCRIPTS: Record<Motif, Script> = {
  ...MILESTONE_SCENES,
  ...OUTING_SCENES,
  ...EVERYDAY_SCENES,
  ...WEATHERED_SCENES,
  ...COMFORT_SCENES,
};

/** A wedding that was called off gets no cake: only company, and the day's weather. */
const CONSOLING = { avatar: part('bow', -9), named: part('comfort', 9), props: [] };

export function sceneOf(motif: Motif, tone: Tone): MotifScene {
  const { festive, gentle, pets = 'sit', ...scene } = SCRIPTS[motif];
  if (tone === 'heavy')
    return { ...scene, ...(!gentle && CONSOLING), onlookers: 'bow', pets: 'sleep' };
  if (tone === 'plain' || !festive) return { ...scene, onlookers: 'idle', pets };
  return { ...scene, props: [...scene.props, ...festive], onlookers: 'clap', pets };
}
