import { ROOM, roleOf } from '@/world/chapter/company';
import { figuresAt } from '@/world/stage/onStage';
import { personOf, walkOf, YEAR } from './walks';

const [WIDTH, MARGIN, GLANCE_MS] = [130, 10, 100];
const PARTIES = [2, 3, 4, ROOM.people].flatMap((people) => [0, 1, 2].map((pets) => [people, pets]));

it.each(PARTIES)(
  'shows all of a conga of %i friends and %i pets, and ends in view',
  (people, pets) => {
    const company = [...Array(people).fill('friend'), ...['dog', 'cat'].slice(0, pets)].map(
      (kind, at) => roleOf(personOf({ kind }, at), YEAR),
    );
    const walk = walkOf([{ day: `${YEAR}-07-01`, company, activity: 'congaLine', stayMs: 0 }]);
    const { arriveAt, to } = walk.stops[0];
    const inViewAt = (time: number) =>
      figuresAt(walk, time).flatMap(({ id, x }) => (x >= MARGIN && x <= WIDTH - MARGIN ? id : []));
    const glimpses = Array.from({ length: (to - arriveAt) / GLANCE_MS }, (_, glance) =>
      inViewAt(arriveAt + glance * GLANCE_MS),
    ).flat();

    expect(inViewAt(to - 1)).toHaveLength(1 + company.length);
    for (const id of inViewAt(to - 1))
      expect(glimpses.filter((seen) => seen === id).length * GLANCE_MS).toBeGreaterThan(3000);
  },
);
