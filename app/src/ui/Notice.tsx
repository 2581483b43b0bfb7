import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useConnection } from '@/platform/server/connection';
import { t } from '@/strings';
import { Button } from './Button';
import { useJournalTheme } from './theme';

interface Props {
  icon: string;
  text: string;
  actions?: { label: string; onPress: () => void }[];
}

/** An inline banner that says what is the matter and offers a way on. */
export function Notice({ icon, text, actions = [] }: Props): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors.amberTint }]}>
      <View style={styles.message}>
        <Icon source={icon} size={20} color={colors.secondary} />
        <Text variant="bodyMedium" style={styles.text}>
          {text}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Button key={label} textColor={colors.secondary} onPress={onPress}>
              {label}
            </Button>
          ))}
        </View>
      )}
    </View>
  );
}

export function OfflineNotice(): ReactElement | null {
  const online = useConnection((connection) => connection.online);
  return online ? null : <Notice icon="cloud-off-outline" text={t('common.offline')} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: 12 },
  message: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -8,
    paddingHorizontal: 4,
  },
});
