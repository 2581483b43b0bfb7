import type { Hat, Look } from '@core/looks';
import { mix, type Ramp } from '../pixels/colour';
import { Pixels, type Palette } from '../pixels/Pixels';
import { drawHead } from './drawHead';
import { HAIR_ART } from './hair';
import { HAT_ART } from './hats';
import { outlined, overlay } from './ink';
import { addHand, addShoe, drawLimb } from './limbs';
import { BACKPACK, BACKPACK_STRAP, HOOD, OUTFIT_ART, SCARF, type Material } from './outfits';
import { PERSON_FRAME, type PersonPose } from './poses';
import type { Point, Sprite } from './sprite';
import { STANCES, type Stance } from './stances';
import {
  CLOTH_TONES,
  DENIM,
  hairTonesOf,
  HEADSCARF_TONES,
  lettered,
  SKIN_TONES,
  TRIM,
} from './tones';

const CENTRE = PERSON_FRAME.width / 2;
const LAST_ROW = PERSON_FRAME.height - 2;
const HEAD: Point = [5, 12];
const TORSO_TOP = 24;
const SHOULDER_ROW = 25;
const HIP_ROW = 31;
/** Columns added to each side of a medium torso. */
const GIRTH: Record<Look['body'], number> = { slim: -1, medium: 0, broad: 1 };

type Side = 'near' | 'far';

function clothOf({ outfitColour }: Look, material: Material): Ramp {
  if (material === 'chosen') return CLOTH_TONES[outfitColour];
  if (material === 'contrast') return outfitColour === 'white' ? DENIM : CLOTH_TONES.white;
  return material;
}

const seenFrom = (side: Side, material: Ramp): Ramp =>
  side === 'near'
    ? material
    : { ...material, light: material.base, base: mix(material.base, material.shade, 0.8) };

function paletteOf(look: Look): Palette {
  const skin = SKIN_TONES[look.skin];
  const hair = hairTonesOf(look);
  return {
    ...TRIM,
    ...lettered('SszZ', skin),
    ...lettered('HhdD', hair),
    ...lettered('OoiI', HEADSCARF_TONES[look.hairColour]),
    ...lettered('CckK', CLOTH_TONES[look.outfitColour]),
    ...lettered('PpqQ', clothOf(look, OUTFIT_ART[look.outfit].trousers)),
    b: skin.blush,
    m: skin.lips,
    M: 0x571626,
    t: 0xe2606c,
    x: mix(hair.base, skin.shade, 0.5),
  };
}

/** Fits rows drawn for a medium body by doubling or dropping a column on each side. */
function tailored({ top, rows }: Sprite, girth: number): Sprite {
  const width = Math.max(...rows.map((row) => row.length));
  const [back, front] = [width / 2 - 4, width / 2 + 4];
  return {
    top,
    rows: rows.map((row) =>
      [...row.padEnd(width, '.')]
        .map((letter, column) =>
          column === back || column === front ? letter.repeat(1 + girth) : letter,
        )
        .join(''),
    ),
  };
}

function drawArm(look: Look, { arms, lean = 0, dip = 0 }: Stance, side: Side): Pixels {
  const { sleeves, sleeveLength, sleeveStripes } = OUTFIT_ART[look.outfit];
  const [elbowX, elbowY, handX, handY, hand = 'fist'] = arms[side === 'near' ? 0 : 1];
  const girth = GIRTH[look.body] * (side === 'near' ? -1 : 1);
  // A raised arm must clear the head, which is the same size on every body.
  const reach = lean + (handY <= SHOULDER_ROW || hand !== 'fist' ? 0 : girth);
  const wrist: Point = [handX + reach, handY + dip];
  const shoulder: Point = [(side === 'near' ? 10 : 20) + girth + lean, SHOULDER_ROW + dip];
  const skin = SKIN_TONES[look.skin];
  const arm = drawLimb([shoulder, [elbowX + reach, elbowY + dip], wrist], {
    thickness: 2,
    materialAt: (share, y) => {
      if (share >= sleeveLength) return skin;
      return sleeveStripes && (y - dip) % 2 === 0
        ? clothOf(look, 'contrast')
        : clothOf(look, sleeves);
    },
  });
  return addHand(arm, wrist, hand, skin);
}

