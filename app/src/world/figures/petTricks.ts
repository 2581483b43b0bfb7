// What a pet does off its four feet. Each is its standing trunk, tilted, stood on end or turned over.
import { Pixels } from '../pixels/Pixels';
import { overlay } from './ink';
import { PAW_ROW, type PetBrush } from './petBrush';
import { PET_FRAME } from './petPoses';
import type { PetPart } from './petShape';
import type { Point } from './sprite';

/** A pet on its hind legs is taller than its usual frame. */
const TALL = 28;
const TALL_PAW_ROW = TALL - 2;

export const widthOf = ({ rows }: PetPart): number => Math.max(...rows.map(({ length }) => length));

/** A leg from a joint to a paw. The near one is lit, and shows its pad if it is `raised`. */
export function legOf(
  { palette }: PetBrush,
  [x, y]: Point,
  [pawX, pawY]: Point,
  { far = false, raised = false, height = PET_FRAME.height as number } = {},
): Pixels {
  const leg = new Pixels(PET_FRAME.width, height);
  const [across, down] = Math.abs(pawX - x) > Math.abs(pawY - y) ? [0, 1] : [1, 0];
  leg.line(x + across, y + down, pawX + across, pawY + down, palette.g!);
  leg.line(x, y, pawX, pawY, palette[far ? 'g' : 'f']!);
  if (raised) return leg.stamp(pawX, pawY - 1, ['bb', 'bp', 'bB'], palette);
  return leg.stamp(pawX, pawY, [far ? 'BB' : 'bb'], palette);
}

function leap(brush: PetBrush, step: number): Pixels {
  const { shape, bend, paint } = brush;
  const { hind, fore, top } = shape.legs;
  const rise = 5;
  const level = TALL_PAW_ROW - 3 - top;
  const dropAt = (x: number): number => level - Math.round((rise * (x - hind)) / (fore - hind));
  const [hip, shoulder] = [top - 1 + level, top - 2 + level - rise];
  const [near, far] = [{ height: TALL }, { height: TALL, far: true }];
  return legOf(brush, [hind + 2, hip], [hind, TALL_PAW_ROW], far)
    .draw(0, 0, legOf(brush, [fore + 2, shoulder], [fore + 8, shoulder - step], far))
    .draw(0, 0, paint(shape.tails[step]!, [0, level + 1], TALL))
    .draw(
      0,
      0,
      bend(shape.trunk, (x, y) => [x, y + dropAt(x)], TALL),
    )
    .draw(0, 0, legOf(brush, [hind, hip], [hind - 4, TALL_PAW_ROW], near))
    .draw(0, 0, legOf(brush, [fore, shoulder + 1], [fore + 7, shoulder + 3 - step], near))
    .draw(0, 0, paint(shape.head, [0, level - rise - 2], TALL));
}

/** Dances on its hind legs, and pats the air. */
function rear(brush: PetBrush, step: number): Pixels {
  const { shape, bend, paint } = brush;
  const { trunk, head, legs, tails } = shape;
  const [rump, belly] = [TALL_PAW_ROW - 2, 17];
  const length = Math.min(12, widthOf(trunk));
  const shoulder = rump - length + 4;
  const upright = (x: number, y: number): Point => {
    const up = Math.round(((x - trunk.left) * length) / widthOf(trunk));
    return [belly - (trunk.top + trunk.rows.length - y) + (up >> 2), rump - up];
  };
  const [near, far] = [{ height: TALL }, { height: TALL, far: true }];
  const tail = tails[step]!;
  const pet = legOf(brush, [belly - 2, rump - 1], [belly - 1, TALL_PAW_ROW - step], far)
    .draw(
      0,
      0,
      legOf(brush, [belly, shoulder], [belly + 7, shoulder - 3 + step * 3], {
        ...far,
        raised: true,
      }),
    )
    .draw(0, 0, paint(tail, [12 - legs.hind, rump - tail.top - tail.rows.length], TALL))
    .draw(0, 0, bend(trunk, upright, TALL))
    .draw(0, 0, legOf(brush, [belly - 5, rump - 1], [belly - 5, TALL_PAW_ROW], near))
    .draw(0, 0, paint(head, [12 - head.left, shoulder - head.top - head.rows.length], TALL));
  overlay(
    pet,
    legOf(brush, [belly - 1, shoulder + 2], [belly + 5, shoulder + 3 - step * 2], {
      ...near,
      raised: true,
    }),
  );
  return pet;
}

/** Wriggles on its back. */
function roll(brush: PetBrush, step: number): Pixels {
  const { shape, bend, paint } = brush;
  const { trunk, legs, asleep } = shape;
  const back = trunk.top + trunk.rows.findIndex((letters) => letters.includes('F'));
  const overturned = (x: number, y: number): Point => [x - 1, PAW_ROW - (y - back)];
  const belly = PAW_ROW - (trunk.top + trunk.rows.length - 2 - back);
  const kick = step ? 1 : -1;
  const tail = legOf(
    brush,
    [legs.hind, PAW_ROW - 1],
    [Math.max(1, legs.hind - 6), PAW_ROW - 1 - step],
  );
  const pet = tail
    .draw(0, 0, bend(trunk, overturned))
    .draw(
      0,
      0,
      legOf(brush, [legs.hind, belly], [legs.hind - 2 + kick, belly - 6], { raised: true }),
    )
    .draw(
      0,
      0,
      legOf(brush, [legs.fore - 3, belly], [legs.fore - 2 - kick, belly - 7], { raised: true }),
    );
  overlay(pet, paint(shape.head, [asleep.head[0] + 1, asleep.head[1] - 1]));
  return pet;
}

/** Sits very still, and looks at the end of its nose. */
function marvel({ shape, palette, paint }: PetBrush, step: number): Pixels {
  const { head, seated, tails } = shape;
  const pet = paint(tails[step]!, seated.tail)
    .draw(0, 0, paint(seated.body, [0, 0]))
    .draw(0, 0, paint(head, seated.head));
  const row = head.rows.findIndex((letters) => letters.includes('o'));
  const [x, y] = [head.left + seated.head[0], head.top + seated.head[1] + row - 1];
  return pet
    .stamp(x + head.rows[row]!.indexOf('o') - 2, y, ['.ww', 'wwn', 'wwn'], palette)
    .stamp(x + head.rows[row]!.lastIndexOf('o') - 1, y, ['ww.', 'nww', 'nww'], palette);
}

export const TRICKS = { leap, rear, roll, marvel };
