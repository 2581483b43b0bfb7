// The screens, and below them the strip and the tab bar, which navigation never remounts.
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useJournal } from '@/journal/store';
import { NotificationBanner } from '@/reminders/NotificationBanner';
import { t } from '@/strings';
import { MessageHost } from '@/ui/MessageHost';
import { navigator } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { useIsOnboarded } from '@/welcome/step';
import { WalkStrip } from '@/world/strip/WalkStrip';
import { links } from './links';
import { Runners } from './Runners';
import { Screens } from './Screens';
import { isTab, TabBar } from './TabBar';

const DOCUMENT_TITLE = { formatter: (): string => t('common.appName') };

export function Frame(): ReactElement {
  const { colors, dark } = useJournalTheme();
  const { bottom } = useSafeAreaInsets();
  const onboarded = useIsOnboarded();
  const journalId = useJournal((state) => state.journal?.id);
  const [route, setRoute] = useState<string>();
  const noteRoute = (): void => setRoute(navigator.getCurrentRoute()?.name);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark],
  );
  return (
    <>
      <View role="main" style={styles.screens}>
        <NavigationContainer
          ref={navigator}
          linking={links}
          theme={theme}
          documentTitle={DOCUMENT_TITLE}
          onReady={noteRoute}
          onStateChange={noteRoute}>
          <Screens onboarded={onboarded} />
        </NavigationContainer>
        <MessageHost />
      </View>
      <NotificationBanner />
      {/* Play my life is its own walk, and keeps clear of the system's bar alone. */}
      {route === 'Play' ? (
        <View style={{ height: bottom, backgroundColor: colors.sceneInk }} />
      ) : (
        <View style={{ paddingBottom: bottom, backgroundColor: colors.elevation.level2 }}>
          <WalkStrip />
          <TabBar current={isTab(route) ? route : null} />
        </View>
      )}
      {onboarded && route !== undefined && <Runners key={journalId} />}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
