// Three pages on an endless row. A turn moves along the row, so nothing has to jump back after it.
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { coveredStyle } from '@/platform/display/quirks';
import { COLUMN_WIDTH } from '@/ui/theme';
import { MemoryPage } from './MemoryPage';
import type { Neighbourhood } from './neighbours';

const SLOP = 14;
/** The share of the width past which a drag, with its momentum, turns the page. */
const TURN_AT = 0.3;
const MOMENTUM_SECONDS = 0.15;
const GIVE_AT_THE_END = 0.25;
const SETTLE = { duration: 180, easing: Easing.out(Easing.quad) };

interface SlidingProps {
  place: number;
  position: SharedValue<number>;
  width: number;
  children: ReactElement;
}

/** Each page slides by itself, as Android gives no touch to a view outside its parent's bounds. */
function Sliding({ place, position, width, children }: SlidingProps): ReactElement {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  return (
    <Animated.View style={[styles.page, { left: `${place * 100}%` }, slide]}>
      {children}
    </Animated.View>
  );
}

interface Props {
  pages: Neighbourhood;
  onTurn: (id: string) => void;
}

export function Pager({ pages: { earlier, memory, later }, onTurn }: Props): ReactElement {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const [place, setPlace] = useState(0);
  const [swiping, setSwiping] = useState(false);
  const [arrival, setArrival] = useState<{ id: string; place: number }>();
  if (arrival?.id === memory.id) {
    setPlace(arrival.place);
    setArrival(undefined);
    setSwiping(false);
  }
  /** The place on the row that is in view, between whole numbers during a swipe. */
  const position = useSharedValue(0);
  const settling = useSharedValue(false);
  useEffect(() => {
    if (swiping) return;
    position.set(place);
    settling.set(false);
  }, [place, position, settling, swiping]);

  function settled(step: number): void {
    const target = step < 0 ? earlier : step > 0 ? later : undefined;
    if (!target) return setSwiping(false);
    setArrival({ id: target.id, place: place + step });
    onTurn(target.id);
  }

  const [least, most] = [earlier ? -1 : 0, later ? 1 : 0];
  const swipe = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => {
      if (settling.get()) return;
      const moved = -translationX / width;
      position.set(place + moved * (moved < least || moved > most ? GIVE_AT_THE_END : 1));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      if (settling.get()) return;
      const reach = -(translationX + velocityX * MOMENTUM_SECONDS) / width;
      const step = !completed ? 0 : reach > TURN_AT ? most : reach < -TURN_AT ? least : 0;
      settling.set(true);
      position.set(withTiming(place + step, SETTLE, () => scheduleOnRN(settled, step)));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="memory-pager" style={styles.window}>
        {[earlier, memory, later].map(
          (page, at) =>
            page && (
              <Sliding key={page.id} place={place + at - 1} position={position} width={width}>
                <View
                  aria-hidden={page !== memory}
                  style={[styles.fill, page !== memory && !swiping && coveredStyle]}>
                  <MemoryPage memory={page} active={page === memory} />
                </View>
              </Sliding>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0, width: '100%' },
});
