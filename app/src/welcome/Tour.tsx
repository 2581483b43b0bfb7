import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { setPreferences } from '@/journal/preferences';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { notifyError } from '@/ui/messages';
import { PixelText } from '@/ui/PixelText';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';
import { TourScene } from './TourScene';
import { TOUR_CARDS } from './tourScripts';

const finish = (): void => void setPreferences({ tourSeen: true }).catch(notifyError);

export function Tour(): ReactElement {
  const { colors } = useJournalTheme();
  const reducedMotion = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const last = shown === TOUR_CARDS.length - 1;
  const next = (): void =>
    pager.current?.scrollTo({ x: (shown + 1) * width, animated: !reducedMotion });
  return (
    <Screen
      title={t('common.appName')}
      leave="none"
      actions={
        <Button textColor={colors.onPrimaryContainer} onPress={finish}>
          {t('welcome.tour.skip')}
        </Button>
      }>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}>
        {width > 0 &&
          TOUR_CARDS.map((id, index) => (
            <ScrollView
              key={id}
              aria-hidden={index !== shown}
              tabIndex={index === shown ? 0 : -1}
              style={{ width }}
              contentContainerStyle={styles.card}>
              <TourScene card={id} width={width} isShown={index === shown} />
              <View style={styles.words}>
                <PixelText role="heading" aria-level={2} size={34} style={styles.centred}>
                  {t(`welcome.tour.${id}.title`)}
                </PixelText>
                <Text variant="bodyLarge" style={styles.centred}>
                  {t(`welcome.tour.${id}.text`)}
                </Text>
                {id === 'research' && (
                  <Hint variant="bodySmall" style={styles.centred}>
                    {t('welcome.tour.research.sources')}
                  </Hint>
                )}
              </View>
            </ScrollView>
          ))}
      </ScrollView>
      <View style={styles.footer}>
        <Hint aria-live="polite">
          {t('welcome.tour.position', { card: shown + 1, cards: TOUR_CARDS.length })}
        </Hint>
        <Button mode="contained" onPress={last ? finish : next}>
          {t(last ? 'welcome.tour.start' : 'welcome.tour.next')}
        </Button>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  words: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 20, paddingBottom: 4 },
  centred: { textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
  },
});
