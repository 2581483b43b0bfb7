import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomNavigation, TouchableRipple } from 'react-native-paper';
import { coveredStyle } from '@/platform/display/quirks';
import { t } from '@/strings';
import { useBarTheme } from '@/ui/InBar';
import { navigator, type TabRoutes } from '@/ui/navigation';

type TabName = keyof TabRoutes;

const ICONS: Record<TabName, string> = {
  Home: 'home',
  Life: 'book-open-page-variant',
  Settings: 'cog',
};
const TABS = (Object.keys(ICONS) as TabName[]).map((key) => ({
  key,
  title: t(`common.tabs.${key}`),
  accessibilityLabel: t(`common.tabs.${key}`),
  focusedIcon: ICONS[key],
  unfocusedIcon: `${ICONS[key]}-outline`,
}));
/** The frame applies the bottom inset once, for the strip as well. */
const NO_INSETS = { bottom: 0 };

export const isTab = (route: string | undefined): route is TabName =>
  TABS.some(({ key }) => key === route);

const Bar = memo(function Bar({ selected }: { selected: TabName }): ReactElement {
  const theme = useBarTheme();
  return (
    <BottomNavigation.Bar
      navigationState={{ index: TABS.findIndex(({ key }) => key === selected), routes: TABS }}
      keyboardHidesNavigationBar={false}
      safeAreaInsets={NO_INSETS}
      theme={theme}
      labelMaxFontSizeMultiplier={theme.mostTextGrowth}
      style={styles.bar}
      // Paper marks the selected tab in a way that browsers never see.
      renderTouchable={({ key, route, ...props }) => (
        <TouchableRipple key={key} {...props} aria-selected={route.key === selected}>
          {props.children}
        </TouchableRipple>
      )}
      onTabPress={({ route }) =>
        navigator.dispatch({ type: 'NAVIGATE', payload: { name: route.key, merge: true } })
      }
    />
  );
});

/** Folded away rather than unmounted under other screens, so that coming back costs nothing. */
export function TabBar({ current }: { current: TabName | null }): ReactElement {
  const [selected, setSelected] = useState<TabName>('Home');
  if (current && current !== selected) setSelected(current);
  return (
    <View role="navigation" aria-hidden={!current} style={!current && styles.folded}>
      <View style={!current && coveredStyle}>
        <Bar selected={selected} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 68, justifyContent: 'center', overflow: 'hidden' },
  folded: { height: 0, overflow: 'hidden' },
});
