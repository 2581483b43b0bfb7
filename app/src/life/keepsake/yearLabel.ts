import type { Colour } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';
import { flipbook } from '@/world/places/terrain/drawing';
import { INK } from '@/world/props/propArt';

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
export function drawYearOnSky(year: number): Pixels {
  const label = drawYear(year, 0xffffff);
  const [width, height] = [label.width + 6, label.height + 6];
  const plate = new Pixels(width, height).rect(1, 0, width - 2, height, INK);
  return plate.rect(0, 1, width, height - 2, INK).draw(3, 3, label);
}
