import { outlined } from '../figures/ink';
import { CLEAR, glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const CAMERA = rowsOf(`
  ..........wwww..
  ..........wyyw..
  .rr...sss..ss...
  ssssssssssssssss
  kkkkksssssskkkLk
  kkkksskkkksskkkk
  kkkkskcwcckskkkk
  kkkkskccbbkskkkk
  kkkksskkkksskkkk
  kkkkksssssskkkkk
  ssssssssssssssss`);

export const TRIPOD: PropArt = {
  name: 'tripod',
  frameMs: 350,
  paint: () =>
    paintFrames(2, 20, 32, (frame, step) => {
      for (const footX of [2, 9, 17]) frame.line(footX < 10 ? 9 : 10, 13, footX, 30, 0xc98a45);
      frame.rect(8, 12, 4, 2, 0x6d7490).stamp(2, 1, CAMERA, {
        k: 0x3c3a52,
        s: 0xd5dbe8,
        w: 0xffffff,
        y: glow(0xfff1a0),
        r: 0xe8434f,
        c: 0x6fc8f4,
        b: 0x2f6fc0,
        L: step ? 0x70303c : glow(0xff3b3b),
      });
    }).map(outlined),
};

const DIGITS = [
  'kkkk. ...kk ...kk .kkk. ...kk ...kk kkkk.',
  'kkkk. ...kk ...kk .kkk. kk... kk... kkkkk',
  '..kk. .kkk. ..kk. ..kk. ..kk. ..kk. .kkkk',
];

export const COUNTDOWN = DIGITS.map((digit, index) =>
  stillProp(`countdown ${index}`, () =>
    outlined(
      new Pixels(15, 15).oval(7, 7, 6, 6, glow(0xffffff)).stamp(5, 4, rowsOf(digit), { k: INK }),
    ),
  ),
);

/** The white border of an instant print, through which the sitters show. */
export function snapshotFrame(width: number): PropArt {
  return stillProp(`snapshot ${width}`, () => {
    const height = 64;
    const print = new Pixels(width, height).rect(1, 1, width - 2, height - 2, glow(0xfffdf5));
    print.rect(5, 5, width - 10, height - 12, CLEAR);
    return outlined(print).rect(width / 2 - 7, 0, 14, 4, glow(0xffd98a));
  });
}
