import { useEffect, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScopeContext } from '@/journal/scope';
import { useSession, watchSession } from '@/journal/session';
import { runClock } from '@/platform/clock';
import { watchNetwork } from '@/platform/server/connection';
import { textScale } from '@/platform/display/quirks';
import { FailureGuard } from '@/ui/FailureGuard';
import { dismissMessages } from '@/ui/messages';
import { buildTheme, COLUMN_WIDTH } from '@/ui/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { Frame } from './Frame';
import { launch } from './launch';

const PAPER_SETTINGS = {
  icon: (props: ComponentProps<typeof DecorativeIcon>) => <DecorativeIcon {...props} />,
};

/** Keyed by the account, so that no screen's state outlives a sign-out. */
function AccountFrame(): ReactElement {
  const scope = useSession((session) => session.scope);
  useEffect(() => scope?.onEnd(dismissMessages), [scope]);
  return (
    <ScopeContext key={scope?.account.getState().id} value={scope}>
      <Frame />
    </ScopeContext>
  );
}

function Launch(): ReactElement | null {
  const [outcome, setOutcome] = useState<'ready' | { error: unknown }>();
  useEffect(() => {
    launch().then(
      () => setOutcome('ready'),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);
  if (typeof outcome === 'object') throw outcome.error;
  return outcome ? <AccountFrame /> : null;
}

export function App(): ReactElement {
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(() => buildTheme(dark, textScale()), [dark]);
  useEffect(runClock, []);
  useEffect(watchNetwork, []);
  useEffect(watchSession, []);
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
