// The weather that memories bring to a walk.
import type { Walk, Weather } from '../chapter/plan';
import type { Cutout } from '../render/film';
import { planWeather, type WeatherPlan } from '../weather/weather';
import { DEPTHS } from './depths';
import { fallAt, washOf, type Surroundings } from './land';

const CLEARING_MS = 700;

export interface Spell extends WeatherPlan {
  /** From 0 as it gathers to 1, and back as it clears. */
  strength: number;
}

/** Stops that follow each other in the same weather share one spell of it. */
export function spellsOf(
  { stops, endAt }: Walk,
  { sky, width, height }: Surroundings,
): (time: number) => Spell | undefined {
  const spells: { weather: Weather; from: number; to: number }[] = [];
  stops.forEach(({ weather, from, to }, index) => {
    const until = to === endAt ? Infinity : to;
    if (weather && weather === stops[index - 1]?.weather) spells.at(-1)!.to = until;
    else if (weather) spells.push({ weather, from: index === 0 ? -Infinity : from, to: until });
  });
  return (time) => {
    const spell = spells.find(({ from, to }) => from <= time && time < to);
    if (!spell) return undefined;
    const strength = Math.min(
      1,
      (time - spell.from) / CLEARING_MS,
      (spell.to - time) / CLEARING_MS,
    );
    return { ...planWeather(spell.weather, sky.light === 'night', width, height), strength };
  };
}

export function weatherAt(
  spell: Spell,
  fallDepth: number,
  time: number,
  groundX: number,
): Cutout[] {
  const { fall, overcast, gloom, lightning, strength } = spell;
  const veil = { pixels: washOf(overcast.colour), x: 0, y: 0, repeat: 'both' } as const;
  const cutouts: Cutout[] = [
    { ...fallAt('weather', fall, fallDepth, time, groundX), opacity: strength },
    { ...veil, id: 'overcast', depth: DEPTHS.overcast, opacity: overcast.opacity * strength },
    {
      ...veil,
      id: 'gloom',
      depth: Math.min(fallDepth, DEPTHS.signposts) - 1,
      opacity: gloom * strength,
    },
  ];
  if (!lightning) return cutouts;
  const { bolt, x, y, flashes, loopMs } = lightning;
  const isStriking = flashes.some(([from, to]) => from <= time % loopMs && time % loopMs < to);
  const opacity = isStriking ? strength : 0;
  return [...cutouts, { id: 'lightning', pixels: bolt, x, y, depth: DEPTHS.lightning, opacity }];
}
