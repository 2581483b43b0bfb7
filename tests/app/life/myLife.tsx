// My Life as a phone of 1080 by 2400 pixels shows it, on a clock that the test moves.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { STARTING_LOOK } from '@core/looks';
import { buildMemory, memoryIdFor } from '@core/memories';
import { useClock } from '@/platform/clock';
import { MyLifeScreen } from '@/shell/MyLifeScreen';
import { TabBar } from '@/shell/TabBar';
import { buildTheme } from '@/ui/theme';
import { fullCompany } from '../../world/fullCompany';
import { inScope, openTestScope } from '../scope';

export const YEAR = 2021;
export const PHONE = { width: 1080 / 2.625, height: 2400 / 2.625, scale: 2.625, fontScale: 1 };
/** The status bar, the app bar, the top tabs and the tab bar. */
const BARS = 24 + 60 + 48 + 68;
const Tab = createBottomTabNavigator();

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** `memories` are `[month and day, fields]`. The whole company has been there for years. */
export async function openMyLife({ place, hour, memories }) {
  jest.useFakeTimers({
    now: new Date(2027, 0, 6, hour),
    doNotFake: ['queueMicrotask', 'nextTick'],
  });
  // The tabs library logs whenever it has no layout.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  useClock.setState({ now: new Date(), today: '2027-01-06', foreground: true });
  Dimensions.set({ window: PHONE, screen: PHONE });

  const filling = (async () => {
    const { journal } = await openTestScope(expect.getState().currentTestName.replace(/\W/g, ''));
    await journal.put('avatar', {
      id: 'avatar',
      look: STARTING_LOOK,
      hatsByYear: { 2000: 'straw' },
    });
    await journal.put('homes', { id: 'homes', currentPlace: place, residences: [] });
    for (const { id, species, look } of fullCompany()) {
      const kind = species === 'human' ? 'friend' : species;
      const dates = { startDate: '2015-01-01', endDate: null, ended: false };
      await journal.put('person', { id, name: `Walker${id}`, kind, look, ...dates });
    }
    for (const [day, fields] of memories) {
      const date = `${YEAR}-${day}`;
      const made = { id: memoryIdFor(date, day), kind: 'text', date, createdOn: date, ...fields };
      await journal.put('memory', buildMemory(made, new Date()));
    }
  })();
  await Promise.all([filling, pass(2000)]);

  render(
    <PaperProvider theme={buildTheme(false, 1)} settings={{ icon: () => null }}>
      <NavigationContainer>
        <Tab.Navigator
          tabBar={() => <TabBar current="Life" />}
          screenOptions={{ headerShown: false }}>
          <Tab.Screen
            name="Life"
            component={MyLifeScreen}
            initialParams={{ section: 'life', year: YEAR }}
          />
        </Tab.Navigator>
      </NavigationContainer>
    </PaperProvider>,
    inScope,
  );
  const layout = { x: 0, y: 0, width: PHONE.width, height: PHONE.height - BARS };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    await act(async () => view.props.onLayout({ nativeEvent: { layout }, persist() {} }));
  }
  await pass(100);
}
