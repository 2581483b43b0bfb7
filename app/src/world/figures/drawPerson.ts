import type { Hat, Look } from '@core/looks';
import { Pixels } from '../pixels/Pixels';
import { drawHead, HEAD } from './drawHead';
import { HAIR_ART } from './hair';
import { outlined, overlay } from './ink';
import { drawArm, drawLeg } from './limbs';
import { PERSON_FRAME, type PersonPose } from './poses';
import type { Point } from './sprite';
import { STANCES } from './stances';
import { wardrobeOf, type Garment } from './wardrobe';

const SKULL_AT: Point = [5, 12];
const TORSO_TOP = 24;

/** One frame of a person facing right. Frames past the pose's last wrap round. */
export function drawPerson(look: Look, hat: Hat, pose: PersonPose, frame: number): Pixels {
  const stance = STANCES[pose][frame % STANCES[pose].length]!;
  const { lean = 0, dip = 0, headLean = 0, headDip = 0, face = 'calm' } = stance;
  const { palette, onBack, onFront } = wardrobeOf(look);
  const head: Point = [SKULL_AT[0] + lean + headLean, SKULL_AT[1] + dip + headDip];
  const figure = new Pixels(PERSON_FRAME.width, PERSON_FRAME.height);
  const wear = ({ left, top, rows, colours }: Garment): void => {
    const y = TORSO_TOP + dip + top;
    const aboveGround = rows.slice(0, figure.height - 1 - y);
    figure.stamp(figure.width / 2 + lean + left, y, aboveGround, colours);
  };

  const { back } = HAIR_ART[look.hair];
  if (back) figure.stamp(head[0], head[1] + back.top, back.rows, palette);
  onBack.forEach(wear);
  if (!stance.farArmInFront) figure.draw(0, 0, drawArm(look, stance, 'far'));
  figure.draw(0, 0, drawLeg(look, stance, 'far'));
  if (!stance.seated) overlay(figure, drawLeg(look, stance, 'near'));
  onFront.forEach(wear);
  if (stance.seated) figure.draw(0, 0, drawLeg(look, stance, 'near'));
  figure.draw(head[0], head[1] - HEAD.skullTop, drawHead(look, hat, face));
  if (stance.farArmInFront) overlay(figure, drawArm(look, stance, 'far'));
  overlay(figure, drawArm(look, stance, 'near'));
  return outlined(figure);
}
