import { inked } from '@/world/motifs/paints';
import type { Colour } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';
import { flipbook } from '@/world/places/terrain/drawing';

const DIGITS = `
  .####.|..##..|#####.|#####.|##..##|######|.####.|######|.####.|.####.
  ##..##|.###..|....##|....##|##..##|##....|##....|....##|##..##|##..##
  ##..##|..##..|....##|....##|##..##|##....|##....|....##|##..##|##..##
  ##..##|..##..|...##.|.####.|##..##|#####.|#####.|...##.|.####.|##..##
  ##..##|..##..|..##..|....##|######|....##|##..##|...##.|##..##|.#####
  ##..##|..##..|.##...|....##|....##|....##|##..##|..##..|##..##|....##
  ##..##|..##..|##....|....##|....##|....##|##..##|..##..|##..##|....##
  .####.|.####.|######|#####.|....##|#####.|.####.|..##..|.####.|.####.`;

export function drawYear(year: number, colour: Colour): Pixels {
  const digits = flipbook(DIGITS, { '#': colour });
  const label = new Pixels(27, 8);
  [...String(year)].forEach((digit, at) => label.draw(at * 7, 0, digits[Number(digit)]!));
  return label;
}

/** Readable on any sky. */
export const drawYearOnSky = (year: number): Pixels => inked(drawYear(year, 0xffffff));
