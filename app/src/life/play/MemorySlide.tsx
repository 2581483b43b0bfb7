import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { Thread, ToldMemory } from '@core/story/story';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import { quotationOf } from '@/world/chapter/episodes';
import { Emblem } from './Emblems';
import { useIsRoomy } from './Plate';
import { SlideMedia } from './SlideMedia';

/** In letters. */
const LONGEST = { large: 160, medium: 420 };

interface Props {
  told: ToldMemory;
  thread?: Thread;
  date: string;
  playing: boolean;
  /** Where given, a heavy memory stays folded until it is asked for. */
  onUnfold?: () => void;
}

/** A memory in the user's own words: an instant print, or for a heavy one a card the colour of dusk. */
export function MemorySlide({ told, thread, date, playing, onUnfold }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const { memory } = told;
  const isHeavy = told.tone === 'heavy';
  const [isFolded, setFolded] = useState(isHeavy && !!onUnfold);
  const isRoomy = useIsRoomy() && memory.mediaRefs.length === 0;
  const [paper, color, borderColor] = isHeavy
    ? [colors.sceneInk, colors.onScene, colors.outline]
    : [colors.onScene, colors.sceneInk, colors.sceneInk];
  const words = quotationOf(told);
  const isLarge = isRoomy && words.length <= LONGEST.large;
  const variant = isLarge
    ? 'titleLarge'
    : words.length <= LONGEST.medium
      ? 'bodyLarge'
      : 'bodyMedium';

  return (
    <View style={[styles.print, { backgroundColor: paper, borderColor }]}>
      {!isFolded && <SlideMedia memory={memory} playing={playing} ink={color} />}
      <View style={styles.heading}>
        {!isFolded && <Emblem told={told} />}
        <PixelText role="heading" size={28} style={[styles.date, { color }]}>
          {date}
        </PixelText>
        {memory.starred && (
          <View accessible role="img" aria-label={t('play.starred')}>
            <Icon source="star" size={24} color={isHeavy ? color : colors.flame} />
          </View>
        )}
      </View>
      {isFolded ? (
        <>
          <Text variant="bodyLarge" style={{ color }}>
            {t('play.folded')}
          </Text>
          <Button
            mode="outlined"
            textColor={color}
            onPress={() => {
              setFolded(false);
              onUnfold?.();
            }}>
            {t('play.unfold')}
          </Button>
        </>
      ) : (
        <>
          {memory.question ? (
            <UserText variant="bodyMedium" style={{ color }}>
              {memory.question}
            </UserText>
          ) : null}
          {memory.title && memory.title !== words ? (
            <UserText variant="titleMedium" style={{ color }}>
              {memory.title}
            </UserText>
          ) : null}
          {words ? (
            <UserText variant={variant} style={{ color }}>
              {t('common.quoted', { text: words })}
            </UserText>
          ) : null}
          {thread && (
            <Text variant="labelLarge" style={{ color }}>
              {t('play.thread', { word: thread.word, count: thread.days })}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  print: { alignSelf: 'stretch', padding: 14, gap: 8, borderWidth: 3, borderRadius: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  date: { flex: 1 },
});
