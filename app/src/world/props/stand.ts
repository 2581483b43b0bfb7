// Low bleachers: a seat for each of the party, and behind them a row of fans who do the wave.
import { outlined } from '../figures/ink';
import { mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const [FRAMES, FRAME_MS] = [12, 130];
export const PASS_MS = FRAMES * FRAME_MS;
const CREST = { msPerPixel: 12, halfWidthMs: 450 };

/** When the crest is `x` from the middle of the stand, counting from the start of a pass. */
export const crestAt = (x: number): number => PASS_MS / 2 + x * CREST.msPerPixel;

const CLOTH = { white: 0xfffaf0, gold: 0xffd23f, blue: 0x3f7cd8, navy: 0x2f549c };
const WOOD = { light: 0xf4d8a0, shade: 0xa87c5c };
const TIERS = { light: 0xd0e4fc, base: 0xa8c4ec, shade: 0x84a0d8 };
const IRON = 0x6878ac;
const SEAT = { light: 0xff8f80, base: 0xe8504f, shade: 0xb03850 };

/** The rows between the foot of the bleachers and the party's feet, and the fans' waists. */
export const BLEACHER_ROWS = { deck: 5, rail: 38 };

function paintSeat(width: number): Pixels {
  const seat = new Pixels(width + 2, 19);
  seat.rect(3, 1, width - 4, 1, SEAT.light).rect(2, 2, width - 2, 10, SEAT.base);
  seat.rect(width - 1, 2, 1, 8, SEAT.light).rect(2, 10, width - 2, 2, SEAT.shade);
  seat.rect(1, 12, width, 2, SEAT.light).rect(1, 14, width, 1, SEAT.shade);
  for (const x of [3, width - 2]) seat.rect(x, 15, 1, 3, IRON);
  return outlined(seat);
}

/** Its `seats` count from its middle, and are `spacing` apart. */
export function bleachers(width: number, seats: readonly number[], spacing: number): PropArt {
  return stillProp(`bleachers ${width} ${seats.join()}`, () => {
    const stand = new Pixels(width, BLEACHER_ROWS.rail + 1);
    const [rail, deck] = [stand.height - BLEACHER_ROWS.rail, stand.height - BLEACHER_ROWS.deck];
    stand.rect(6, rail, width - 12, deck - rail, TIERS.shade);
    [8, 14, 20, 26].forEach((down, tier) => {
      const [x, y] = [5 - tier, rail + down];
      stand.rect(x, y, width - 2 * x, 4, TIERS.base).rect(x, y, width - 2 * x, 2, TIERS.light);
    });
    stand.rect(4, rail, width - 8, 1, CLOTH.white).rect(4, rail + 1, width - 8, 5, CLOTH.blue);
    for (let x = 6 + (((width - 10) % 7) >> 1); x < width - 9; x += 7)
      stand.stamp(x, rail + 1, ['fffff', '.fff.', '..f..'], { f: CLOTH.white });
    stand.rect(1, deck - 3, width - 2, 4, WOOD.light).rect(1, deck + 1, width - 2, 2, WOOD.shade);
    for (let post = 0; post < 4; post++)
      stand.rect(3 + Math.round((post * (width - 9)) / 3), deck + 3, 3, 1, IRON);
    const seat = paintSeat(spacing - 2);
    for (const x of seats) stand.draw((width >> 1) + x - (seat.width >> 1), deck - 20, seat);
    return outlined(stand);
  });
}

/** h hair, s skin, c and w the team's colours, e eyes, m mouth. */
const HEADS = [
  '......... ..hhhhh.. .hhhhhhh. .hhssssh. .ssesses. .sssssss. ..ssmms..',
  '......... ..hhhhh.. .hhhhhhh. hhhhssshh hhsessesh hhssssssh hhssmmshh',
  '....w.... ..ccccc.. .ccccccc. .wwwwwww. .hsesses. .sssssss. ..ssmms..',
  '..hhhhh.. .hhhhhhh. hhhhhhhhh hhhsssshh hhsessesh .hssssss. ..ssmms..',
  '......... ..ccccc.. .cccwccc. .cccccccc .hsesses. .sssssss. ..ssmms..',
].map(rowsOf);
const BODY = rowsOf(
  '.cwwwwwc. .ccwcccc. .ccwcccc. .ccccccc. .ccccccc. .ccccccc. .nnnnnnn. .nnn.nnn. .nnn.nnn. .nnn.nnn. .nnn.nnn.',
);
const SKINS = [0xf8cca8, 0x9c6444, 0xdca070];
const HAIRS = [0x6c4838, 0xe8b850, 0x443850, 0xc86038];
const SHIRTS = [SEAT.base, CLOTH.gold, 0x58c090];
const FAR_LINE = 0x484070;
const FAN_SPACING = 16;
const CROWD_HEIGHT = 23;

/** `rise` runs from 0, seated, to 1, with both arms in the air. */
function paintFan(crowd: Pixels, x: number, seat: number, rise: number): void {
  const [s, c] = [SKINS[(seat * 2) % 3]!, SHIRTS[(seat + (seat >> 2)) % 3]!];
  const colours = { s, c, h: HAIRS[(seat * 3) % 4]!, w: CLOTH.white, e: INK, n: CLOTH.navy };
  const top = CROWD_HEIGHT - 11 - Math.round(7 * rise);
  crowd.stamp(x - 4, top + 7, BODY, colours);
  crowd.stamp(x - 4, top, HEADS[seat % HEADS.length]!, {
    ...colours,
    m: mix(SEAT.shade, INK, 0.3),
  });
  if (rise < 0.2) return;
  const hand = top + 6 - Math.round(8 * rise);
  for (const side of [-1, 1]) {
    for (const out of [4, 5])
      crowd.line(x + side * out, top + 8, x + side * (out + 2), hand + 2, c);
    crowd.rect(x + side * 6.5 - 0.5, hand, 2, 2, s);
  }
}

/** With a softer line than the party's, so that they stay behind it. */
const farOff = (crowd: Pixels): Pixels =>
  outlined(crowd)
    .recoloured(() => FAR_LINE)
    .draw(0, 0, crowd);

function riseAt(x: number, time: number): number {
  const apart = Math.abs(time - crestAt(x));
  const share = Math.min(apart, PASS_MS - apart) / CREST.halfWidthMs;
  return share < 1 ? Math.cos((share * Math.PI) / 2) : 0;
}

type Rise = (x: number, step: number, seat: number) => number;

function crowdOf(name: string, width: number, frames: number, riseOf: Rise): PropArt {
  const count = Math.floor((width - 6) / FAN_SPACING);
  const paint = (): Pixels[] =>
    paintFrames(frames, width, CROWD_HEIGHT, (crowd, step) => {
      for (let seat = 0; seat < count; seat++) {
        const x = Math.round((seat - (count - 1) / 2) * FAN_SPACING);
        paintFan(crowd, (width >> 1) + x, seat, riseOf(x, step, seat));
      }
    }).map(farOff);
  return { name: `${name} ${width}`, frameMs: FRAME_MS, paint };
}

export const wavingCrowd = (width: number): PropArt =>
  crowdOf('waving crowd', width, FRAMES, (x, step) => riseAt(x, (step + 0.5) * FRAME_MS));

export const roaringCrowd = (width: number): PropArt => ({
  ...crowdOf('roaring crowd', width, 2, (_, step, seat) => ((step + seat) % 2 ? 1 : 0.75)),
  frameMs: 2 * FRAME_MS,
});
