import type { PetLook } from '@core/looks';
import type { Colour, Ramp } from '../pixels/colour';
import { tones } from './tones';

export interface Coat {
  fur: Ramp;
  pale: readonly [base: Colour, shade: Colour];
  eye?: Colour;
  markings?: { fur: Ramp; at: (part: 'head' | 'body', column: number, row: number) => boolean };
}

const SNOW = tones(0xffffff, 0xf4f1ee, 0xc9c8da, 0xdcc2bc);
const CREAM = [0xfff4dc, 0xdcc6ac] as const;
const WHITE = [0xffffff, 0xcfd0e0] as const;

export const COAT_ART: Record<PetLook['coat'], Coat> = {
  golden: { fur: tones(0xffd07a, 0xeea646, 0xc97d38, 0xa85c2c), pale: CREAM },
  chocolate: { fur: tones(0xae7750, 0x875234, 0x683c2c, 0x4c2a24), pale: [0xdca46c, 0xb47c54] },
  black: {
    fur: tones(0x6c6886, 0x48445e, 0x353148, 0x282436),
    pale: [0x77738e, 0x57536c],
    eye: 0xf2c14a,
  },
  white: { fur: SNOW, pale: WHITE },
  grey: { fur: tones(0xbfc5d4, 0x939bb2, 0x717896, 0x545a78), pale: WHITE },
  patched: {
    fur: { ...SNOW, deep: 0x4a3430 },
    pale: WHITE,
    markings: {
      fur: tones(0xe0924e, 0xc06e34, 0x96502c, 0x4a3430),
      at: (part, column, row) =>
        part === 'head'
          ? column < 6 && row < 6
          : (column + Math.floor(row / 2) + 7) % 9 < 4 && row < 5,
    },
  },
  striped: {
    fur: tones(0xe2c08c, 0xc29a64, 0x9c7650, 0x6a4a38),
    pale: CREAM,
    markings: {
      fur: tones(0x7c5840, 0x6a4a38, 0x54382e, 0x54382e),
      at: (part, column, row) =>
        part === 'head' ? row < 4 && column % 2 === 0 : (column + Math.floor(row / 3)) % 3 === 0,
    },
  },
};
