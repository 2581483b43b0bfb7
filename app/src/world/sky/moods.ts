// What each season does to a place's sky.
import type { Season } from '@core/seasons';
import type { Colour } from '../pixels/colour';
import type { SkyPalette } from './palettes';

export interface Mood {
  /** From overhead to the horizon. Words are read against the first, so it stays dark. */
  day: readonly Colour[];
  night: readonly Colour[];
  /** How far these colours replace the place's own, from 0 to 1. */
  strength: number;
  sun?: SkyPalette['disc'];
  moon?: SkyPalette['disc'];
  /** The share of its climb that the noon sun falls short by. */
  sunDrop: number;
  /** Added to the sun's radius on a stage. */
  sunSwell: number;
}

export const MOODS: Record<Season, Mood> = {
  spring: {
    day: [0x5488e4, 0x8cc0f8, 0xd0e0fc, 0xffdcec],
    night: [0x141040, 0x282064, 0x4c3484, 0x94589c],
    strength: 0.6,
    sun: { core: 0xffffff, body: 0xfff8c0, rim: 0xffe48c },
    moon: { core: 0xfff8f8, body: 0xffe8ec, rim: 0xe0bcd0 },
    sunDrop: 0.03,
    sunSwell: -1,
  },
  summer: {
    day: [0x1470e0, 0x30a0f4, 0x70d0fc, 0xc0f4f8],
    night: [0x06143c, 0x0a2c64, 0x186898, 0x48c0b8],
    strength: 0.5,
    sunDrop: 0,
    sunSwell: 0,
  },
  autumn: {
    day: [0x3874b8, 0x84b4dc, 0xffdcb8, 0xffa868],
    night: [0x140c2c, 0x2c1848, 0x582858, 0xac5458],
    strength: 0.75,
    sun: { core: 0xfff4c4, body: 0xffd468, rim: 0xffa848 },
    moon: { core: 0xffe4a0, body: 0xffc870, rim: 0xe09850 },
    sunDrop: 0.08,
    sunSwell: 1,
  },
  winter: {
    day: [0x5068a8, 0x849cd0, 0xc0bce0, 0xfcd4cc],
    night: [0x040820, 0x0a183c, 0x14305c, 0x386490],
    strength: 0.8,
    sun: { core: 0xffffff, body: 0xfffcf0, rim: 0xffe8cc },
    moon: { core: 0xffffff, body: 0xe4f0ff, rim: 0xacc4e8 },
    sunDrop: 0.1,
    sunSwell: -2,
  },
};
