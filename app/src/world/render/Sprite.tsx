import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pixels } from '../pixels/Pixels';
import { Motion } from './Motion';
import { Picture, Prop } from './Picture';
import { useScene } from './Scene';

export interface SpriteProps {
  /** Equal-sized. Keep the same array between renders: a new one is traced again. */
  frames: readonly Pixels[];
  frameMs: number;
  /** The top left corner. */
  x?: number;
  y?: number;
  /** The time on the scene's clock at which the first frame begins. */
  startAt?: number;
  /** Plays once and stays on the last frame. */
  once?: boolean;
}

const reels = new WeakMap<readonly Pixels[], Pixels>();

function reelOf(frames: readonly Pixels[]): Pixels {
  const known = reels.get(frames);
  if (known) return known;
  const { width, height } = frames[0]!;
  const reel = new Pixels(width * frames.length, height);
  frames.forEach((frame, index) => reel.draw(index * width, 0, frame));
  reels.set(frames, reel);
  return reel;
}

/** Plays frames in a scene by sliding them, side by side, behind a window one frame wide. */
export const Sprite = memo(function Sprite({
  frames,
  frameMs,
  x = 0,
  y = 0,
  startAt,
  once = false,
}: SpriteProps): ReactElement {
  const { scale } = useScene();
  const first = frames[0]!;
  if (frames.length === 1) return <Prop pixels={first} x={x} y={y} />;

  const { width, height } = first;
  const turns = once ? frames.length - 1 : frames.length;
  const points = [
    { at: 0, value: 0 },
    { at: turns * frameMs, value: -turns * width },
  ];
  return (
    <View
      style={[
        styles.window,
        { left: x * scale, top: y * scale, width: width * scale, height: height * scale },
      ]}>
      <Motion
        channel="x"
        points={points}
        step={width}
        loopMs={once ? undefined : turns * frameMs}
        startAt={startAt}>
        <Picture pixels={reelOf(frames)} scale={scale} />
      </Motion>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
