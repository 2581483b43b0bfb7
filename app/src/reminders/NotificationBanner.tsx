import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { dismissInApp, useInAppNotifications } from '@/platform/notifications/notification';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { useJournalTheme } from '@/ui/theme';
import { openNotification } from './openNotification';

/** A notification that the system cannot show. It takes room of its own, and covers nothing. */
export function NotificationBanner(): ReactElement | null {
  const { colors } = useJournalTheme();
  const shown = useInAppNotifications((all) => all[0]);
  if (!shown) return null;
  const open = (): void => {
    dismissInApp(shown.id);
    openNotification(shown.route);
  };
  return (
    <View
      role="status"
      testID="notification"
      style={[
        styles.row,
        styles.banner,
        { backgroundColor: colors.amberTint, borderColor: colors.secondary },
      ]}>
      <Pressable
        role="button"
        style={({ pressed }) => [styles.row, styles.message, pressed && styles.pressed]}
        onPress={open}>
        <Icon source="bell-ring-outline" size={22} color={colors.secondary} />
        <View style={styles.words}>
          <Text variant="titleSmall">{shown.title}</Text>
          <Hint>{shown.body}</Hint>
        </View>
      </Pressable>
      <IconAction
        icon="close"
        label={t('reminders.dismiss')}
        onPress={() => dismissInApp(shown.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  banner: { borderTopWidth: 1 },
  message: { flex: 1, gap: 12, paddingLeft: 16, paddingVertical: 8 },
  words: { flex: 1 },
  pressed: { opacity: 0.7 },
});
