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
    night: [0x141448, 0x2c2878, 0x6450b8, 0xc888d0],
    strength: 0.6,
    sun: { core: 0xffffff, body: 0xfff8c0, rim: 0xffe48c },
    moon: { core: 0xfff8f8, body: 0xffe8ec, rim: 0xe0bcd0 },
    sunDrop: 0.03,
    sunSwell: -1,
  },
  summer: {
    day: [0x1470e0, 0x30a0f4, 0x70d0fc, 0xc0f4f8],
    night: [0x081444, 0x103478, 0x2474b8, 0x58c8d0],
    strength: 0.5,
    sunDrop: 0,
    sunSwell: 0,
  },
  autumn: {
    day: [0x3070bc, 0x70a4e0, 0xd4c4e0, 0xffd0a4, 0xffac68],
    night: [0x141038, 0x30205c, 0x6c3c84, 0xe08070],
    strength: 0.82,
    sun: { core: 0xfffce0, body: 0xffeca0, rim: 0xffd478 },
    moon: { core: 0xffecb8, body: 0xffd890, rim: 0xecb470 },
    sunDrop: 0.08,
    sunSwell: 1,
  },
  winter: {
    day: [0x4468b8, 0x749cdc, 0xb4bcec, 0xffd4c4],
    night: [0x060c2c, 0x0e2050, 0x244c90, 0x5898c8],
    strength: 0.8,
    sun: { core: 0xffffff, body: 0xfffcf0, rim: 0xffe8cc },
    moon: { core: 0xffffff, body: 0xe4f0ff, rim: 0xacc4e8 },
    sunDrop: 0.1,
    sunSwell: -2,
  },
};
