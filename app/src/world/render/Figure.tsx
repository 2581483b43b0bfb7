import type { ReactElement } from 'react';
import type { Hat, Look, PetLook } from '@core/looks';
import { drawPerson } from '../figures/drawPerson';
import { drawPet } from '../figures/drawPet';
import { PET_POSES, type PetPose } from '../figures/petPoses';
import { PERSON_POSES, type PersonPose, type PoseTiming } from '../figures/poses';
import { lamplit } from '../pixels/light';
import type { Pixels } from '../pixels/Pixels';
import { boundedCache } from './boundedCache';
import { useScene } from './Scene';
import { Sprite, type SpriteProps } from './Sprite';

interface Placement extends Pick<SpriteProps, 'startAt' | 'once'> {
  /** The middle of the figure. */
  x?: number;
  /** The row that it stands on. */
  y?: number;
  facing?: 'left' | 'right';
}

interface FigureProps extends Placement {
  /** Everything that `draw` depends on. */
  identity: unknown[];
  timing: PoseTiming;
  draw: (frame: number) => Pixels;
}

const drawnPoses = boundedCache<Pixels[]>(120);

function Figure({
  identity,
  timing,
  draw,
  x = 0,
  y = 0,
  facing = 'right',
  ...playback
}: FigureProps): ReactElement {
  const { night } = useScene();
  const frames = drawnPoses(JSON.stringify([identity, facing, night]), () =>
    Array.from({ length: timing.frames }, (_, frame) => {
      const turned = facing === 'left' ? draw(frame).mirrored() : draw(frame);
      return night ? turned.recoloured(lamplit) : turned;
    }),
  );
  const { width, height } = frames[0]!;
  return (
    <Sprite
      frames={frames}
      frameMs={timing.frameMs}
      x={x - width / 2}
      y={y - height + 1}
      {...playback}
    />
  );
}

interface PersonProps extends Placement {
  look: Look;
  hat?: Hat;
  pose: PersonPose;
}

export function PersonFigure({
  look,
  hat = 'none',
  pose,
  ...placement
}: PersonProps): ReactElement {
  return (
    <Figure
      identity={[look, hat, pose]}
      timing={PERSON_POSES[pose]}
      draw={(frame) => drawPerson(look, hat, pose, frame)}
      {...placement}
    />
  );
}

interface PetProps extends Placement {
  look: PetLook;
  pose: PetPose;
}

export function PetFigure({ look, pose, ...placement }: PetProps): ReactElement {
  return (
    <Figure
      identity={[look, pose]}
      timing={PET_POSES[pose]}
      draw={(frame) => drawPet(look, pose, frame)}
      {...placement}
    />
  );
}
