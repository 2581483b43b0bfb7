import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import type { Signpost, Walk } from '@/world/chapter/plan';
import { readingsOf } from '@/world/chapter/readings';
import { STAGE } from '@/world/places/place';
import { useScene } from '@/world/render/Scene';
import { signpostHeading, signpostWords } from '../signpostWords';

import { useMoment } from './useMoment';

const SIGNPOST_TOP = 79;
const WIDTH = 216;
const EDGE = 8;
const MOST_GROWTH = 1.4;
/** Art pixels between the signpost and the bubble, which clears the tallest hat. */
const RISE = 9;
const TAIL = [14, 8];

interface Props {
  walk: Walk;
  onOpen: (signpost: Signpost) => void;
}

/** The date and first words of the signpost that the avatar is at. */
export function Caption({ walk, onOpen }: Props): ReactElement | null {
  const { colors, textScale } = useJournalTheme();
  // The sky has little room, and the list gives the same words at any size.
  const growth = Math.min(MOST_GROWTH, textScale * useWindowDimensions().fontScale);
  const { clock, width, scale } = useScene();
  const readings = useMemo(() => readingsOf(walk), [walk]);
  const moments = useMemo(() => readings.flatMap(({ from, to }) => [from, to]), [readings]);
  const time = useMoment(clock, moments);
  const signpost = readings.findLast(({ from, to }) => from <= time && time < to)?.signpost;
  if (!signpost) return null;

  const postX = walk.signpostX * scale;
  const left = Math.min(postX - WIDTH / 2, width * scale - WIDTH - EDGE);
  const paper = { backgroundColor: colors.onScene, borderColor: colors.sceneInk };
  return (
    <View style={[styles.caption, { left, bottom: (STAGE.height - SIGNPOST_TOP + RISE) * scale }]}>
      <Pressable
        role="button"
        tabIndex={-1}
        testID="signpost-caption"
        style={({ pressed }) => [styles.bubble, paper, pressed && styles.pressed]}
        onPress={() => onOpen(signpost)}>
        <PixelText size={24} numberOfLines={1} style={{ color: colors.sceneInk }}>
          {signpostHeading(signpost)}
        </PixelText>
        <Text
          numberOfLines={growth > 1.1 ? 1 : 2}
          allowFontScaling={false}
          style={{ color: colors.sceneInk, fontSize: 14 * growth, lineHeight: 19 * growth }}>
          {signpostWords(signpost)}
        </Text>
      </Pressable>
      {TAIL.map((across, step) => (
        <View
          key={across}
          style={[
            styles.tail,
            paper,
            { width: across, left: postX - left - across / 2, bottom: -4 * (step + 1) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', width: WIDTH, alignItems: 'center', pointerEvents: 'box-none' },
  bubble: {
    minWidth: 110,
    maxWidth: WIDTH,
    minHeight: 44,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: 6,
  },
  tail: { position: 'absolute', height: 6, borderWidth: 2, borderTopWidth: 0 },
  pressed: { opacity: 0.8 },
});
