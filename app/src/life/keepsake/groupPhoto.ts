// An instant print of everyone who was there on the year's fullest day.
import { castBetween } from '@core/chapters';
import { lastDayIn, toDay, type Day } from '@core/days';
import { avatarRole, isHuman, roleOf } from '@/world/chapter/company';
import type { Role } from '@/world/chapter/plan';
import { Pixels } from '@/world/pixels/Pixels';
import { STAGE } from '@/world/places/place';
import { openingX } from '@/world/places/scenery';
import { INK } from '@/world/props/propArt';
import { tableauOf, type KeptYear, type Sitter } from './tableau';
import { drawYear } from './yearLabel';

const PAPER = 0xfffdf5;
const BORDER = { side: 6, foot: 20 };
const VIEW = { width: 120, height: 104 };
const SPACING = 20;
const ROW_STEP = 13;
const MOST_ROWS = 3;
const FRONT_ROW = 114;
const SMILE_AT_MS = 400;

const everyoneOn = ({ people, story }: KeptYear, day: Day): Role[] =>
  castBetween(people, day, day).map((person) => roleOf(person, story.year));

/** Midsummer or the year's last day if everyone was there then, or else the day someone came. */
export function fullestDay(kept: KeptYear): { day: Day; company: Role[] } {
  const { story, people, hemisphere } = kept;
  const [first, last] = [toDay(story.year, 1, 1), lastDayIn(story.year, kept.today)];
  const midsummer = toDay(story.year, hemisphere === 'north' ? 7 : 1, 15);
  return [midsummer, last, first, ...people.map(({ startDate }) => startDate)]
    .filter((day) => first <= day && day <= last)
    .map((day) => ({ day, company: everyoneOn(kept, day) }))
    .reduce((best, other) => (other.company.length > best.company.length ? other : best));
}

/** From the middle outwards, so that the avatar and those closest are at the centre. */
function rowOf(roles: Role[], middle: number, y: number, spacing: number): Sitter[] {
  const shift = roles.length % 2 ? 0 : -spacing / 2;
  return roles.map((role, rank) => ({
    role,
    pose: isHuman(role) ? 'smile' : 'sit',
    x: middle + shift + Math.ceil(rank / 2) * spacing * (rank % 2 ? 1 : -1),
    y,
  }));
}

export function groupPhoto(kept: KeptYear): Pixels {
  const { year } = kept.story;
  const { day, company } = fullestDay(kept);
  const people = [avatarRole(kept.avatar, year), ...company.filter(isHuman)];
  const pets = company.filter((role) => !isHuman(role));
  const rows = Math.min(MOST_ROWS, Math.ceil(people.length / 5));
  const perRow = Math.ceil(people.length / rows);
  const width = Math.max(VIEW.width, (Math.max(perRow, pets.length) + 1) * (SPACING + 2));
  const front = FRONT_ROW - (pets.length > 0 ? 4 : 0);

  const sitters = Array.from({ length: rows }, (_, row) => {
    const roles = people.slice(row * perRow, (row + 1) * perRow);
    // Each head shows between two of the row in front.
    const stagger = row % 2 && roles.length === perRow ? SPACING / 2 : 0;
    return rowOf(roles, width / 2 + stagger, front - row * ROW_STEP, SPACING + 2);
  }).flat();
  const beside = people.length + pets.length <= 3 ? SPACING + 2 : 0;
  sitters.push(...rowOf(pets, width / 2 + beside, FRONT_ROW + 3, SPACING + 2));

  const scene = { day, sitters, startX: openingX(year), pace: 0, width, height: STAGE.height };
  const view = tableauOf(kept, scene)(SMILE_AT_MS);
  const print = new Pixels(width + 2 * BORDER.side, VIEW.height + BORDER.side + BORDER.foot);
  print.cells.fill(PAPER);
  const label = drawYear(year, INK);
  return print
    .draw(BORDER.side, BORDER.side, view.crop(0, STAGE.height - VIEW.height, width, VIEW.height))
    .draw((print.width - label.width) >> 1, print.height - 14, label);
}
