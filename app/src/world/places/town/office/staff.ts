// Who works here. They never leave their screens, unlike the user's people.
import type { Season } from '@core/seasons';
import { mix, ramp, type Colour } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import { outlined } from '../../terrain/carving';
import { sprite } from '../../terrain/drawing';
import type { Tile } from '../../Tile';
import { OFFICE } from './paints';

/** `f` is skin, `a` hair and `j` the season's top. Capitals and `z` are their other tones. */
const WITH_A_BUN = `
  ..aAA............
  .zaaAa.aaAAA.....
  .zzaayaaaaaAAa...
  ..zzyaaaaaaaaAa..
  ....zaaaaaaaaaaa.
  ....zaaaaaffafff.
  ....zaaaaffkffkf.
  ....zaFfaffkffkf.
  ....zzFFffpfffff.
  .....zzFffffRff..
  ......zzFFffff...`;

const IN_HEADPHONES = `
  .................
  .......aWWAAa....
  .....aaaWWaAAAa..
  ....zaaaWWaaaaaa.
  ....zaaaWWaaaaa..
  ....zaaRrrffffff.
  ....zaRrrrfkffkf.
  ....zaRrrrfkffkf.
  ....zzaRRfffffff.
  .....zzFFfffWWf..
  .......FFFffff...`;

const TYPING = `
  .......WWFFW.........
  ......JjjWWj.........
  .....JJjjjjjj........
  .....JJjjjjjjj.......
  .....JJjJjjjjjjjjWff.
  .....JJjjJJJJJJJJWFff
  .....JJjjjjj.........
  .....JJJjjjj.........
  .....JJJJJJJ.........
  .....uuuuuuvvvvv.....
  .....Uuuuuuuuuuuv....
  ......UUUUUUUUuuv....
  ..............Uuv....
  ..............Uuv....
  ..............Uuv....
  ..............WWW....
  ..............DDDDD..`;

const CHAIR_FROM_THE_SIDE = `
  .ro..........
  Rrro.........
  Rrro.........
  Rrro.........
  Rrro.........
  Rrro.........
  RRrr.........
  .RRr.........
  .m...........
  .m...........
  .m.rrrrrrroo.
  .mmRRRRRRRRR.
  .......s.....
  .......s.....
  ...mmmmsssss.
  ...k...k...k.`;

const TOPS: Record<Season, readonly Colour[]> = {
  spring: [0xffb0c8, 0xf4f4e8],
  summer: [0xffe070, 0xa8e0f8],
  autumn: [0xf4b840, 0xf4e4c8],
  winter: [0xf4ecdc, 0x78c878],
};

const STAFF = [
  { head: WITH_A_BUN, skin: 0xf8cca4, hair: 0xb86038, facesLeft: false },
  { head: IN_HEADPHONES, skin: 0xd8a070, hair: 0x6c4850, facesLeft: true },
] as const;

/** On a swivel chair, 23 wide, with hands at the height of a desk. */
export function colleague(tile: Tile, who: 0 | 1, x: number, foot: number): void {
  const { head, skin, hair, facesLeft } = STAFF[who];
  const [top, locks] = [ramp(TOPS[tile.season][who]!), ramp(hair)];
  const palette = {
    ...OFFICE,
    f: skin,
    F: mix(skin, 0x903848, 0.25),
    a: hair,
    A: locks.light,
    z: locks.deep,
    j: top.base,
    J: top.shade,
  };
  const seated = new Pixels(21, 29)
    .draw(0, 13, sprite(CHAIR_FROM_THE_SIDE, OFFICE))
    .draw(0, 0, sprite(head, palette))
    .draw(0, 11, sprite(TYPING, palette));
  const figure = outlined(seated, OFFICE.k, 0.8);
  tile.draw(x, foot - 29, facesLeft ? figure.mirrored() : figure);
}
