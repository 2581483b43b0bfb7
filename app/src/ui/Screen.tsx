import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/strings';
import { useActivity } from './activity';
import { IconAction } from './IconAction';
import { InBar } from './InBar';
import { goBack } from './navigation';
import { PixelText } from './PixelText';
import { useJournalTheme } from './theme';

interface Props {
  title: string;
  /** The button at the start of the app bar. */
  leave?: 'back' | 'close' | 'none';
  onLeave?: () => void;
  actions?: ReactNode;
  /** Puts the content in a padded, scrolling column. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A still line: Paper's moving one loops for ever if it is removed before it has been measured. */
function ActivityLine(): ReactElement | null {
  const { colors } = useJournalTheme();
  const busy = useActivity((count) => count > 0);
  return busy ? <View style={[styles.line, { backgroundColor: colors.primary }]} /> : null;
}

export function Screen({
  title,
  leave = 'back',
  onLeave = goBack,
  actions,
  scroll = false,
  children,
}: Props): ReactElement {
  const { colors } = useJournalTheme();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}>
      <View
        style={[
          styles.bar,
          { paddingTop: top, minHeight: 60 + top, backgroundColor: colors.elevation.level2 },
        ]}>
        {leave !== 'none' && (
          <IconAction
            icon={leave === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${leave}`)}
            onPress={onLeave}
          />
        )}
        <PixelText
          role="heading"
          numberOfLines={2}
          size={30}
          maxFontSizeMultiplier={1}
          style={[styles.title, leave === 'none' && styles.firstTitle]}>
          {title}
        </PixelText>
        <InBar>{actions}</InBar>
        <ActivityLine />
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingRight: 8 },
  title: { flex: 1, minWidth: 0 },
  firstTitle: { marginLeft: 12 },
  line: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2 },
  column: { padding: 16, gap: 16, flexGrow: 1 },
});
