// What makes each place's sky its own.
import type { PlaceId } from '@core/looks';
import type { Colour } from '../pixels/colour';
import type { CloudKind } from './clouds';
import type { Sight } from './sights';

export interface SkyCharacter {
  /** Overhead, halfway down and at the horizon. Words are read against the first. */
  day: readonly [Colour, Colour, Colour];
  /** The glow along the horizon at night. */
  afterglow: Colour;
  /** Its clouds, from the highest down. */
  clouds: readonly CloudKind[];
  /** How many stars show, from 0 to 1. */
  stars: number;
  /** How tall its far clouds grow, if not to their full height. Pale landmarks need a clear sky. */
  towers?: number;
  /** An airship flies where a stage's clouds would drift. */
  airship?: boolean;
  /** One stands over it in spring. */
  rainbows?: boolean;
  byDay?: Sight;
  /** From spring to winter. */
  byNight: readonly [Sight, Sight, Sight, Sight];
}

export const SKY_CHARACTERS: Record<PlaceId, SkyCharacter> = {
  desert: {
    day: [0x2f7fd0, 0x74c4e0, 0xffe4b8],
    afterglow: 0x74407c,
    clouds: ['wisp', 'wisp'],
    stars: 1,
    towers: 0.6,
    byNight: ['plough', 'milkyWay', 'comet', 'orion'],
  },
  grassland: {
    day: [0x3c88d4, 0x8cc4e8, 0xfcf0c0],
    afterglow: 0x68406c,
    clouds: ['wisp', 'heap'],
    stars: 1,
    towers: 0.75,
    byNight: ['cross', 'milkyWay', 'comet', 'orion'],
  },
  city: {
    day: [0x4884d4, 0x94bcec, 0xf0dcdc],
    afterglow: 0x8c4880,
    clouds: ['heap', 'wisp'],
    stars: 0.25,
    towers: 0.7,
    byNight: ['searchlights', 'cross', 'searchlights', 'orion'],
  },
  bridge: {
    day: [0x4c88c8, 0x9cc8e8, 0xf0f4f4],
    afterglow: 0x58508c,
    clouds: ['heap', 'wisp'],
    stars: 0.5,
    byDay: 'fog',
    byNight: ['plough', 'fog', 'comet', 'orion'],
  },
  beach: {
    day: [0x1c8ce4, 0x58c8f4, 0xd4fcf4],
    afterglow: 0x246488,
    clouds: ['wisp', 'heap'],
    stars: 0.9,
    rainbows: true,
    byNight: ['cross', 'scorpion', 'comet', 'cassiopeia'],
  },
  snowyPeaks: {
    day: [0x2460c8, 0x5ca0ec, 0xd0e8fc],
    afterglow: 0x285480,
    clouds: ['heap', 'wisp'],
    stars: 1,
    towers: 0.45,
    byNight: ['plough', 'milkyWay', 'cassiopeia', 'aurora'],
  },
  forest: {
    day: [0x3890c8, 0x84d0dc, 0xe8f8d4],
    afterglow: 0x245868,
    clouds: ['heap', 'flock', 'heap'],
    stars: 0.8,
    byDay: 'fog',
    byNight: ['comet', 'scorpion', 'cassiopeia', 'aurora'],
  },
  countryside: {
    day: [0x3890e8, 0x80ccf8, 0xf4f8dc],
    afterglow: 0x413d80,
    clouds: ['heap', 'heap', 'wisp'],
    stars: 0.9,
    towers: 0.7,
    rainbows: true,
    byNight: ['plough', 'milkyWay', 'comet', 'orion'],
  },
  office: {
    day: [0x4c80c8, 0x98c0e8, 0xdce8f4],
    afterglow: 0x68487c,
    clouds: ['wisp', 'wisp'],
    stars: 0.3,
    towers: 0.75,
    byNight: ['plough', 'searchlights', 'cassiopeia', 'orion'],
  },
  sportsField: {
    day: [0x2884e8, 0x68bcf8, 0xc8ecfc],
    afterglow: 0x405898,
    clouds: ['wisp', 'heap', 'heap'],
    stars: 0.4,
    airship: true,
    byNight: ['searchlights', 'searchlights', 'searchlights', 'searchlights'],
  },
  campusGreen: {
    day: [0x4480d4, 0x98c0f0, 0xfce8d4],
    afterglow: 0x54407c,
    clouds: ['flock', 'heap'],
    stars: 0.6,
    byNight: ['plough', 'scorpion', 'cassiopeia', 'orion'],
  },
  neighborhood: {
    day: [0x4494e8, 0x90d0fc, 0xfce8e8],
    afterglow: 0x604488,
    clouds: ['heap', 'heap', 'flock'],
    stars: 0.6,
    rainbows: true,
    byNight: ['plough', 'scorpion', 'comet', 'orion'],
  },
  cityPark: {
    day: [0x448ce0, 0x9cccf8, 0xf0e4fc],
    afterglow: 0x78488c,
    clouds: ['heap', 'wisp', 'heap'],
    stars: 0.4,
    towers: 0.55,
    rainbows: true,
    byNight: ['comet', 'searchlights', 'cassiopeia', 'orion'],
  },
  lakeCabin: {
    day: [0x3078cc, 0x7cbcec, 0xe4f4f8],
    afterglow: 0x384888,
    clouds: ['wisp', 'wisp', 'heap'],
    stars: 1,
    towers: 0.5,
    byDay: 'fog',
    byNight: ['plough', 'milkyWay', 'comet', 'aurora'],
  },
};
