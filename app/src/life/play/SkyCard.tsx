import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { dayOfMonth } from '@core/days';
import { InBar } from '@/ui/InBar';
import { quotationOf, type Slide } from '@/world/chapter/episodes';
import { drawBalloons, drawHotAirBalloon } from '@/world/props/balloons';
import { Picture } from '@/world/render/Picture';
import type { StageSize } from '../stage/stageSize';

const ENTRANCES = {
  bright: {
    animationName: { from: { opacity: 0, transform: [{ translateY: 24 }] } },
    animationDuration: 500,
    animationTimingFunction: 'ease-out',
  },
  plain: { animationName: { from: { opacity: 0 } }, animationDuration: 350 },
  heavy: { animationName: { from: { opacity: 0 } }, animationDuration: 1200 },
} satisfies Record<string, CSSStyle<ViewStyle>>;

/** In points: what a screen needs for balloons to fit over a short card, and over one with a picture. */
const HEADROOM = { words: 700, picture: 900 };
const SHORT_CARD = 200;

/** Two bunches carry a bright memory, and a hot-air balloon a happy ending. */
function Balloons({ slide, size }: Omit<Props, 'children'>): ReactElement | null {
  const { card, day, told, tone, hushed } = slide;
  const isEnding = card === 'today' && !hushed;
  const isCarried = tone === 'bright' && !!told && quotationOf(told).length <= SHORT_CARD;
  const pictures = useMemo(() => {
    if (isEnding) return [drawHotAirBalloon()];
    return isCarried ? [0, 2].map((step) => drawBalloons(dayOfMonth(day) + step)) : [];
  }, [isEnding, isCarried, day]);
  const hasPicture = told?.memory.mediaRefs.some(({ type }) => type !== 'audio');
  const hasRoom = size.height * size.scale >= HEADROOM[hasPicture ? 'picture' : 'words'];
  if (!hasRoom || pictures.length === 0) return null;
  return (
    <View testID="balloons" style={isCarried && styles.corners}>
      {pictures.map((pixels, at) => (
        <Picture key={at} pixels={pixels} scale={size.scale} />
      ))}
    </View>
  );
}

interface Props {
  slide: Slide;
  size: StageSize;
  children: ReactNode;
}

/** Hangs a slide's words in the sky over the walk, in the manner that suits its tone. */
export function SkyCard({ slide, size, children }: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  const { card, tone = 'plain' } = slide;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.sky}>
      <Animated.View testID={`slide-${card}`} style={!reducedMotion && ENTRANCES[tone]}>
        <View testID={card === 'memory' ? `tone-${tone}` : undefined} style={styles.card}>
          <Balloons slide={slide} size={size} />
          {card === 'memory' ? children : <InBar>{children}</InBar>}
        </View>
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, paddingHorizontal: 20, paddingVertical: 8, justifyContent: 'center' },
  card: { alignItems: 'center' },
  corners: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
