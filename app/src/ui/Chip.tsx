import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { onSpaceBar } from './spaceBar';
import { useJournalTheme } from './theme';

interface Props {
  label: string;
  /** Its accessible name, where the label alone does not say enough. */
  name?: string;
  role?: 'button' | 'checkbox' | 'radio';
  checked?: boolean;
  /** An icon's name, or a picture. */
  icon?: ReactNode;
  onPress: () => void;
}

/** A one-tap label. Paper's is too small for a thumb, and cuts large text short. */
export function Chip({
  label,
  name,
  role = 'button',
  checked,
  icon,
  onPress,
}: Props): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <Pressable
      role={role}
      aria-label={name ?? label}
      aria-checked={checked}
      {...(role !== 'button' && onSpaceBar(onPress))}
      style={({ pressed }) => [
        styles.chip,
        { borderColor: checked ? colors.primary : colors.outline },
        checked && styles.checked,
        (pressed || checked) && { backgroundColor: colors.primaryContainer },
      ]}
      onPress={onPress}>
      {typeof icon === 'string' ? <Icon source={icon} size={18} color={colors.primary} /> : icon}
      <Text variant="labelLarge" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface ChoiceProps<Id> {
  label: string;
  ids: readonly Id[];
  chosen: Id;
  nameOf: (id: Id) => string;
  iconOf?: (id: Id) => ReactNode;
  onChoose: (id: Id) => void;
}

/** One of a few. */
export function ChipChoice<Id extends string>({
  label,
  ids,
  chosen,
  nameOf,
  iconOf,
  onChoose,
}: ChoiceProps<Id>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {ids.map((id) => (
        <Chip
          key={id}
          role="radio"
          label={nameOf(id)}
          icon={iconOf?.(id)}
          checked={id === chosen}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: 44,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 12,
  },
  checked: { borderWidth: 2, paddingHorizontal: 9, paddingVertical: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
