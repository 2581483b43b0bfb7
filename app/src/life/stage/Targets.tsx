// A film cannot be touched, so clear buttons follow its signposts and walkers.
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { t } from '@/strings';
import { useJournalTheme } from '@/ui/theme';
import type { Role, Signpost, Walk } from '@/world/chapter/plan';
import { MEMORY_SIGNPOST } from '@/world/motifs/signpost';
import { STAGE } from '@/world/places/place';
import { placed } from '@/world/render/scale';
import { useScene } from '@/world/render/Scene';
import type { Box } from '@/world/render/slices';
import { useTime } from '@/world/render/useTime';
import { figuresAt, postsAt } from '@/world/stage/onStage';
import { SIGNPOST_ROW } from '@/world/stage/signposts';
import { signpostLabel } from '../signpostWords';

export interface Taps {
  onSignpost: (signpost: Signpost) => void;
  onWalker: (role: Role) => void;
}

const GLANCE_MS = 1000;
/** The farthest that a signpost gets from its button between two glances. */
const DRIFT = 12;
const THUMB = 44;
/** Only the board is a target, since walkers stand before the post. */
const BOARD_HEIGHT = 26;
const BOARD_FOOT = SIGNPOST_ROW - MEMORY_SIGNPOST.height + BOARD_HEIGHT;
const SIZES = {
  signpost: { width: MEMORY_SIGNPOST.width + DRIFT, height: BOARD_HEIGHT },
  human: { width: 14, height: 32 },
  dog: { width: 22, height: 15 },
  cat: { width: 22, height: 15 },
};

interface TargetProps extends Box {
  subject: Signpost | Role;
  taps: Taps;
}

const Target = memo(function Target({ subject, taps, ...box }: TargetProps): ReactElement {
  const { colors } = useJournalTheme();
  const { scale } = useScene();
  const isWalker = 'species' in subject;
  return (
    <Pressable
      role="button"
      aria-label={isWalker ? (subject.name ?? t('life.you')) : signpostLabel(subject)}
      tabIndex={-1}
      testID={isWalker ? 'walker' : 'signpost'}
      style={({ pressed }) => [
        placed(box, scale),
        pressed && [styles.pressed, { backgroundColor: colors.onScene }],
      ]}
      onPress={() => (isWalker ? taps.onWalker(subject) : taps.onSignpost(subject))}
    />
  );
});

export function Targets({ walk, taps }: { walk: Walk; taps: Taps }): ReactElement[] {
  const { clock, width, height, scale } = useScene();
  const now = useTime(clock, (time) => (Math.floor(time / GLANCE_MS) + 1) * GLANCE_MS);
  const time = clock.running ? (Math.floor(now / GLANCE_MS) + 0.5) * GLANCE_MS : now;
  const boxAt = (kind: keyof typeof SIZES, x: number, foot: number): Box => {
    const across = Math.max(THUMB / scale, SIZES[kind].width);
    const down = Math.max(THUMB / scale, SIZES[kind].height);
    return {
      x: x - across / 2,
      y: height - STAGE.height + foot + 1 - down,
      width: across,
      height: down,
    };
  };
  const isInView = ({ x }: { x: number }): boolean => x > 0 && x < width;
  // The signpost that the party is at comes first, for a screen reader.
  const posts = postsAt(walk, time, width)
    .filter(isInView)
    .sort((a, b) => Math.abs(a.x - walk.signpostX) - Math.abs(b.x - walk.signpostX));
  const figures = figuresAt(walk, time).filter(isInView);
  return [
    ...posts.map(({ signpost, index, x }) => (
      <Target key={index} subject={signpost} taps={taps} {...boxAt('signpost', x, BOARD_FOOT)} />
    )),
    ...figures.map(({ id, role, x, y }) => (
      <Target key={`walker ${id}`} subject={role} taps={taps} {...boxAt(role.species, x, y)} />
    )),
  ];
}

const styles = StyleSheet.create({ pressed: { borderRadius: 8, opacity: 0.35 } });
