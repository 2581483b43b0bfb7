// The street's lettering, five rows high.
import { glow, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { rowsOf } from '../../terrain/drawing';

export const NEON_PINK = glow(0xff6fb0);
export const NEON_BLUE = glow(0x6ff0f0);

const LETTERS: Record<string, string> = {
  A: '.x. x.x xxx x.x x.x',
  C: '.xx x.. x.. x.. .xx',
  E: 'xxx x.. xx. x.. xxx',
  H: 'x.x x.x xxx x.x x.x',
  I: 'xxx .x. .x. .x. xxx',
  L: 'x.. x.. x.. x.. xxx',
  M: 'x...x xx.xx x.x.x x...x x...x',
  N: 'x..x xx.x x.xx x..x x..x',
  O: '.xx. x..x x..x x..x .xx.',
  R: 'xx. x.x xx. x.x x.x',
  T: 'xxx .x. .x. .x. .x.',
  X: 'x.x x.x .x. x.x x.x',
  Y: 'x.x x.x .x. .x. .x.',
};

/** Writes `word` centred on column `middle`. */
export function letter(sign: Pixels, middle: number, y: number, word: string, ink: Colour): void {
  const glyphs = [...word].map((character) => rowsOf(LETTERS[character]!));
  const rows = glyphs[0]!.map((_, row) => glyphs.map((glyph) => glyph[row]).join('.'));
  sign.stamp(middle - (rows[0]!.length >> 1), y, rows, { x: ink });
}
