// What makes any spot festive without hiding it.
import { between, seededRandom } from '@core/random';
import { outlined } from '../figures/ink';
import { glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { FESTIVE, INK, type PropArt } from './propArt';

const FLUTTER = ['aa aa', 'aa. .aa', 'a a a', '.aa aa.'].map(rowsOf);
const STREAMER = rowsOf('.aa aa. a.. aa. .aa ..a .aa aa.');

/** Paper that falls and turns over. */
export const TICKER_TAPE: PropArt = {
  name: 'ticker tape',
  frameMs: 200,
  paint: () =>
    paintFrames(4, 104, 32, (frame, step) => {
      const random = seededRandom(11);
      for (let piece = 0; piece < 12; piece++) {
        const [x, y] = [Math.round(piece * 8.6) + between(random, 0, 4), between(random, 0, 11)];
        const colours = { a: glow(FESTIVE[piece % FESTIVE.length]!) };
        for (const fall of [0, 1]) {
          const drawing = piece % 4 === 1 && fall === 0 ? STREAMER : FLUTTER[(step + piece) % 4]!;
          frame.stamp(x + 3 * fall, ((y + step * 3) % 12) + fall * 15, drawing, colours);
        }
      }
    }),
};

const BALLOON = rowsOf(`
  ..aaaaa..
  .aaaawwa.
  aaaaaawaa
  daaaaaaaa
  daaaaaaaa
  daaaaaaaa
  .daaaaaa.
  .ddaaaad.
  ..ddddd..
  ....d....
  ...ddd...`);
const GIFT = rowsOf('.yy.yy. pppyppp yyyyyyy pppyppp pppyppp pppyppp');
const BUNCH = [
  [5, 1],
  [1, 9],
  [10, 10],
] as const;

/** Three balloons tied to a present, high enough to clear every head. */
export function tetheredBalloons(firstColour: number): PropArt {
  const [width, height] = [21, 52];
  const paint = (): Pixels[] =>
    paintFrames(2, width, height, (frame, step) => {
      const balloons = new Pixels(width, height).stamp(7, height - 7, GIFT, {
        y: FESTIVE[1]!,
        p: FESTIVE[0]!,
      });
      BUNCH.forEach(([x, y], index) => {
        const [colour, top] = [FESTIVE[(firstColour + index) % 5]!, y + ((step + index) % 2)];
        frame.line(x + 4, top + BALLOON.length, 10, 32, 0xfffaf0);
        balloons.stamp(x, top, BALLOON, { a: colour, d: mix(colour, INK, 0.25), w: 0xfffaf0 });
      });
      frame.rect(10, 32, 1, height - 36, 0xfffaf0).draw(0, 0, outlined(balloons));
    });
  return { name: `tethered balloons ${firstColour}`, frameMs: 600, paint };
}

const DRUM = rowsOf(`
  .wwwwwww.
  wwwwwwwww
  kwwwwwwwk
  kkkkkkkkk
  wdaawaalw
  dwawawawl
  ddwaaawal
  ddaaaaaal
  .yyyyyyy.
  .daaaaal.
  ..daaal..
  ..daaal..
  .kkkkkkk.`);

/** A tall drum and a short one, which bounce in turn. */
export const DRUMS: PropArt = {
  name: 'drums',
  frameMs: 250,
  paint: () =>
    paintFrames(2, 21, 16, (frame, step) => {
      [0xe8504f, 0x38b4b0].forEach((a, drum) => {
        const rows = drum ? DRUM.filter((_, row) => row !== 7 && row !== 11) : DRUM;
        const [d, l] = [mix(a, INK, 0.3), mix(a, 0xfff3c4, 0.35)];
        const colours = { a, d, l, w: 0xf8e4b8, k: 0x6c4838, y: FESTIVE[1]! };
        frame.stamp(1 + drum * 10, 15 - rows.length - ((drum + step) % 2), rows, colours);
      });
    }).map(outlined),
};

const SPARKS = ['..y.. ..y.. yywyy ..y.. ..y..', '..... ..y.. .ywy. ..y.. .....'].map(rowsOf);

export const TWINKLE: PropArt = {
  name: 'twinkle',
  frameMs: 220,
  paint: () =>
    SPARKS.map((rows) =>
      outlined(new Pixels(7, 7).stamp(1, 1, rows, { y: glow(0xffe066), w: glow(0xffffff) })),
    ),
};
