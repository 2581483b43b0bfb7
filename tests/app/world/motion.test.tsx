// What the renderer asks of a phone, read by the code that Reanimated runs there.
import { Platform, StyleSheet } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import Animated from 'react-native-reanimated';
import { normalizeAnimationKeyframes } from 'react-native-reanimated/src/css/native/normalization';
import { PLACES } from '@core/looks';
import { endlessWalk } from '@/world/render/camera';
import { clockAt } from '@/world/render/clock';
import { Scene } from '@/world/render/Scene';
import { Scenery } from '@/world/render/Scenery';
import { Track } from '@/world/render/Track';
import { Sky } from '@/world/sky/Sky';

const WALK = [
  { at: 0, x: 0 },
  { at: 10_000, x: 100 },
];

const show = (clock, content) =>
  render(
    <Scene width={195} height={44} scale={2} night clock={clock}>
      {content}
    </Scene>,
  );
const styles = () =>
  screen.UNSAFE_getAllByType(Animated.View).map(({ props }) => StyleSheet.flatten(props.style));
const keyframesOf = ({ animationName }) =>
  normalizeAnimationKeyframes(animationName, 'RCTView$View').propKeyframes.transform;

afterEach(() => jest.restoreAllMocks());

test('a phone accepts every animation of the sky and the places', () => {
  show(
    clockAt(0, true),
    <>
      <Sky state={{ light: 'night', progress: 0.5, moonPhase: 0.5 }} />
      {PLACES.map((place) => (
        <Scenery key={place} place={place} size="strip" camera={endlessWalk(16)} />
      ))}
    </>,
  );
  const moving = styles().filter((style) => style.animationName && style.transform);
  expect(moving.length).toBeGreaterThan(PLACES.length * 3);
  for (const style of moving) expect(keyframesOf(style).length).toBeGreaterThan(1);
});

test('a phone accepts keys that crowd together, are out of order or lie outside the loop', () => {
  const anyTime = fc.constantFrom(-5, 0, 0.1, 0.2, 50, 50.1, 100, 130);
  const anyKeys = fc.array(anyTime, { minLength: 2 });
  fc.assert(
    fc.property(anyKeys, (times) => {
      const keys = times.map((at, x) => ({ at, x }));
      show(clockAt(0, true), <Track keys={keys} loopMs={100} />);
      const shifts = keyframesOf(styles()[0]).map(({ value }) => value[0].translateX);
      expect(shifts).toEqual([...shifts].sort((a, b) => a - b));
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('until its animation starts, a view stands where the clock has it', () => {
  show(clockAt(2550, true), <Track keys={WALK} />);
  expect(styles()[0]).toMatchObject({
    transform: [{ translateX: 50 }],
    animationFillMode: 'forwards',
  });
  expect(styles()[0].animationDelay).toBeCloseTo(-2550);
});

test('Android holds a stopped view with an animation, so that it does not spring back', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  show(clockAt(2550, false), <Track keys={WALK} />);
  expect(styles()[0].animationIterationCount).toBe(1);
  expect(keyframesOf(styles()[0]).map(({ value }) => value[0].translateX)).toEqual([50, 50]);
});
