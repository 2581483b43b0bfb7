import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { coveredStyle } from '@/platform/display/quirks';
import { FailureGuard } from '@/ui/FailureGuard';

/** Wraps every screen and tab. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <View style={[styles.fill, !focused && coveredStyle]}>
      <FailureGuard>{children}</FailureGuard>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
