import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, useJournalTheme } from './theme';

interface Props {
  title: string;
  onDismiss: () => void;
  actions: ReactNode;
  /** False where the content is a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A Material dialog in the platform's modal, which holds the keyboard's focus as Paper's does not. */
export function Sheet({ title, onDismiss, actions, scroll = true, children }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.centre, { backgroundColor: colors.backdrop }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View
          style={[
            styles.dialog,
            {
              marginTop: top + 16,
              marginBottom: bottom + 16,
              backgroundColor: colors.elevation.level3,
            },
          ]}>
          <Text role="heading" variant="titleLarge" style={styles.title}>
            {title}
          </Text>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 20 },
  dialog: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 60,
    flexShrink: 1,
    borderRadius: 28,
    overflow: 'hidden',
  },
  title: { padding: 24, paddingBottom: 12 },
  content: { paddingHorizontal: 24, gap: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
    padding: 16,
  },
});
