// What makes each place's sky its own, beside its colours.
import type { PlaceId } from '@core/looks';
import type { Colour } from '../pixels/colour';
import type { CloudKind } from './clouds';
import type { Sight } from './sights';

/** The middle of its foot on the stage, and its size in summer. */
export type FarCloud = readonly [
  kind: CloudKind,
  x: number,
  foot: number,
  width: number,
  height: number,
];

export interface SkyCharacter {
  /** The colour that its clouds take in their shade. */
  blush: Colour;
  /** The clouds that drift, from the highest down. */
  clouds: readonly CloudKind[];
  /** Those behind the land, until night. They keep low under a pale landmark, and under the sun. */
  far: readonly FarCloud[];
  /** How many stars show, from 0 to 1. */
  stars: number;
  /** Something else fills the height where a stage's clouds would drift. */
  crowded?: boolean;
  /** One stands over it in spring. */
  rainbows?: boolean;
  /** Both run from spring to winter. */
  byDay: readonly [Sight, Sight, Sight, Sight];
  byNight: readonly [Sight[], Sight[], Sight[], Sight[]];
}

// prettier-ignore
export const SKY_CHARACTERS: Record<PlaceId, SkyCharacter> = {
  desert: {
    blush: 0xf0b0b0,
    clouds: ['streak', 'streak'],
    far: [['streak', 6, 26, 70, 10], ['streak', 128, 34, 90, 9], ['streak', 224, 42, 80, 8]],
    stars: 1,
    crowded: true,
    byDay: ['maresTails', 'sunburst', 'maresTails', 'longClouds'],
    byNight: [['comet'], ['milkyWay', 'meteors'], ['milkyWay'], ['orion', 'galaxy']],
  },
  grassland: {
    blush: 0xd8a8d0,
    clouds: ['flat', 'flat', 'flat'],
    far: [['heap', 214, 62, 110, 34], ['flat', 14, 14, 40, 10], ['flat', 122, 16, 34, 8]],
    stars: 1,
    crowded: true,
    byDay: ['cloudStreets', 'woolpack', 'cloudStreets', 'longClouds'],
    byNight: [['galaxy', 'cross'], ['milkyWay'], ['scorpion'], ['meteors']],
  },
  city: {
    blush: 0xc0a8e0,
    clouds: ['flat'],
    far: [['heap', 14, 66, 120, 70], ['heap', 128, 66, 96, 48], ['streak', 216, 38, 70, 8]],
    stars: 0.25,
    byDay: ['contrail', 'contrail', 'beams', 'contrail'],
    byNight: [['searchlights'], ['searchlights', 'cross'], ['searchlights'], ['searchlights', 'orion']],
  },
  bridge: {
    blush: 0x90c8e8,
    clouds: ['band', 'streak'],
    far: [['band', 140, 22, 50, 13], ['heap', 16, 68, 120, 52], ['bank', 190, 68, 160, 28]],
    stars: 0.5,
    crowded: true,
    byDay: ['billows', 'maresTails', 'billows', 'longClouds'],
    byNight: [['billows'], ['cross'], ['billows'], ['longClouds']],
  },
  beach: {
    blush: 0x88c8ec,
    clouds: ['heap', 'puff'],
    far: [['heap', 146, 60, 76, 48], ['bank', 84, 60, 60, 16], ['bank', 214, 60, 90, 18]],
    stars: 0.9,
    rainbows: true,
    byDay: ['sunburst', 'sunburst', 'beams', 'sunburst'],
    byNight: [['cross', 'galaxy'], ['meteors'], ['maresTails'], ['comet']],
  },
  snowyPeaks: {
    blush: 0xa0a8ec,
    clouds: ['band', 'lens'],
    far: [['band', 130, 20, 54, 15], ['bank', 90, 70, 150, 26], ['bank', 220, 70, 130, 22]],
    stars: 1,
    byDay: ['beams', 'sunburst', 'beams', 'halo'],
    byNight: [['halo'], ['milkyWay'], ['comet'], ['greenAurora']],
  },
  forest: {
    blush: 0x88d0e0,
    clouds: ['flat', 'puff'],
    far: [['bank', 110, 52, 150, 42], ['bank', 236, 52, 130, 28]],
    stars: 0.8,
    byDay: ['beams', 'beams', 'beams', 'halo'],
    byNight: [['beams', 'plough'], ['beams', 'scorpion'], ['beams', 'comet'], ['halo', 'orion']],
  },
  countryside: {
    blush: 0xa8b8ec,
    clouds: ['heap', 'heap', 'flat'],
    far: [['bank', 60, 68, 150, 18], ['heap', 214, 66, 110, 50], ['flat', 136, 18, 44, 12]],
    stars: 0.9,
    rainbows: true,
    crowded: true,
    byDay: ['woolpack', 'woolpack', 'glory', 'billows'],
    byNight: [['woolpack'], ['milkyWay'], ['meteors'], ['halo']],
  },
  office: {
    blush: 0xa8b8dc,
    clouds: ['band', 'band'],
    far: [['heap', 24, 70, 120, 62], ['heap', 126, 70, 100, 44], ['band', 214, 30, 70, 15]],
    stars: 0.3,
    byDay: ['contrail', 'maresTails', 'contrail', 'maresTails'],
    byNight: [['plough'], ['searchlights'], ['cassiopeia'], ['orion']],
  },
  sportsField: {
    blush: 0x90bcf4,
    clouds: ['flat', 'heap', 'flat'],
    far: [['heap', 8, 66, 110, 62], ['flat', 138, 20, 52, 14], ['heap', 170, 66, 110, 32]],
    stars: 0.4,
    crowded: true,
    byDay: ['skywriting', 'skywriting', 'sunburst', 'contrail'],
    byNight: [['plough'], ['meteors'], ['comet'], ['orion']],
  },
  campusGreen: {
    blush: 0xd0b8e8,
    clouds: ['band', 'flat'],
    far: [['heap', 14, 66, 110, 50], ['bank', 150, 62, 150, 40]],
    stars: 0.6,
    crowded: true,
    byDay: ['glory', 'woolpack', 'glory', 'billows'],
    byNight: [['plough'], ['scorpion'], ['billows'], ['orion']],
  },
  neighborhood: {
    blush: 0xe8b8d0,
    clouds: ['puff', 'puff', 'puff'],
    far: [['puff', 128, 26, 44, 19], ['puff', 228, 28, 36, 15], ['bank', 140, 62, 150, 24]],
    stars: 0.6,
    rainbows: true,
    byDay: ['contrail', 'sunburst', 'maresTails', 'beams'],
    byNight: [['plough'], ['meteors'], ['comet'], ['orion']],
  },
  cityPark: {
    blush: 0xf0a0d8,
    clouds: ['puff', 'heap', 'puff'],
    far: [['heap', 166, 62, 84, 36], ['puff', 6, 20, 42, 17], ['bank', 220, 62, 100, 20]],
    stars: 0.4,
    rainbows: true,
    byDay: ['balloons', 'balloons', 'sunburst', 'balloons'],
    byNight: [['lanterns', 'comet'], ['lanterns'], ['lanterns', 'cassiopeia'], ['lanterns', 'orion']],
  },
  lakeCabin: {
    blush: 0xb0b8f0,
    clouds: ['streak', 'streak', 'band'],
    far: [['streak', 146, 24, 44, 8], ['streak', 226, 36, 84, 9]],
    stars: 1,
    crowded: true,
    byDay: ['longClouds', 'billows', 'longClouds', 'maresTails'],
    byNight: [['violetAurora'], ['greenAurora'], ['fieryAurora'], ['icyAurora']],
  },
};
