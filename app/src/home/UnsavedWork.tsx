import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { excerpt } from '@core/text';
import { t } from '@/strings';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import { useUnsavedWork } from './useUnsavedWork';

const EXCERPT_LENGTH = 80;

/** A row for each draft, which opens it. */
export function UnsavedWork(): ReactElement | null {
  const { colors } = useJournalTheme();
  const work = useUnsavedWork();
  if (work.length === 0) return null;
  return (
    <View style={[styles.list, { backgroundColor: colors.amberTint }]}>
      {work.map(({ key, icon, title, detail, isKept, open }) => (
        <Pressable
          key={key}
          role="button"
          testID="unsaved"
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          onPress={open}>
          <Icon source={icon} size={20} color={colors.secondary} />
          <View style={styles.words}>
            <Text variant="titleSmall">{isKept ? title : t('home.unsaved.notKept')}</Text>
            {detail ? (
              <UserText
                variant="bodyMedium"
                numberOfLines={1}
                style={{ color: colors.onSurfaceVariant }}>
                {excerpt(detail, EXCERPT_LENGTH)}
              </UserText>
            ) : null}
          </View>
          <Icon source="chevron-right" size={20} color={colors.secondary} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: 12, paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  words: { flex: 1 },
  pressed: { opacity: 0.6 },
});
