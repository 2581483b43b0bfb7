// The steam train that crosses the viaduct.
import { glow } from '../../pixels/colour';
import type { Mover } from '../place';
import { paintFrames, rowsOf, stand } from '../terrain/drawing';

interface Stock {
  engine: string;
  carriage: string;
  /** The radius of its largest puff of steam. */
  puff: number;
}

export const EXPRESS: Stock = {
  engine: `
    ..............kkkk..
    kkkkkkkk.......kk...
    .kvvvvk...yy...kk...
    .kvggvk..kyyk..kk...
    .kvggvkkkkkkkkkkkkk.
    .kvvvvkvvyvvvyvvkkkg
    .kvvvvkvvyvvvyvvkkkg
    .kvyyvkvvyvvvyvvkkk.
    krrrrrrrrrrrrrrrrrrr
    ..krrk.krrk.krrk.kk.
    ..kwwwwwwwwwwwwk.kkk
    ...kk...kk...kk.....`,
  carriage: `
    ..kkkkkkkkkkkkk....
    kkkkkkkkkkkkkkkkk..
    .kwwwwwwwwwwwwwk...
    .kwgggwgggwgggwk...
    .kwgggwgggwgggwk...
    .krrrrrrrrrrrrrk...
    .krrrrrrrrrrrrrk...
    .kkkkkkkkkkkkkkkkkk
    ..kwk.......kwk....
    ...k.........k.....`,
  puff: 3,
};

export const FAR_EXPRESS: Stock = {
  engine: `
    kkkk....k.
    vggv.y..k.
    vggvvvvvkk
    vvvvvvvvky
    rrrrrrrrrr
    .kk.kk.kk.`,
  carriage: `
    kkkkkkkkk.
    wggwggwgw.
    rrrrrrrrr.
    rrrrrrrrrk
    .kk...kk..`,
  puff: 1,
};

export function train({ engine, carriage, puff }: Stock, x: number, deck: number): Mover {
  const [length, funnel] = [rowsOf(carriage)[0]!.length, rowsOf(engine)];
  const [width, height] = [length * 2 + funnel[0]!.length, funnel.length + puff * 3 + 2];
  return {
    x,
    y: deck - height,
    drift: 6,
    frameMs: 400,
    alive: true,
    frames: (night) =>
      paintFrames(2, width, height, (frame, step) => {
        const g = night ? glow(0xffe08a) : 0x486ca0;
        const palette = { k: 0x282844, w: 0xfff8ec, r: 0xe03438, v: 0x28985c, y: 0xffcc38, g };
        for (const left of [0, length]) stand(frame, left, height - 1, carriage, palette);
        stand(frame, length * 2, height - 1, engine, palette);
        for (const [lift, colour] of [
          [0, 0x505888],
          [1, palette.w],
        ] as const)
          for (let age = 4; age >= 0; age--) {
            const size = Math.min(puff, 1 + (age >> 1)) - lift;
            const left = width - puff - 1 - age * (puff + 1) - (age ? step : 0) + lift;
            const top = puff * 3 - Math.min(puff * 2 - 1, age * 2) + (age % 2 ? step : 0) - lift;
            frame.oval(left, top, size + 1, Math.max(size, puff >> 1), colour);
          }
      }),
  };
}
