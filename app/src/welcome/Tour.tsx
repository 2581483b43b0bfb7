import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { setPreferences } from '@/journal/preferences';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { notifyError } from '@/ui/messages';
import { PixelText } from '@/ui/PixelText';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';

const CARDS = [
  { id: 'daily', icon: 'timer-outline' },
  { id: 'chapters', icon: 'book-open-page-variant-outline' },
  { id: 'capsules', icon: 'email-lock-outline' },
  { id: 'private', icon: 'shield-check-outline' },
  { id: 'research', icon: 'flask-outline' },
] as const;

const finish = (): void => void setPreferences({ tourSeen: true }).catch(notifyError);

export function Tour(): ReactElement {
  const { colors } = useJournalTheme();
  const reducedMotion = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const last = shown === CARDS.length - 1;
  const next = (): void =>
    pager.current?.scrollTo({ x: (shown + 1) * width, animated: !reducedMotion });
  return (
    <Screen
      title={t('common.appName')}
      leave="none"
      actions={<Button onPress={finish}>{t('welcome.tour.skip')}</Button>}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}>
        {width > 0 &&
          CARDS.map(({ id, icon }, index) => (
            <ScrollView
              key={id}
              aria-hidden={index !== shown}
              tabIndex={index === shown ? 0 : -1}
              style={{ width }}
              contentContainerStyle={styles.card}>
              <View style={[styles.emblem, { backgroundColor: colors.primaryContainer }]}>
                <Icon source={icon} size={48} color={colors.primary} />
              </View>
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
            </ScrollView>
          ))}
      </ScrollView>
      <View style={styles.footer}>
        <Hint aria-live="polite">
          {t('welcome.tour.position', { card: shown + 1, cards: CARDS.length })}
        </Hint>
        <Button mode="contained" onPress={last ? finish : next}>
          {t(last ? 'welcome.tour.start' : 'welcome.tour.next')}
        </Button>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
  emblem: { padding: 24, borderRadius: 28 },
  centred: { textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
  },
});
