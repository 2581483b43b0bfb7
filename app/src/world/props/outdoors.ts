// A camp small enough for a memory's scene.
import { outlined } from '../figures/ink';
import { Pixels } from '../pixels/Pixels';
import { flipbook, paintFrames, rowsOf } from '../places/terrain/drawing';
import { HEAT, HEARTH_PAINTS } from './fires';
import { stillProp, type PropArt } from './propArt';

const FLAMES = `
  ......r......|....r........|........r....
  ......rr.....|.......r.....|.....r.......
  ..r..rrr.....|......rr..r..|.....rr......
  .....rorr....|.....rrrr....|....rrrr..r..
  ....rroor.r..|..r.rroor....|....rorrr....
  ...rrooorrr..|..rrrooorr...|...rrooorr...
  ...rooyoorr..|..rrooyoorr..|..rrooyoorr..
  ..rroyyyoorr.|.rrooyyyoor..|..rooyyyoorr.
  ..rooywyyoor.|.rooyywyyorr.|.rroyywyyoor.
  ..royywwyyor.|.royywwwyyor.|.rooywwwyyor.
  ...oywwwwyo..|..oyywwwyyo..|..ooywwwyoo..`;
const HEARTH = rowsOf(`
  ...BBbb.......bbBB...
  ..sBbbbbbb.bbbbbbBs..
  .sSs.ddbbbbbbbdd.sSs.
  .sssSSsddsSSsddSSsss.
  ....sss..ssss..ss....`);

export const CAMPFIRE: PropArt = {
  name: 'campfire',
  frameMs: 140,
  paint: () => {
    const flames = flipbook(FLAMES, HEAT);
    const hearth = outlined(new Pixels(21, 7).stamp(0, 1, HEARTH, HEARTH_PAINTS));
    return paintFrames(flames.length, 21, 16, (frame, step) => {
      frame.draw(0, 9, hearth).draw(4, 1, flames[step]!);
    });
  },
};

export const TENT = stillProp('tent', () => {
  const [width, height, peak] = [45, 28, 22];
  const tent = new Pixels(width, height);
  for (let y = 3; y < height - 1; y++) {
    const reach = Math.round((y - 3) * 0.9);
    tent.rect(peak - reach, y, reach + 1, 1, 0x4fb8a0).rect(peak + 1, y, reach, 1, 0x2f8a80);
    const door = Math.round((y - 11) * 0.4);
    if (door < 0) continue;
    tent.rect(peak - door - 1, y, door * 2 + 3, 1, 0x2a6c70);
    tent.rect(peak - door, y, door * 2 + 1, 1, 0x22384a);
  }
  return outlined(tent.rect(peak, 1, 1, 2, 0xc98a45));
});