function drawLeg(look: Look, { legs, lean = 0, dip = 0, seated }: Stance, side: Side): Pixels {
  const { trousers, trouserLength, shoes, boots } = OUTFIT_ART[look.outfit];
  const leg = legs[side === 'near' ? 0 : 1];
  const [kneeX, kneeY, footX, footY, foot] = leg;
  const hipX = side === 'near' ? 12 - GIRTH[look.body] : 17 + GIRTH[look.body];
  const hip: Point = [
    Math.round((hipX + (side === 'near' ? 13 : 16)) / 2) + lean,
    Math.min(HIP_ROW + dip, LAST_ROW - 1),
  ];
  const ankle: Point = [footX, foot ? footY : footY - 1];
  const limb = drawLimb([hip, [kneeX, kneeY], ankle], {
    thickness: trouserLength === 0 ? 2 : 3,
    materialAt: (share) => {
      if (boots && share > 0.7) return seenFrom(side, shoes);
      if (seated && trouserLength === 0 && share < 0.6)
        return seenFrom(side, clothOf(look, 'chosen'));
      const covered = trouserLength === 1 || share < trouserLength;
      return seenFrom(side, covered ? clothOf(look, trousers) : SKIN_TONES[look.skin]);
    },
  });
  return addShoe(limb, leg, seenFrom(side, shoes));
}

/** One frame of a person facing right. Frames past the pose's last wrap round. */
export function drawPerson(look: Look, hat: Hat, pose: PersonPose, frame: number): Pixels {
  const stance = STANCES[pose][frame % STANCES[pose].length]!;
  const { lean = 0, dip = 0, headLean = 0, headDip = 0, face = 'calm', seated } = stance;
  const outfit = OUTFIT_ART[look.outfit];
  const girth = GIRTH[look.body];
  const palette = paletteOf(look);
  const head: Point = [HEAD[0] + lean + headLean, HEAD[1] + dip + headDip];
  const torsoTop = TORSO_TOP + dip;
  const behindTorso = CENTRE - 9 - girth + lean;
  const warm = ['red', 'orange', 'yellow', 'pink'].includes(look.outfitColour);
  const canvas = { ...TRIM, ...lettered('AanN', warm ? CLOTH_TONES.green : CLOTH_TONES.orange) };

  const figure = new Pixels(PERSON_FRAME.width, PERSON_FRAME.height);
  const add = ({ top, rows }: Sprite, [x, y]: Point, colours: Palette = palette): void => {
    figure.stamp(x, y + top, rows.slice(0, LAST_ROW + 1 - y - top), colours);
  };
  const wear = (art: Sprite, colours?: Palette): void => {
    const fitted = tailored(art, girth);
    add(fitted, [CENTRE - fitted.rows[0]!.length / 2 + lean, torsoTop], colours);
  };

  const { back } = HAIR_ART[look.hair];
  if (back) add(back, head);
  if (look.extras.includes('backpack')) add(BACKPACK, [behindTorso - 2, torsoTop], canvas);
  if (outfit.hood) add(HOOD, [behindTorso + 1, torsoTop]);
  if (!stance.farArmInFront) figure.draw(0, 0, drawArm(look, stance, 'far'));
  figure.draw(0, 0, drawLeg(look, stance, 'far'));
  if (!seated) overlay(figure, drawLeg(look, stance, 'near'));
  const contrast = clothOf(look, 'contrast');
  const skin = SKIN_TONES[look.skin];
  wear(outfit.torso, {
    ...palette,
    w: contrast.light,
    v: contrast.shade,
    s: skin.shade,
    z: skin.deep,
  });
  if (seated) figure.draw(0, 0, drawLeg(look, stance, 'near'));
  if (look.extras.includes('backpack')) wear(BACKPACK_STRAP, canvas);
  if (look.extras.includes('scarf'))
    wear(SCARF, { ...TRIM, ...lettered('AanN', warm ? CLOTH_TONES.blue : CLOTH_TONES.red) });
  figure.draw(0, 0, drawHead(look, hat === 'none' ? undefined : HAT_ART[hat], face, head, palette));
  if (stance.farArmInFront) overlay(figure, drawArm(look, stance, 'far'));
  overlay(figure, drawArm(look, stance, 'near'));
  return outlined(figure);
}
