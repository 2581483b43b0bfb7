import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SkyState } from '@core/sky';
import { boundedCache } from '../render/boundedCache';
import { Prop } from '../render/Picture';
import { useScene } from '../render/Scene';
import { Sprite } from '../render/Sprite';
import { shownDuring } from '../render/timeline';
import { Track } from '../render/Track';
import { planSky, type Cloud, type SkyPlan } from './planSky';
import { SHOOTING_STAR, SPARKLE } from './stars';

const SPARKLE_MS = 320;
const TWINKLE_MS = 3400;
const TWINKLE = [1, 1, 1, 1, 1, 0.6, 0.25, 0.6].flatMap((opacity, eighth) => [
  { at: (TWINKLE_MS * eighth) / 8, opacity },
  { at: (TWINKLE_MS * (eighth + 1)) / 8, opacity },
]);
const SHOOTING = { every: 53_000, from: 17_000, to: 17_700 };

const plans = boundedCache<SkyPlan>(4);

function DriftingCloud({ pixels, x, y, pixelsPerSecond }: Cloud): ReactElement {
  const { width } = useScene();
  const msPerPixel = Math.round(1000 / pixelsPerSecond);
  const loopMs = (width + pixels.width) * msPerPixel;
  const keys = [
    { at: 0, x: width },
    { at: loopMs, x: -pixels.width },
  ];
  return (
    <Track keys={keys} loopMs={loopMs} startAt={(x - width) * msPerPixel}>
      <Prop pixels={pixels} y={y} />
    </Track>
  );
}

function ShootingStar(): ReactElement {
  const { width, height } = useScene();
  const { every, from, to } = SHOOTING;
  const fall = Math.min(24, Math.round(height / 3));
  const keys = [
    { at: from, x: 0, y: 0 },
    { at: to, x: -2 * fall, y: fall },
    ...shownDuring([[from, to]]),
  ];
  return (
    <Track keys={keys} loopMs={every}>
      <Prop pixels={SHOOTING_STAR} x={Math.round(width * 0.5)} y={-2} />
    </Track>
  );
}

/** Fills the scene, whatever its size, with the sky of `state`. */
export const Sky = memo(function Sky({
  state,
  testID,
}: {
  state: SkyState;
  testID?: string;
}): ReactElement {
  const { width, height } = useScene();
  const { backdrop, twinkles, sparkles, clouds } = plans(
    [state.light, state.progress, state.moonPhase, width, height].join(),
    () => planSky(state, width, height),
  );
  return (
    <View testID={testID} style={[StyleSheet.absoluteFill, styles.sky]}>
      <Prop pixels={backdrop} />
      {twinkles.map((sheet, index) => (
        <Track key={index} keys={TWINKLE} loopMs={TWINKLE_MS} startAt={(-index * TWINKLE_MS) / 2}>
          <Prop pixels={sheet} />
        </Track>
      ))}
      {sparkles.map((spot, index) => {
        const frameMs = SPARKLE_MS + index * 37;
        return (
          <Sprite
            key={index}
            frames={SPARKLE}
            frameMs={frameMs}
            startAt={-index * frameMs}
            {...spot}
          />
        );
      })}
      {state.light === 'night' && <ShootingStar />}
      {clouds.map((cloud, index) => (
        <DriftingCloud key={index} {...cloud} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ sky: { pointerEvents: 'none' } });
