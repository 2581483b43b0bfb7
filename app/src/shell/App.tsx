import { useEffect, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { runClock } from '@/platform/clock';
import { watchNetwork } from '@/platform/server/connection';
import { textScale } from '@/platform/display/textScale';
import { FailureGuard } from '@/ui/FailureGuard';
import { buildTheme, COLUMN_WIDTH } from '@/ui/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { Frame } from './Frame';
import { launch } from './launch';

const PAPER_SETTINGS = {
  icon: (props: ComponentProps<typeof DecorativeIcon>) => <DecorativeIcon {...props} />,
};

function Launch(): ReactElement | null {
  const [outcome, setOutcome] = useState<'ready' | { error: unknown }>();
  useEffect(() => {
    launch().then(
      () => setOutcome('ready'),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);
  if (typeof outcome === 'object') throw outcome.error;
  return outcome ? <Frame /> : null;
}

export function App(): ReactElement {
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(() => buildTheme(dark, textScale()), [dark]);
  useEffect(runClock, []);
  useEffect(watchNetwork, []);
  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: theme.colors.surround }]}>
      <SafeAreaProvider>
        <View style={[styles.column, { backgroundColor: theme.colors.background }]}>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="auto" />
            <FailureGuard>
              <Launch />
            </FailureGuard>
          </PaperProvider>
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
