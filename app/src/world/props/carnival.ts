// What makes any spot festive without hiding it.
import { between, seededRandom } from '@core/random';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { FESTIVE, stillProp, type PropArt } from './propArt';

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

const gloomOf = (opacity: number): PropArt => ({
  ...stillProp(`gloom ${opacity}`, () => new Pixels(1, 400).rect(0, 0, 1, 400, glow(0x1c1850))),
  opacity,
});

/** Darkens the land, so that whatever is lit in front of it stands out. Lit signs need more. */
export const GLOOM = { open: gloomOf(0.25), built: gloomOf(0.52) };
