import { outlined } from '../figures/ink';
import { glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { flipbook, paintFrames, rowsOf, sprite } from '../places/terrain/drawing';
import { FESTIVE, INK, stillProp, type PropArt } from './propArt';

export const BALL = stillProp('ball', () =>
  outlined(
    sprite('........ ..rrrr.. .rwrrrr. .rrwrrr. .rrwrrd. .rwrrdd. ..rddd.. ........', {
      r: glow(0xd8f03c),
      w: glow(0xffffff),
      d: glow(0x8fb02a),
    }),
  ),
);

const WINGS = `
  ...........|...........
  .aa.....aa.|...........
  .awaa.aawa.|..aaa.aaa..
  .aaaakaaaa.|..awakawa..
  ...aakaa...|...aakaa...
  ..bbbkbbb..|...bbkbb...
  ..bb...bb..|...bb.bb...
  ...........|...........`;

export const BUTTERFLIES: PropArt[] = [0xffa53a, 0x5cc8ff, 0xff7fc0].map((colour, index) => ({
  name: `butterfly ${index}`,
  frameMs: 150 + index * 20,
  paint: () =>
    flipbook(WINGS, {
      a: glow(colour),
      b: glow(mix(colour, 0xffffff, 0.45)),
      w: glow(0xffffff),
      k: INK,
    }).map(outlined),
}));

const FLOWER = rowsOf('.ppp. ppypp .ppp. ..g.. g.g.. .gg.g ..gg. ..g.. ..g..');

function flowersIn(bed: Pixels): Pixels {
  [3, 1, 4].forEach((top, index) => {
    const petals = [0xffffff, FESTIVE[0]!, FESTIVE[4]!][index]!;
    bed.stamp(1 + index * 6, top, FLOWER, { p: petals, y: 0xffd23f, g: 0x4fae4a });
  });
  return bed;
}

export const FLOWERS = stillProp('flowers', () => outlined(flowersIn(new Pixels(19, 11))));

/** For ground on which nothing grows. */
export const PLANTER = stillProp('planter', () =>
  outlined(flowersIn(new Pixels(19, 17)).rect(3, 10, 13, 6, 0xc8663c).rect(2, 10, 15, 2, 0xe88a58)),
);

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
const TALL_FLAMES = `
  .......r.......|.....r.........|..........r....
  .......rr......|........r......|......r........
  ..r...rrr......|.......rr...r..|......rr.......
  ......rorr..r..|......rrrr.....|..r..rrrr......
  .....rroor.....|..r..rroor.....|.....roorr..r..
  ..r..rooorr.r..|..rr.rooorr....|....rrooor.rr..
  ..rrrrooyorrr..|..rrrooyoor.r..|..r.rooyoorrr..
  .rrorooyyoorrr.|.rroooyyoorrr..|..rrrooyyooorr.
  .rooooyyyyoorr.|.roooyyyyooorr.|.rroooyyyyooor.
  rrooyyywyyooorr|rrooyywyyyooorr|rroooyyywyyoorr
  rooyyywwwyyyoor|rooyyywwyyyyoor|rooyyyywwyyyoor
  rooyywwwwwyyoor|rooyywwwwwyyoor|rooyywwwwwyyoor
  .royywwwwwyyor.|.royywwwwwyyor.|.royywwwwwyyor.
  ..ooywwwwwyoo..|..ooywwwwwyoo..|..ooywwwwwyoo..`;
const HEARTH = rowsOf(`
  ...BBbb.......bbBB...
  ..sBbbbbbb.bbbbbbBs..
  .sSs.ddbbbbbbbdd.sSs.
  .sssSSsddsSSsddSSsss.
  ....sss..ssss..ss....`);

const BOWL = rowsOf(`
  ..SSSSSSSSSSSSSSSSS..
  ...sssssssssssssss...
  .....sssssssssss.....
  ......s.......s......
  .....s.........s.....`);

function fireOn(name: string, hearth: readonly string[], blaze: string): PropArt {
  const paint = (): Pixels[] => {
    const heat = { r: glow(0xe8502e), o: glow(0xff9433), y: glow(0xffd84d), w: glow(0xfff7cf) };
    const flames = flipbook(blaze, heat);
    const { width, height } = flames[0]!;
    const wood = { B: 0xe0b070, b: 0x8a5a3a, d: 0x5a3528, s: 0x7d8298, S: 0xb9bfd0 };
    return paintFrames(flames.length, 21, height + 5, (frame, step) => {
      frame.draw(0, height - 2, outlined(new Pixels(21, 7).stamp(0, 1, hearth, wood)));
      frame.draw((21 - width) / 2, hearth === BOWL ? 0 : 1, flames[step]!);
    });
  };
  return { name, frameMs: 140, paint };
}

export const CAMPFIRE = fireOn('campfire', HEARTH, FLAMES);
/** For a whole party to sit around. */
export const BONFIRE = fireOn('bonfire', HEARTH, TALL_FLAMES);
/** For paving and boards. */
export const FIRE_BOWL = fireOn('fire bowl', BOWL, TALL_FLAMES);

/** For camping indoors. */
export const LANTERN = stillProp('camp lantern', () =>
  outlined(
    new Pixels(11, 17)
      .rect(4, 1, 3, 1, 0x7d8298)
      .rect(2, 3, 7, 13, 0xdc3c4c)
      .rect(2, 5, 7, 8, glow(0xffd84d))
      .rect(4, 7, 3, 5, glow(0xfff7cf))
      .dot(3, 2, 0x7d8298)
      .dot(7, 2, 0x7d8298),
  ),
);

/** Held at its lower left end, with the marshmallow over the flames. */
export const TOASTING_STICK: PropArt = {
  name: 'toasting stick',
  frameMs: 700,
  paint: () =>
    paintFrames(2, 18, 15, (frame, step) => {
      frame.line(1, 13, 12, 4 + step, 0xc98a45).rect(11, 1 + step, 5, 4, glow(0xfffaf0));
      frame.rect(12, 4 + step, 4, 1, glow(0xe0a050));
    }).map(outlined),
};

/** Its rim is broken into strokes, so that the ground shows through. */
export const FIRELIGHT = stillProp('firelight', () => {
  const pool = new Pixels(57, 13).oval(28, 6, 21, 5, glow(0xf0b470));
  for (let y = 0; y < pool.height; y += 2) {
    const reach = Math.round(28 * Math.sqrt(1 - ((y - 6) / 6.6) ** 2));
    pool.rect(28 - reach, y, reach * 2 + 1, 1, glow(0xf0b470));
  }
  return pool.oval(28, 6, 15, 3, glow(0xffd488));
});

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
