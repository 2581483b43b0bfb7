// A stop at a memory: those whom it names step forward, and its motif plays.
import { DEPTH, type Troupe } from '../activities/Troupe';
import { BUILDS, shoulderDrop } from '../figures/builds';
import { sceneOf } from '../motifs/catalogue';
import { air, part, type MotifScene, type Part, type Piece } from '../motifs/scene';
import { BALLOONS } from '../props/balloons';
import { mirroredProp } from '../props/propArt';
import { isBaby, isHuman } from './company';
import {
  LANES,
  line,
  roomInQueue,
  paired,
  queue,
  SPACING,
  walkingOrder,
  withPets,
  type Mark,
  type Marks,
} from './formations';
import type { Performer } from './Performer';
import type { Halt, Role, Span } from './plan';
import { leftOf, TO_SIGNPOST, type Occasion, type Staging } from './staging';

/** How far a scene's props may lie from the signpost. */
const SCENE_REACH = 34;
const BESIDE = 15;
/** A prop whose foot is higher than this is in a hand or on a head. */
const KNEE = -5;

const WITHOUT_MOTIF: Record<NonNullable<Halt['tone']>, MotifScene> = {
  bright: {
    avatar: part('smile', -15),
    named: part('wave', 15),
    onlookers: 'clap',
    pets: 'sit',
    props: [air(BALLOONS, 22, -30)],
  },
  plain: {
    avatar: part('idle', -15),
    named: part('idle', 15),
    onlookers: 'idle',
    pets: 'sit',
    props: [],
  },
  heavy: {
    avatar: part('bow', -13),
    named: part('comfort', -28),
    onlookers: 'bow',
    pets: 'sleep',
    props: [],
  },
};

const EXUBERANT: readonly Part['pose'][] = ['cheer', 'clap', 'dance', 'jump', 'highFive', 'smile'];

/** For a memory beside a heavy one: the same set, with no dancing and nothing in the air. */
function subdued(scene: MotifScene): MotifScene {
  const calm = (one: Part): Part => (EXUBERANT.includes(one.pose) ? { ...one, pose: 'idle' } : one);
  const props = scene.props.filter(({ layer }) => layer !== 'air');
  return { ...scene, avatar: calm(scene.avatar), named: calm(scene.named), props };
}

/** Each player's part. A baby watches, and at a loss so does anyone named, who may be the one lost. */
function partsOf({ halt, party, signpostX, width }: Occasion, scene: MotifScene): Map<Role, Part> {
  const [avatar, ...company] = party.filter(isHuman);
  const isNamed = ({ id }: Role): boolean => !!halt.named?.includes(id);
  const able = company.filter((role) => !isBaby(role));
  const named = halt.motif === 'loss' ? [] : able.filter(isNamed);
  // Nobody is left alone with a sorrow.
  const consoles = halt.motif === 'loss' || scene.named.pose === 'comfort';
  const players =
    named.length === 0 && consoles ? able.filter((role) => !isNamed(role)).slice(0, 1) : named;

  const parts = new Map([[avatar!, scene.avatar]]);
  if (players[0]) parts.set(players[0], scene.named);
  const x = scene.named.x + BESIDE;
  if (
    players[1] &&
    scene.named.x > scene.avatar.x &&
    scene.named.facing === 'left' &&
    signpostX + x < width - 5
  ) {
    parts.set(players[1], { pose: scene.onlookers, x, facing: 'left' });
  }
  return parts;
}

