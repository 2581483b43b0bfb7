import { isBaby, isHuman } from '../chapter/company';
import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import { SLAP, TOUCH_STAR } from '../props/gameSigns';
import { hang } from './leaps';
import { haze } from './sidelines';
import type { Troupe } from './Troupe';
import { openWith, Post, reunite } from './wings';

/** Two figures this far apart meet palm to palm, with a line of light between their hands. */
const REACH = 29;
const TURNS = 7;
const BEAT = { windUpMs: 400, slapMs: 1150 };
const HOP = { grown: 5, child: 12 };
/** The sign of each kind of five, and the row above the ground at which it begins. */
const SIGNS = { high: { art: SLAP, lift: 30 + HOP.grown }, low: { art: TOUCH_STAR, lift: 14 } };
const LANE = 110;
/** From the middle, for the right and the left of the two who stay there. */
const CENTRE = [14, 14 - REACH];

type Pair = readonly [Performer, Performer];

const isLow = (pair: Pair): boolean => pair.some(({ role }) => !isHuman(role) || isBaby(role));
const isChild = ({ role }: Performer): boolean => role.species === 'human' && role.age === 'child';

/** Whoever meets a pet or a baby kneels to it. The others crouch and jump. */
function five(troupe: Troupe, pair: Pair, slapAt: number): void {
  const x = (pair[0].x + pair[1].x) >> 1;
  const height = isLow(pair) ? 'low' : 'high';
  for (const one of pair) {
    one.faceTowards(x);
    if (!isHuman(one.role)) one.until(slapAt, 'playBow').play('rear', BEAT.slapMs);
    else if (height === 'low') one.until(slapAt + BEAT.slapMs, 'lowFive');
    else
      hang(one.until(slapAt, 'windUp'), 'slap', BEAT.slapMs, HOP[isChild(one) ? 'child' : 'grown']);
  }
  const { art, lift } = SIGNS[height];
  const keys = [{ at: slapAt, x, y: LANE - lift }];
  troupe.move(art, [slapAt, slapAt + BEAT.slapMs], keys, LANE - 1);
}

/** The avatar and a friend jump in the middle. Between their jumps, each turns to a guest from the wings. */
export function highFives(troupe: Troupe): number {
  const { middle, people, pets, avatar } = troupe;
  const setUpAt = troupe.time;
  const centre: Pair = [avatar, people[1]!];
  const opening = new Map(
    centre.map((one, rank): [Performer, Mark] => [one, [CENTRE[rank]!, LANE]]),
  );
  const markBeside = (rank: number): Mark => [CENTRE[rank]! + (rank ? -REACH : REACH), LANE];
  // Only a pet can reach the right at the start, along the front, without hiding a face.
  const friends = people.slice(2);
  const guests = [[pets[0]], [friends.shift(), pets[1]]].map((side) => side.filter((one) => !!one));
  for (const friend of friends) guests[Number(guests[1]!.length < guests[0]!.length)]!.push(friend);
  const posts = guests.map(([first], rank) => {
    const isThere = first && (rank > 0 || pets.includes(first));
    if (isThere) opening.set(first, markBeside(rank));
    return new Post(troupe, markBeside(rank), isThere ? first : undefined);
  });
  openWith(troupe, opening);
  const start = troupe.time;

  let from = start;
  for (let turn = 0; turn < TURNS; turn++) {
    const isMiddles = turn % 2 === 0 || guests.every((side) => side.length === 0);
    const outer = posts.flatMap((post, rank): Pair[] => {
      const guest = guests[rank]![(turn >> 1) % guests[rank]!.length];
      if (guest && turn < TURNS - 1) post.handTo(guest, from);
      return post.holder ? [[centre[rank]!, post.holder]] : [];
    });
    const pairs = isMiddles ? [centre] : outer;
    const slapAt = Math.max(from, ...pairs.flat().map(({ time }) => time)) + BEAT.windUpMs;
    from = slapAt + BEAT.slapMs;
    for (const pair of pairs) five(troupe, pair, slapAt);
    for (const one of new Set([...centre, ...outer.flat()])) {
      if (one.time <= slapAt + BEAT.slapMs / 2) one.faceTowards(middle);
      if (isHuman(one.role))
        one.until(slapAt, 'clap').until(from, one.x < middle ? 'hooray' : 'cheer');
      else one.until(from, 'playBow');
    }
  }
  reunite(troupe);
  haze(troupe, [setUpAt, troupe.time + 300]);
  return start + BEAT.windUpMs + BEAT.slapMs / 2;
}
