import type { Age } from '@core/ages';
import type { Hat, Look } from '@core/looks';
import { CLEAR } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { babyStance, crawlingBody, DUMMY } from './baby';
import { BUILDS, headOf, lookAt, shoulderDrop, type Build } from './builds';
import { drawHead, HEAD } from './drawHead';
import { HAIR_ART } from './hair';
import { outlined, overlay } from './ink';
import { drawArm, drawLeg } from './limbs';
import { PERSON_FRAME, PERSON_POSES, STANCES, type PersonPose } from './poses';
import type { Point } from './sprite';
import type { Stance } from './stances/stance';
import { TRIM } from './tones';
import { wardrobeOf, type Garment } from './wardrobe';

const SKULL_AT: Point = [5, 12];
const TORSO_TOP = 24;
const GROUND_ROW = PERSON_FRAME.height - 1;

const blank = (): Pixels => new Pixels(PERSON_FRAME.width, PERSON_FRAME.height);

/** How far ahead of the hips a row of a side-on torso lies. */
function slantAt(row: number, pitch = 0): number {
  const atShoulders = 2 + pitch;
  return Math.max(0, atShoulders - Math.floor((Math.max(0, row) * atShoulders) / 6));
}

/** Everything between the hair that hangs behind and the head. */
function addBody(figure: Pixels, look: Look, stance: Stance, build: Build): void {
  const { onBack, onFront } = wardrobeOf(look);
  const wear = ({ left, top, rows, colours }: Garment): void => {
    rows.forEach((letters, index) => {
      const row = top + index;
      const cutAbove = build.torsoCuts.filter((cut) => cut < row).length;
      const y = TORSO_TOP + shoulderDrop(stance, build) + row - cutAbove;
      if (build.torsoCuts.includes(row) || y >= GROUND_ROW) return;
      const slant = stance.sideOn ? slantAt(row, stance.pitch) : 0;
      figure.stamp(figure.width / 2 + (stance.lean ?? 0) + slant + left, y, [letters], colours);
    });
  };
  onBack.forEach(wear);
  if (!stance.farArmInFront) figure.draw(0, 0, drawArm(look, stance, 'far', build));
  figure.draw(0, 0, drawLeg(look, stance, 'far', build));
  if (!stance.seated) overlay(figure, drawLeg(look, stance, 'near', build));
  onFront.forEach(wear);
  if (stance.seated) figure.draw(0, 0, drawLeg(look, stance, 'near', build));
}

function quilt(look: Look, breath: number): Pixels {
  const { C, c, k } = wardrobeOf(look).palette;
  return blank()
    .oval(24, 35, 5, 4 + breath, c!)
    .rect(18, 33, 13, 6, c!)
    .rect(21, 33, 7, 1, C!)
    .rect(2, 36, 29, 3, c!)
    .rect(2, 35, 16, 1, TRIM.w!)
    .rect(2, 38, 29, 1, k!);
}

/** Where the top left corner of the head's grid lies in a frame. */
export function headCorner(pose: PersonPose, frame: number, age: Age): Point {
  const stance = stanceOf(pose, frame, age);
  const { lean = 0, headLean = 0, headDip = 0 } = stance;
  if (stance.inBed) return [1, 23 - HEAD.skullTop];
  const drop = shoulderDrop(stance, BUILDS[age]) + headDip;
  return [SKULL_AT[0] + lean + headLean, SKULL_AT[1] + drop - HEAD.skullTop];
}

function stanceOf(pose: PersonPose, frame: number, age: Age): Stance {
  const stance = STANCES[pose][frame % STANCES[pose].length]!;
  return age === 'baby' ? babyStance(stance, pose, frame) : stance;
}

/** One frame of a person facing right. Frames past the pose's last wrap round. */
export function drawPerson(
  grownLook: Look,
  hat: Hat,
  pose: PersonPose,
  frame: number,
  age: Age = 'grown',
): Pixels {
  const [look, build, stance] = [lookAt(grownLook, age), BUILDS[age], stanceOf(pose, frame, age)];
  const { palette } = wardrobeOf(look);
  const [x, y] = headCorner(pose, frame, age);
  const crawls = age === 'baby' && PERSON_POSES[pose].pixelsPerFrame > 0;
  const figure = blank();

  const { back } = HAIR_ART[look.hair];
  if (back && !stance.inBed) {
    const hair = new Pixels(HEAD.width + 4, HEAD.height + 4);
    figure.draw(x, y, headOf(hair.stamp(0, HEAD.skullTop + back.top, back.rows, palette), build));
  }
  if (stance.inBed) figure.oval(10, 33, 9, 4, TRIM.v!).oval(10, 32, 9, 3, TRIM.w!);
  else if (crawls) figure.stamp(6, 31, crawlingBody(frame), palette);
  else addBody(figure, look, stance, build);

  figure.draw(
    x,
    y,
    headOf(drawHead(look, stance.inBed ? 'none' : hat, stance.face ?? 'calm'), build),
  );
  if (age === 'baby') figure.stamp(x + 11, y + HEAD.skullTop + 9, DUMMY.rows, DUMMY.colours);
  if (stance.inBed) overlay(figure, quilt(look, stance.dip ?? 0));
  else if (!crawls) {
    if (stance.farArmInFront) overlay(figure, drawArm(look, stance, 'far', build));
    overlay(figure, drawArm(look, stance, 'near', build));
  }
  return outlined(figure.rect(0, GROUND_ROW, figure.width, 1, CLEAR));
}
