import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useJournalTheme } from '@/ui/theme';
import type { Signpost, Walk } from '@/world/chapter/plan';
import { APPROACH_MS } from '@/world/chapter/readings';
import { lamplit } from '@/world/pixels/light';
import type { Pixels } from '@/world/pixels/Pixels';
import { drawSignpost, SIGNPOST } from '@/world/props/signpost';
import { boundedCache } from '@/world/render/boundedCache';
import { groundXAt } from '@/world/render/camera';
import { Prop } from '@/world/render/Picture';
import { useScene } from '@/world/render/Scene';
import { signpostLabel } from '../signpostWords';
import { useMoment } from './useMoment';

export const SIGNPOST_TOP = 79;
const TARGET = { width: 24, height: 28 };
/** How often, on the move, the posts in view are looked at again. */
const GLANCE_MS = 1500;
const MARGIN = 24;

const drawings = boundedCache<Pixels>(12);

interface PostProps {
  signpost: Signpost;
  x: number;
  onOpen?: (signpost: Signpost) => void;
}

const Post = memo(function Post({ signpost, x, onOpen }: PostProps): ReactElement {
  const { colors } = useJournalTheme();
  const { night, scale } = useScene();
  const pixels = drawings(`${signpost.kind} ${night}`, () => {
    const drawing = drawSignpost(signpost.kind);
    return night ? drawing.recoloured(lamplit) : drawing;
  });
  const target = {
    left: (x - TARGET.width / 2) * scale,
    top: (SIGNPOST_TOP + SIGNPOST.height - TARGET.height) * scale,
    width: TARGET.width * scale,
    height: TARGET.height * scale,
  };
  return (
    <>
      <Prop pixels={pixels} x={x - SIGNPOST.width / 2} y={SIGNPOST_TOP} />
      {onOpen && (
        <Pressable
          role="button"
          aria-label={signpostLabel(signpost)}
          tabIndex={-1}
          testID="signpost"
          style={({ pressed }) => [
            styles.target,
            target,
            pressed && { backgroundColor: colors.onScene, opacity: 0.35 },
          ]}
          onPress={() => onOpen(signpost)}
        />
      )}
    </>
  );
});

/** The signposts near the party, at their ground positions. Only those in view can be opened. */
export function Signposts({
  walk,
  onOpen,
}: { walk: Walk } & Pick<PostProps, 'onOpen'>): ReactElement[] {
  const { clock, width } = useScene();
  const moments = useMemo(
    () =>
      walk.stops.flatMap(({ from, arriveAt }) =>
        Array.from(
          { length: Math.ceil((arriveAt - APPROACH_MS - from) / GLANCE_MS) },
          (_, glance) => arriveAt - APPROACH_MS - glance * GLANCE_MS,
        ),
      ),
    [walk],
  );
  const time = useMoment(clock, moments);
  const left = groundXAt(walk.camera, time);
  // Some come into view during the approach, before the next look.
  const right = groundXAt(walk.camera, time + (clock.running ? APPROACH_MS : 0)) + width;
  const near = walk.stops.flatMap(({ signpost, cameraX }) => {
    const x = cameraX + walk.signpostX;
    const isNear = signpost && x > left - MARGIN && x < right + 2 * MARGIN;
    return isNear ? { signpost, x, isPassed: cameraX < left } : [];
  });
  // The one that the avatar is at comes first, and those that the party may hide come last.
  near.sort((a, b) => Number(a.isPassed) - Number(b.isPassed));
  // The first to answer a tap is always one that can be seen.
  const isAnySeen = near.some(({ x }) => x > left && x < left + width);
  return near.map(({ signpost, x }) => (
    <Post
      key={signpost.memories[0]!.id}
      signpost={signpost}
      x={x}
      onOpen={isAnySeen && x > left && x < right ? onOpen : undefined}
    />
  ));
}

const styles = StyleSheet.create({ target: { position: 'absolute', borderRadius: 8 } });
