// Weather that a memory brings to its signpost.
import { glow, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { fallOf, type Fall } from './falls';

export type Weather = 'rain' | 'snow' | 'storm';

export interface WeatherPlan {
  /** Takes the place of the season's own. */
  fall: Fall;
  /** A flat colour over the whole sky, sun and stars too, and behind the land. */
  overcast: { colour: Colour; opacity: number };
  /** The same colour at this opacity takes the sunshine off the land. */
  gloom: number;
  /** Shown over the overcast during each of `flashes`, in every loop. */
  lightning?: { bolt: Pixels; x: number; y: number; flashes: [number, number][]; loopMs: number };
}

const OVERCAST = { rain: 0x66758f, snow: 0x8492b0, storm: 0x3a4260 };
const GLOOM = { rain: 0.2, snow: 0.1, storm: 0.3 };
const OVERCAST_AT_NIGHT = 0x1c2140;

/** Each stroke runs from one point to the next. The second is a fork. */
const STROKES = [
  [15, 0, 9, 13, 14, 15, 6, 30, 11, 32, 3, 52],
  [14, 15, 20, 24, 18, 27, 23, 36],
];

function drawBolt(): Pixels {
  const bolt = new Pixels(26, 53);
  for (const [shift, colour] of [glow(0xffe98f), glow(0xffffff)].entries()) {
    for (const points of shift ? STROKES : STROKES.slice(0, 1)) {
      for (let at = 0; at < points.length - 2; at += 2) {
        const [x1, y1, x2, y2] = points.slice(at) as [number, number, number, number];
        bolt.line(x1 + shift, y1, x2 + shift, y2, colour);
      }
    }
  }
  return bolt;
}

const BOLT = drawBolt();

export function planWeather(
  weather: Weather,
  night: boolean,
  width: number,
  height: number,
): WeatherPlan {
  const plan = {
    fall: fallOf(weather, night),
    overcast: { colour: night ? OVERCAST_AT_NIGHT : OVERCAST[weather], opacity: 0.88 },
    gloom: night ? 0 : GLOOM[weather],
  };
  if (weather !== 'storm') return plan;
  // A thin bolt, twice in three seconds, stays well inside the limits for flashing content.
  const flashes: [number, number][] = [
    [700, 820],
    [940, 1200],
  ];
  const lightning = { bolt: BOLT, x: Math.round(width * 0.66), y: height - 116, flashes };
  return { ...plan, lightning: { ...lightning, loopMs: 3000 } };
}
