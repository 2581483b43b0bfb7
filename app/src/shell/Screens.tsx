// `getComponent` leaves each screen's code unloaded until it is first opened.
import type { ReactElement } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AchievementsScreen } from '@/achievements/AchievementsScreen';
import { AvatarScreen } from '@/avatar/AvatarScreen';
import { CapsuleListScreen } from '@/capsules/CapsuleListScreen';
import { CapsuleScreen } from '@/capsules/CapsuleScreen';
import { DailyScreen } from '@/capture/DailyScreen';
import { LogScreen } from '@/diagnostics/LogScreen';
import { InboxScreen } from '@/friends/InboxScreen';
import { SharedMemoryScreen } from '@/friends/SharedMemoryScreen';
import { HomeScreen } from '@/home/HomeScreen';
import { EarlierJournalScreen } from '@/journals/EarlierJournalScreen';
import { JournalsScreen } from '@/journals/JournalsScreen';
import { KeepsakeScreen } from '@/life/keepsake/KeepsakeScreen';
import { PlayListScreen } from '@/life/play/PlayListScreen';
import { PlayScreen } from '@/life/play/PlayScreen';
import { RecapScreen } from '@/life/summary/RecapScreen';
import { MemoryScreen } from '@/memories/MemoryScreen';
import { WriteScreen } from '@/memories/WriteScreen';
import { PastScreen } from '@/past/PastScreen';
import { PersonPage } from '@/people/PersonPage';
import { PersonScreen } from '@/people/PersonScreen';
import { PlacesScreen } from '@/places/PlacesScreen';
import { PlanScreen } from '@/plan/PlanScreen';
import { SearchScreen } from '@/search/SearchScreen';
import { SettingsScreen } from '@/settings/SettingsScreen';
import type { Routes, TabRoutes } from '@/ui/navigation';
import { WeekScreen } from '@/week/WeekScreen';
import { SignInScreen } from '@/welcome/SignInScreen';
import { WelcomeScreen } from '@/welcome/WelcomeScreen';
import { MyLifeScreen } from './MyLifeScreen';
import { ScreenLayout } from './ScreenLayout';

const Stack = createStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const layout = ({ children }: { children: ReactElement }): ReactElement => (
  <ScreenLayout>{children}</ScreenLayout>
);
const noBar = (): null => null;

function TabScreens(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={noBar}
      backBehavior="history"
      screenLayout={layout}
      screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Life"
        getComponent={() => MyLifeScreen}
        initialParams={{ section: 'life' }}
      />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Screens({ onboarded }: { onboarded: boolean }): ReactElement {
  const options: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(useReducedMotion() && { animation: 'none' }),
  };
  return (
    <Stack.Navigator screenLayout={layout} screenOptions={options}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabScreens} />
          {/* Home keeps its layout underneath, and so is back at once after Save. */}
          <Stack.Screen
            name="Daily"
            getComponent={() => DailyScreen}
            options={{ detachPreviousScreen: false }}
          />
          {/* A swipe there turns to the neighbouring memory. */}
          <Stack.Screen
            name="Memory"
            getComponent={() => MemoryScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Write" getComponent={() => WriteScreen} />
          <Stack.Screen name="Capsule" getComponent={() => CapsuleScreen} />
          <Stack.Screen name="Capsules" getComponent={() => CapsuleListScreen} />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="Inbox" getComponent={() => InboxScreen} />
          <Stack.Screen name="SharedMemory" getComponent={() => SharedMemoryScreen} />
          <Stack.Screen name="Achievements" getComponent={() => AchievementsScreen} />
          <Stack.Screen name="Avatar" getComponent={() => AvatarScreen} />
          <Stack.Screen name="Places" getComponent={() => PlacesScreen} />
          <Stack.Screen name="PersonPage" getComponent={() => PersonPage} />
          <Stack.Screen name="Past" getComponent={() => PastScreen} />
          <Stack.Screen name="Person" getComponent={() => PersonScreen} />
          <Stack.Screen name="Play" getComponent={() => PlayScreen} />
          <Stack.Screen name="PlayList" getComponent={() => PlayListScreen} />
          <Stack.Screen name="Keepsake" getComponent={() => KeepsakeScreen} />
          <Stack.Screen name="Week" getComponent={() => WeekScreen} />
          <Stack.Screen name="Recap" getComponent={() => RecapScreen} />
          <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
          <Stack.Screen name="Journals" getComponent={() => JournalsScreen} />
          <Stack.Screen name="EarlierJournal" getComponent={() => EarlierJournalScreen} />
          <Stack.Screen name="Log" getComponent={() => LogScreen} />
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
