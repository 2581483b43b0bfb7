import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { SegmentedButtons } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useYearStory } from '@/journal/yearStory';
import { saveDocument } from '@/platform/documents/documents';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { InBar } from '@/ui/InBar';
import type { ScreenProps } from '@/ui/navigation';
import { OptionRow } from '@/ui/OptionRow';
import { PixelText } from '@/ui/PixelText';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';
import type { Keepsake } from './keepsakes';
import { KINDS, useKeepsake, type Kind } from './useKeepsake';
import { LOOP } from './yearLoop';

export function KeepsakeScreen({ route }: ScreenProps<'Keepsake'>): ReactElement {
  const { colors } = useJournalTheme();
  const { year } = route.params;
  const story = useYearStory(year);
  const [kind, setKind] = useState<Kind>('loop');
  const [withHardDays, setWithHardDays] = useState(false);
  const { keepsake, preview, percent } = useKeepsake(story, kind, withHardDays, useReducedMotion());
  const save = useAction(({ name, mimeType, bytes }: Keepsake) =>
    saveDocument(name, mimeType, async (write) => write(bytes)),
  );
  const isDownload = Platform.OS === 'web';
  return (
    <Screen title={t('keepsake.screen', { year })}>
      <ScrollView tabIndex={0}>
        <View style={styles.column}>
          <InBar>
            <SegmentedButtons
              value={kind}
              onValueChange={setKind}
              buttons={KINDS.map((value) => ({
                value,
                label: t(`keepsake.kinds.${value}`),
                labelStyle: styles.segment,
              }))}
            />
          </InBar>
          <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
            {preview ? (
              <Image
                testID="keepsake-preview"
                source={preview}
                cachePolicy="none"
                contentFit="contain"
                accessibilityLabel={t(`keepsake.described.${kind}`, { year })}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <View
                accessible
                role="progressbar"
                aria-label={t('keepsake.making', { year })}
                aria-valuenow={percent}
                style={styles.making}>
                <PixelText size={30}>{t('keepsake.making', { year })}</PixelText>
                <View style={[styles.track, { borderColor: colors.primary }]}>
                  <View
                    style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.primary }}
                  />
                </View>
              </View>
            )}
          </View>
          <Hint>{t('keepsake.private')}</Hint>
        </View>
        {kind === 'loop' && story?.memories.some(({ tone }) => tone === 'heavy') && (
          <OptionRow
            title={t('keepsake.hardDays')}
            description={t('keepsake.hardDaysHint')}
            on={withHardDays}
            onPress={() => setWithHardDays(!withHardDays)}
          />
        )}
      </ScrollView>
      <View style={styles.column}>
        <ErrorText>{save.error}</ErrorText>
        <Button
          mode="contained"
          icon={isDownload ? 'download' : 'share-variant'}
          disabled={!keepsake}
          loading={save.busy}
          onPress={() => keepsake && void save.run(keepsake)}>
          {t(isDownload ? 'keepsake.download' : 'keepsake.share')}
        </Button>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: 16, paddingVertical: 12, gap: 12 },
  segment: { paddingVertical: 3 },
  frame: { aspectRatio: LOOP.width / LOOP.height, borderRadius: 12, overflow: 'hidden' },
  making: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  track: { width: '60%', height: 16, padding: 2, borderWidth: 2 },
});
