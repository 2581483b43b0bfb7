import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { t } from '@/strings';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { useJournalTheme } from '@/ui/theme';
import { readDraft, type HomeDraft, type YearRange } from './homeDrafts';
import { PlacePreview } from './PlacePreview';

const YEAR_DIGITS = 4;

interface Props {
  home: HomeDraft;
  range: YearRange;
  /** Until Save has been tried, a half-typed year is not an error. */
  saveTried: boolean;
  onChange: (home: HomeDraft) => void;
  onChoosePlace: () => void;
  onRemove: () => void;
}

export function HomeCard({
  home,
  range,
  saveTried,
  onChange,
  onChoosePlace,
  onRemove,
}: Props): ReactElement {
  const { colors } = useJournalTheme();
  const place = t(`places.names.${home.place}`);
  const { problems } = readDraft(home, range);
  return (
    <View
      testID="home"
      role="group"
      aria-label={place}
      style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={t('places.change', { place })}
          onPress={onChoosePlace}
          style={({ pressed }) => [styles.place, pressed && styles.pressed]}>
          <PlacePreview place={home.place} width={80} />
          <Text variant="titleMedium" style={styles.name}>
            {place}
          </Text>
          <Icon source="menu-down" size={24} />
        </Pressable>
        <IconAction
          icon="delete-outline"
          label={t('places.remove', { place })}
          onPress={onRemove}
        />
      </View>
      <View style={styles.years}>
        {(['start', 'end'] as const).map((field) => {
          const problem = (saveTried || home[field].length >= YEAR_DIGITS) && problems[field];
          return (
            <Field
              key={field}
              label={t(`places.${field}Year`)}
              value={home[field]}
              onChangeText={(typed) => onChange({ ...home, [field]: typed })}
              error={problem ? t(`places.problems.${problem}`, { ...range }) : null}
              inputMode="numeric"
              maxLength={12}
              style={{ backgroundColor: colors.elevation.level1 }}
              containerStyle={styles.year}
            />
          );
        })}
      </View>
      {home.end === '' && <Hint variant="bodySmall">{t('places.stillHere')}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, padding: 12, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.7 },
  name: { flexShrink: 1, marginLeft: 12 },
  years: { flexDirection: 'row', gap: 12 },
  year: { flex: 1 },
});
