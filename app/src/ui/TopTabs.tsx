import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Tabs,
  TabScreen,
  TabsProvider,
  useTabIndex,
  useTabNavigation,
} from 'react-native-paper-tabs';
import { useLatest } from '@/async/useLatest';
import { markCurrentTab } from '@/platform/display/quirks';
import { useBarTheme } from './InBar';

interface Props<Key extends string> {
  tabs: readonly { key: Key; label: string }[];
  selected: Key;
  onSelect: (key: Key) => void;
  /** For more tabs than fit side by side. */
  scrollable?: boolean;
  /** The selected tab's content. */
  children: ReactNode;
}

/** The library keeps its own index, which has to follow a link or a Back as well as a tap. */
function FollowSelection({ index }: { index: number }): null {
  const shown = useTabIndex();
  const show = useTabNavigation();
  const follow = useLatest((wanted: number) => wanted !== shown && show(wanted));
  useEffect(() => void follow(index), [follow, index]);
  return null;
}

export function TopTabs<Key extends string>({
  tabs,
  selected,
  onSelect,
  scrollable,
  children,
}: Props<Key>): ReactElement {
  const { colors, fonts } = useBarTheme();
  const index = tabs.findIndex(({ key }) => key === selected);
  const frame = useRef<View>(null);
  useEffect(() => {
    if (frame.current) markCurrentTab(frame.current, tabs.length, index);
  }, [tabs.length, index]);
  return (
    <View ref={frame} style={styles.page}>
      <TabsProvider
        defaultIndex={index}
        onChangeIndex={(next) => next !== index && onSelect(tabs[next]!.key)}>
        <FollowSelection index={index} />
        <Tabs
          disableSwipe
          uppercase={false}
          showLeadingSpace={false}
          mode={scrollable ? 'scrollable' : 'fixed'}
          style={{ backgroundColor: colors.elevation.level2 }}
          // The library dims unselected labels below a readable contrast.
          tabLabelStyle={{ ...fonts.titleSmall, opacity: 1 }}>
          {tabs.map(({ key, label }) => (
            <TabScreen key={key} label={label}>
              <View style={styles.page}>{key === selected && children}</View>
            </TabScreen>
          ))}
        </Tabs>
      </TabsProvider>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