function marksOf(occasion: Occasion, scene: MotifScene, parts: Map<Role, Part>): Marks {
  const { halt, party, signpostX, width } = occasion;
  const isNamed = ({ id }: Role): boolean => !!halt.named?.includes(id);
  const marks: Marks = new Map();
  [...parts].forEach(([{ id }, { x }], rank) =>
    marks.set(id, [signpostX + x, LANES.middle + (rank >> 1)]),
  );

  const onlookers = party.filter((role) => isHuman(role) && !parts.has(role));
  const spacing = halt.tone === 'heavy' ? SPACING.close : SPACING.easy;
  const hasSet = scene.props.some(({ x }) => x <= 0);
  const headX = Math.min(leftOf(marks) - spacing, hasSet ? signpostX - SCENE_REACH - 7 : width);
  const isRightFree = [...parts.values(), ...scene.props].every(({ x }) => x < BESIDE);
  const across = onlookers.splice(roomInQueue(headX), isRightFree ? 2 : 0);
  const places = [
    ...paired(onlookers, queue(onlookers.length, [headX, LANES.far + 2], spacing)),
    ...paired(
      across,
      line(
        across.length,
        [width + 4 - SPACING.close * across.length, LANES.far - 1],
        SPACING.close,
        'left',
      ),
    ),
  ];
  for (const [id, mark] of places) marks.set(id, mark);

  const pets = party.filter((role) => !isHuman(role));
  const forward = parts.size > 1 ? SCENE_REACH - 8 : BESIDE + 3;
  const petXs = pets.map((pet, rank) =>
    rank === 0 && isNamed(pet) ? signpostX + forward : headX - 6 - rank * 22,
  );
  return withPets(marks, party, petXs, width);
}

function place(
  troupe: Troupe,
  { art, x, y, layer, toX = x, toY = y }: Piece,
  span: Span,
  [atX, atY]: Mark,
): void {
  const depth = {
    floor: DEPTH.floor,
    back: LANES.middle - 1,
    front: LANES.middle + 2,
    air: DEPTH.air,
  }[layer];
  const keys = [
    { at: span[0], x: atX + x, y: atY + y },
    { at: span[1], x: atX + toX, y: atY + toY },
  ];
  troupe.move(art, span, keys, depth, 300);
}

/** A player's own props, turned their way and brought down to their height. */
function fitted(piece: Piece, { role, facing }: Performer): Piece {
  const drop =
    piece.y < KNEE && role.species === 'human' ? shoulderDrop({}, BUILDS[role.age ?? 'grown']) : 0;
  const { art, x, y, toX = x, toY = y } = piece;
  const side = facing === 'left' ? -1 : 1;
  return {
    ...piece,
    art: side < 0 ? mirroredProp(art) : art,
    x: side * x,
    toX: side * toX,
    y: y + drop,
    toY: toY + drop,
  };
}

export function memoryScene(given: Occasion): Staging {
  const { halt, signpostX, width } = given;
  const { motif, tone = 'plain', named = [] } = halt;
  const rankOf = ({ id }: Role): number => (named.includes(id) ? 0 : 1);
  const party = [given.party[0]!, ...given.party.slice(1).sort((a, b) => rankOf(a) - rankOf(b))];
  const occasion = { ...given, party };
  const written = motif ? sceneOf(motif, tone) : WITHOUT_MOTIF[tone];
  const scene = halt.hushed && tone !== 'heavy' ? subdued(written) : written;
  const parts = partsOf(occasion, scene);
  const marks = marksOf(occasion, scene, parts);
  // Nobody runs ahead to a sorrow. The party comes up in its order, and then draws close.
  const inOrder = [...new Set([...parts.keys(), ...party])];
  const approach =
    tone === 'heavy' ? walkingOrder(inOrder, signpostX - TO_SIGNPOST - 4, width) : marks;

  const play = (troupe: Troupe): number => {
    const partOf = ({ role }: Performer): Part | undefined =>
      [...parts].find(([{ id }]) => id === role.id)?.[1];
    for (const performer of troupe.everyone) {
      performer.go(...marks.get(performer.role.id)!, tone === 'heavy' ? 'trudge' : undefined);
      performer.face(partOf(performer)?.facing ?? (performer.x > signpostX ? 'left' : 'right'));
    }
    const from = troupe.time;
    const span = [from, from + halt.stayMs] as const;
    for (const performer of troupe.everyone) {
      const role = partOf(performer);
      const watching = isHuman(performer.role) ? scene.onlookers : scene.pets;
      performer.until(from, tone === 'heavy' ? watching : undefined);
      performer.perch(span[1], role?.pose ?? watching, role?.lift ?? 0);
      for (const piece of role?.props ?? [])
        place(troupe, fitted(piece, performer), span, [performer.x, performer.y]);
    }
    for (const piece of scene.props) place(troupe, piece, span, [signpostX, LANES.middle]);
    return from + Math.min(800, halt.stayMs / 2);
  };
  const left = Math.min(leftOf(marks), leftOf(approach), motif ? signpostX - SCENE_REACH : width);
  return { marks: approach, left, play };
}
