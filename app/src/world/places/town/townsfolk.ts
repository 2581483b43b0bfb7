// The people who live in the middle distance, a third of a walker's height.
import { ramp, type Colour } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Palette } from '../../pixels/Pixels';
import { sprite } from '../terrain/drawing';
import { under } from '../terrain/lights';
import { isWinter } from '../terrain/seasonal';
import type { Tile } from '../Tile';

const POSES = {
  standing: '.hhh. .hss. .hss. .ccc. Ccccc Ccccc sCccs .Ccc. .t.t. .t.t. .k.kk',
  strolling: '.hhh. .hss. ..ss. .ccc. .Cccc CCccs sCcc. .ttt. .t.t. t...t k...k',
  skirted: '.hhh. hhss. hhss. hccc. .Cccc .Cccs .Ccc. CCccc .s.s. .s.s. .k.kk',
  child: '.hhh. .hss. ..ss. .cccs sCcc. .Ccc. .t.t. .k.k.',
  seated: '.hhh... .hss... .hss... .ccc... .Cccss. .Ccc... .ttttt. .....t. .....kk',
  reading: '.hhh.... .hss.... .hss..w. .ccc.ww. .Cccsw.. .Ccctt.. .tttttkk',
  graduate: 'kkkkk .kkky .hssy .hss. .kyk. kkykk kkykk skkkw kkkkk kkkkk .t.t.',
} as const;

const LOOKS: readonly (readonly [hair: Colour, skin: Colour, coat: Colour])[] = [
  [0x3a2838, 0xf0b890, 0xe4503c],
  [0xe8b048, 0xffd0b0, 0x3f84d8],
  [0x2c2438, 0xa86c48, 0xffc83c],
  [0xa84c30, 0xffd0b0, 0xfff4e0],
  [0x2c2438, 0xc88c60, 0x9c64c8],
];

function coloursOf(look: number): Palette {
  const [h, s, c] = LOOKS[look % LOOKS.length]!;
  return { h, s, c, C: ramp(c).shade, t: 0x3c4470, k: 0x282840, w: 0xfffaf0, y: 0xffc83c };
}

/** One who faces right, or left with `facing` -1. All wear scarves in winter. */
export function resident(
  tile: Tile,
  x: number,
  foot: number,
  pose: keyof typeof POSES,
  look: number,
  facing: 1 | -1 = 1,
): void {
  const figure = sprite(POSES[pose], coloursOf(look));
  if (isWinter(tile)) figure.rect(0, 3, 4, 1, look % LOOKS.length ? 0xe4503c : 0xfffaf0);
  const turned = facing < 0 ? figure.mirrored() : figure;
  tile.draw(x, foot - figure.height + 1, under(starlit, tile.night, turned));
}
