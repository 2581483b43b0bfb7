// What the sky shows at an instant, by the device's own clock.
const DAY_STARTS = 6;
const NIGHT_STARTS = 20;
const LUNAR_MONTH_MS = 29.530588853 * 86_400_000;
/** A mean new moon. True ones fall within about 14 hours of whole lunar months from it. */
const NEW_MOON = Date.UTC(2000, 0, 6, 14, 20);

/** The first and last hour of day are `dawn` and `dusk`. */
export type Light = 'dawn' | 'day' | 'dusk' | 'night';

export interface SkyState {
  light: Light;
  /** How far the sun is through the day, or the moon through the night, from 0 up to 1. */
  progress: number;
  /** 0 is new, 0.25 the first quarter and 0.5 full. */
  moonPhase: number;
}

export function moonPhaseAt(instant: Date): number {
  const months = (instant.getTime() - NEW_MOON) / LUNAR_MONTH_MS;
  return months - Math.floor(months);
}

function lightAt(hour: number): Light {
  if (hour < DAY_STARTS || hour >= NIGHT_STARTS) return 'night';
  if (hour < DAY_STARTS + 1) return 'dawn';
  return hour < NIGHT_STARTS - 1 ? 'day' : 'dusk';
}

/** Changes only on the quarter hour, so that scenes are seldom redrawn. */
export function skyAt(instant: Date): SkyState {
  const quarter = new Date(instant);
  quarter.setMinutes(Math.floor(instant.getMinutes() / 15) * 15, 0, 0);
  const hour = instant.getHours() + quarter.getMinutes() / 60;
  const light = lightAt(hour);
  const dayHours = NIGHT_STARTS - DAY_STARTS;
  const progress =
    light === 'night'
      ? ((hour - NIGHT_STARTS + 24) % 24) / (24 - dayHours)
      : (hour - DAY_STARTS) / dayHours;
  return { light, progress, moonPhase: moonPhaseAt(quarter) };
}
