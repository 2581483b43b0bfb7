// One box of paints for every motif, so that they look like a set.
import { outlined } from '../figures/ink';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { sprite } from '../places/terrain/drawing';

/** A capital is the darker tone of its letter. `*`, `+` and `~` give their own light. */
export const PAINTS = {
  k: 0x34304a,
  d: 0x5f6684,
  s: 0x9aa3c0,
  e: 0xd5dbe8,
  w: 0xffffff,
  r: 0xe8434f,
  R: 0xa82a45,
  p: 0xffb8cf,
  P: 0xff6f9f,
  o: 0xf58a2c,
  O: 0xc2621f,
  y: 0xffd23f,
  Y: 0xdc9a1e,
  l: 0xa6e07a,
  g: 0x52b04c,
  G: 0x2c7a48,
  c: 0x9fe0fb,
  b: 0x3f9be8,
  B: 0x2a5cb0,
  v: 0xb583ff,
  V: 0x7449b8,
  f: 0xffe6c2,
  t: 0xe6b36e,
  n: 0xb0733c,
  N: 0x6f4228,
  '*': glow(0xfff1a0),
  '+': glow(0xffa53a),
  '~': glow(0xbfeaff),
} as const;

/** Gives a drawing its dark line, which makes it a pixel larger on every side. */
export const inked = (drawing: Pixels): Pixels =>
  outlined(new Pixels(drawing.width + 2, drawing.height + 2).draw(1, 1, drawing));

/** Digits are fine lines, such as steam and spokes, which an outline would turn to blots. */
const FINE = { 1: PAINTS.k, 2: PAINTS.s, 3: PAINTS.b, 4: PAINTS.r };

export const painted = (rows: string): Pixels =>
  inked(sprite(rows, PAINTS)).draw(1, 1, sprite(rows, FINE));
