// The screens, and below them the strip and the tab bar, which navigation never remounts.
import { use, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScopeContext } from '@/journal/scope';
import { notifications } from '@/platform/notifications/notifications';
import { NotificationBanner } from '@/reminders/NotificationBanner';
import { openNotification } from '@/reminders/openNotification';
import { t } from '@/strings';
import { MessageHost } from '@/ui/MessageHost';
import { navigator, useCurrentRoute, type TabRoutes } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { useIsOnboarded } from '@/welcome/step';
import { WalkStrip } from '@/world/strip/WalkStrip';
import { links } from './links';
import { Screens } from './Screens';
import { startServices } from './services';
import { isTab, TabBar } from './TabBar';

const DOCUMENT_TITLE = { formatter: (): string => t('common.appName') };

const noteRoute = (): void => useCurrentRoute.setState(navigator.getCurrentRoute() ?? null, true);

function Footer(): ReactElement {
  const { colors } = useJournalTheme();
  const { bottom } = useSafeAreaInsets();
  const route = useCurrentRoute((current) => current?.name);
  const hasStage = useCurrentRoute(
    (current) =>
      current?.name === 'Life' && (current.params as TabRoutes['Life']).section === 'life',
  );
  // Play my life is its own walk, and keeps clear of the system's bar alone.
  if (route === 'Play' || route === 'Week')
    return <View style={{ height: bottom, backgroundColor: colors.sceneInk }} />;
  return (
    <View style={{ paddingBottom: bottom, backgroundColor: colors.elevation.level2 }}>
      <WalkStrip hidden={hasStage} />
      <TabBar current={isTab(route) ? route : null} />
    </View>
  );
}

export function Frame(): ReactElement {
  const { colors, dark } = useJournalTheme();
  const onboarded = useIsOnboarded();
  const scope = use(ScopeContext);
  const [canNavigate, setCanNavigate] = useState(false);
  useEffect(() => () => useCurrentRoute.setState(null, true), []);
  useEffect(() => {
    if (!scope || !onboarded || !canNavigate) return;
    startServices(scope);
    return notifications.onTap(openNotification);
  }, [scope, onboarded, canNavigate]);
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
          onReady={() => {
            noteRoute();
            setCanNavigate(true);
          }}
          onStateChange={noteRoute}>
          <Screens onboarded={onboarded} />
        </NavigationContainer>
        <MessageHost />
      </View>
      <NotificationBanner />
      <Footer />
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
