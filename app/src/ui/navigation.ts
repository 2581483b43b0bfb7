import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import { create } from 'zustand';

export type LifeSection = 'life' | 'people' | 'chat';
export type CaptureMode = 'speak' | 'film' | 'type';

export type TabRoutes = {
  Home: undefined;
  Life: { section: LifeSection; year?: number };
  Settings: undefined;
};

export type Routes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `day` fills a missed day, `draft` resumes one, and `atOnce`, never in a link, opens the microphone. */
  Daily: { mode?: CaptureMode; day?: string; draft?: string; atOnce?: boolean } | undefined;
  /** `sharing` opens the choice of a friend. */
  Memory: { id: string; sharing?: boolean };
  /** Edits memory `id`, goes on with a `draft`, or writes a new one, on `date` if given. */
  Write: { id?: string; date?: string; draft?: string } | undefined;
  Capsule: undefined;
  Capsules: undefined;
  Search: undefined;
  Inbox: undefined;
  SharedMemory: { id: string };
  Achievements: undefined;
  Avatar: undefined;
  Places: undefined;
  /** Edits person `id`, or adds one, called `name` if given. */
  Person: { id?: string; name?: string } | undefined;
  PersonPage: { id: string };
  /** Resumes where it was left, or at `step`. */
  Past: { step: 'people' | 'photos' } | undefined;
  /** `editing` opens the headline's dialog. */
  Recap: { year: number; editing?: boolean };
  /** Every year, or `year` alone. `without` holds the ids of unticked memories, with commas. */
  Play: { year?: number; without?: string } | undefined;
  PlayList: { year: number };
  Keepsake: { year: number };
  Week: undefined;
  Journals: undefined;
  EarlierJournal: { id: string };
  Log: undefined;
  Plan: undefined;
  SignIn: undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [Name, Routes[Name]?]
    : [Name, Routes[Name]];
}[keyof Routes];

export const navigator = createNavigationContainerRef<Routes>();

/** The screen in front. Null while there is no navigator to go anywhere with. */
export const useCurrentRoute = create<{ name: string; params?: object } | null>(() => null);

/** For a route that was stored, as a notification's is. */
export function openRoute(payload: { name: string; params?: object }): void {
  navigator.dispatch({ type: 'NAVIGATE', payload });
}

export function goTo(...[name, params]: Destination): void {
  navigator.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: name === 'Tabs' } });
}

/** Goes on so that Back skips the present screen. */
export function replaceWith(...[name, params]: Destination): void {
  navigator.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigator.canGoBack()) navigator.goBack();
}

/** Naming the tab costs a second render of every navigator, so it is named only to change it. */
export function goHome(): void {
  const { routes, index = 0 } = navigator.getRootState()?.routes[0]?.state ?? {};
  goTo('Tabs', routes?.[index]?.name === 'Home' ? undefined : { screen: 'Home' });
}

export function goToLife(section: LifeSection, year?: number): void {
  goTo('Tabs', { screen: 'Life', params: { section, year } });
}
