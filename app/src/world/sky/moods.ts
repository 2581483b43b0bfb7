// What each season does to a place's sky.
import type { Season } from '@core/seasons';
import type { Colour } from '../pixels/colour';
import type { SkyPalette } from './palettes';

export interface Mood {
  /** Tints a place's night, from overhead to the horizon. */
  night: readonly Colour[];
  /** Clouds by day, from their lit edge to their deepest shade. */
  clouds: readonly Colour[];
  /** How tall the great clouds grow, from 0 to 1. */
  growth: number;
  sun?: SkyPalette['disc'];
  moon?: SkyPalette['disc'];
  /** The share of its climb that the noon sun falls short by. */
  sunDrop: number;
  /** Added to the sun's radius on a stage. */
  sunSwell: number;
}

export const MOODS: Record<Season, Mood> = {
  spring: {
    night: [0x141448, 0x2c2878, 0x6450b8, 0xc888d0],
    clouds: [0xffffff, 0xffeef4, 0xf4d4ec, 0xd0bcec, 0xb4a8ec],
    growth: 0.86,
    sun: { core: 0xffffff, body: 0xfff8c0, rim: 0xffe48c },
    moon: { core: 0xfff8f8, body: 0xffe8ec, rim: 0xe0bcd0 },
    sunDrop: 0.03,
    sunSwell: -1,
  },
  summer: {
    night: [0x081444, 0x103478, 0x2474b8, 0x58c8d0],
    clouds: [0xffffff, 0xe8f0fc, 0xc4d8f8, 0x9cbcf0, 0x84a8e8],
    growth: 1,
    sunDrop: 0,
    sunSwell: 0,
  },
  autumn: {
    night: [0x141038, 0x30205c, 0x6c3c84, 0xe08070],
    clouds: [0xfffcec, 0xffe8cc, 0xffc8b4, 0xf0a8b8, 0xc890c8],
    growth: 0.8,
    sun: { core: 0xfffce0, body: 0xffeca0, rim: 0xffd478 },
    moon: { core: 0xffecb8, body: 0xffd890, rim: 0xecb470 },
    sunDrop: 0.08,
    sunSwell: 1,
  },
  winter: {
    night: [0x060c2c, 0x0e2050, 0x244c90, 0x5898c8],
    clouds: [0xfffaf4, 0xf0e4f0, 0xccc8ec, 0xa8acdc, 0x9098d0],
    growth: 0.9,
    sun: { core: 0xffffff, body: 0xfffcf0, rim: 0xffe8cc },
    moon: { core: 0xffffff, body: 0xe4f0ff, rim: 0xacc4e8 },
    sunDrop: 0.1,
    sunSwell: -2,
  },
};
