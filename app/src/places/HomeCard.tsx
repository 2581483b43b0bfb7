import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { PlaceId } from '@core/looks';
import { t } from '@/strings';
import { IconAction } from '@/ui/IconAction';
import { useJournalTheme } from '@/ui/theme';
import { PlacePreview } from './PlacePreview';

interface Props {
  testID: string;
  place: PlaceId;
  onChoosePlace: () => void;
  onRemove: () => void;
  children: ReactNode;
}

export function HomeCard({
  testID,
  place,
  onChoosePlace,
  onRemove,
  children,
}: Props): ReactElement {
  const { colors } = useJournalTheme();
  const name = t(`places.names.${place}`);
  return (
    <View
      testID={testID}
      role="group"
      aria-label={name}
      style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={t('places.change', { place: name })}
          onPress={onChoosePlace}
          style={({ pressed }) => [styles.place, pressed && styles.pressed]}>
          <PlacePreview place={place} width={80} />
          <Text variant="titleMedium" style={styles.name}>
            {name}
          </Text>
          <Icon source="menu-down" size={24} />
        </Pressable>
        <IconAction
          icon="delete-outline"
          label={t('places.remove', { place: name })}
          onPress={onRemove}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, padding: 12, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.7 },
  name: { flexShrink: 1, marginLeft: 12 },
});
