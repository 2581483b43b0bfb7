// A fire for a whole party to sit around, and the light that it gives.
import { outlined } from '../figures/ink';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { flipbook, paintFrames, rowsOf } from '../places/terrain/drawing';
import { stillProp, type PropArt } from './propArt';

export const HEAT = { r: glow(0xe8502e), o: glow(0xff9433), y: glow(0xffd84d), w: glow(0xfff7cf) };
export const HEARTH_PAINTS = { B: 0xe0b070, b: 0x8a5a3a, d: 0x5a3528, s: 0x7d8298, S: 0xb9bfd0 };

const FLAMES = `
  ........r........|......r..........|...........r.....
  ........rr.......|.........r.......|.......r.........
  .......rrr.......|........rr.......|.......rr........
  ...r...rorr......|........rrr...r..|......rrr........
  .......roor......|.......rror......|..r...rorr.......
  ......rroor..r...|...r..rroor......|......roorr......
  ......rooorr.....|...r..rooor......|.....rrooor...r..
  ..r..rrooyor..r..|...rr.rooyrr.....|.....rooyorr.rr..
  ..rr.rooyyorrrr..|..rrrrooyyor..r..|...r.royyoor.rr..
  ..rrrrooyyoorrr..|..rorrooyyorr.r..|..rrrroyyyorrorr.
  .rrorooyyyyooorr.|.rroroyyyyoorrrr.|..roroyyyyyoooor.
  .rooooyyywyyooor.|.roooyyywyyoorrr.|.rrooyyywyyyooor.
  .rooyyyywwyyyoor.|.rooyyywwyyyooor.|.rooyyyywwyyyoor.
  rrooyyywwwwyyoorr|rrooyywwwwyyyoorr|rrooyyywwwwyyoorr
  rooyyywwwwwyyyoor|rooyyywwwwwyyyoor|rooyyywwwwwwyyoor
  rooyywwwwwwwyyoor|rooyywwwwwwwyyoor|rooyywwwwwwwyyoor
  .royywwwwwwwyyor.|.royywwwwwwwyyor.|.royywwwwwwwyyor.
  ..ooyywwwwwyyoo..|..ooyywwwwwyyoo..|..ooyywwwwwyyoo..`;
const LOW_FLAMES = `
  ........r........|.................|.......r.........
  ........rr.......|.........r.......|.......rr........
  ....r..ror.......|........rrr..r...|......rror.......
  ....rr.roor..r...|...r...roor.rr...|....r.rooor.r....
  ...rorrooorrrr...|...rr.rooorror...|...rrrroyorrrr...
  ..rooooyyooooor..|..rorrooyyoooor..|..rooooyyyoooor..
  .rrooyyyyyyyoorr.|.rroooyyyyyyoorr.|.rrooyyyyyyooorr.
  ..rrooyyyyyoorr..|..rrooyyyyyoorr..|..rrooyyyyyoorr..`;
const STONES = rowsOf(`
  ...LL.................LL...
  ..LsssBbb.........bbBsssL..
  .LL.BBbbbbbb...bbbbbbBB.LL.
  .sssBBddbbbbbobbbbbddBBsss.
  .kssLLL.ddoddrddodd.LLLssk.
  ..kksssLLLL.LLL.LLLLssskk..
  ....kkkssssksssksssskkk....
  ........kkk.kkk.kkk........`);
const BOWL = rowsOf(`
  ...........................
  ...LLLLLLLLLLLLLLLLLLLLL...
  ....sssssssssssssssssss....
  .....kkokkkokkkokkkokk.....
  .......kkkkkkkkkkkkk.......
  ........s....k....s........
  .......s.....k.....s.......
  ......ss...........ss......`);

function fireOn(name: string, hearth: readonly string[], drawing: string): PropArt {
  const paint = (): Pixels[] => {
    const flames = flipbook(drawing, HEAT);
    const paints = { ...HEAT, ...HEARTH_PAINTS, L: 0xffc888, s: 0x94747c, k: 0x504058 };
    const base = outlined(new Pixels(27, 10).stamp(0, 1, hearth, paints));
    return paintFrames(flames.length, 27, 26, (frame, step) => {
      frame.draw(5, 19 - flames[step]!.height, flames[step]!).draw(0, 16, base);
    });
  };
  return { name, frameMs: 140, paint, warmsFigures: true };
}

export interface Fire {
  blazing: PropArt;
  low: PropArt;
}

const stagesOf = (name: string, hearth: readonly string[]): Fire => ({
  blazing: fireOn(name, hearth, FLAMES),
  low: fireOn(`low ${name}`, hearth, LOW_FLAMES),
});

export const BONFIRE = stagesOf('bonfire', STONES);
/** For paving and boards. */
export const FIRE_BOWL = stagesOf('fire bowl', BOWL);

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

const SPARK_PATHS = [7, 3, 10, 5, 12, 8];
const SPARK_STEPS = 8;

/** Sparks that climb from the flames, and cool as they go. */
export const EMBERS: PropArt = {
  name: 'embers',
  frameMs: 150,
  paint: () =>
    paintFrames(SPARK_STEPS, 17, 26, (frame, step) => {
      SPARK_PATHS.forEach((x, index) => {
        const age = (step + index * 3) % SPARK_STEPS;
        const heat = [HEAT.w, HEAT.y, HEAT.o, HEAT.r][age >> 1]!;
        frame.rect(x + [0, 1, 2, 1][(age + index) % 4]!, 23 - age * 3, 1, age < 4 ? 2 : 1, heat);
      });
    }),
};

/** Thin ovals that add up towards the fire: in the air, then on the ground. */
export const FIRE_GLOW = [
  { across: 34, down: 22, centre: -14, colour: 0xff8038, opacity: 0.12 },
  { across: 20, down: 16, centre: -12, colour: 0xffa048, opacity: 0.14 },
  { across: 58, down: 12, centre: -2, colour: 0xff8838, opacity: 0.18 },
  { across: 42, down: 9, centre: -2, colour: 0xffa048, opacity: 0.24 },
  { across: 26, down: 6, centre: -1, colour: 0xffc868, opacity: 0.36 },
].map(({ across, down, centre, colour, opacity }) => {
  const paint = (): Pixels =>
    new Pixels(2 * across + 1, 2 * down + 1).oval(across, down, across, down, glow(colour));
  const art: PropArt = { ...stillProp(`fire glow ${across}`, paint), opacity };
  return { art, foot: centre + down, isAir: centre < -2 };
});
