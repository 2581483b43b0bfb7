import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { onSpaceBar } from '@/ui/spaceBar';
import { useJournalTheme } from '@/ui/theme';
import type { Pixels } from '@/world/pixels/Pixels';
import { Picture } from '@/world/render/Picture';

export const TILE_BORDER = 2;

interface Props {
  id: string;
  role: 'radio' | 'checkbox';
  name: string;
  captioned: boolean;
  checked: boolean;
  pixels: Pixels;
  scale: number;
  width: number;
  onChoose: (id: string) => void;
}

export const ChoiceTile = memo(function ChoiceTile({
  id,
  role,
  name,
  captioned,
  checked,
  pixels,
  scale,
  width,
  onChoose,
}: Props): ReactElement {
  const { colors, dark } = useJournalTheme();
  // Dark hair and skin would vanish on a dark tile, so tiles are light in either scheme.
  const [plain, lit, ink] = dark
    ? [colors.outline, colors.primary, colors.background]
    : [colors.surfaceVariant, colors.primaryContainer, colors.onSurface];
  return (
    <Pressable
      role={role}
      aria-label={name}
      aria-checked={checked}
      onPress={() => onChoose(id)}
      {...onSpaceBar(() => onChoose(id))}
      style={({ pressed }) => [
        styles.tile,
        {
          width,
          borderColor: checked ? colors.primary : 'transparent',
          backgroundColor: checked || pressed ? lit : plain,
        },
      ]}>
      <Picture pixels={pixels} scale={scale} />
      {captioned && (
        <Text variant="labelMedium" style={[styles.caption, { color: ink }]}>
          {name}
        </Text>
      )}
      {checked && (
        <View style={[styles.tick, { backgroundColor: colors.primary }]}>
          <Icon source="check" size={13} color={colors.onPrimary} />
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tile: {
    minHeight: 44,
    paddingVertical: 3,
    borderWidth: TILE_BORDER,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { textAlign: 'center', paddingTop: 4 },
  tick: { position: 'absolute', top: -6, right: -6, padding: 2, borderRadius: 10 },
});
