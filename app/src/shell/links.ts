import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '@/ui/navigation';

export const links: LinkingOptions<Routes> = {
  prefixes: ['pixeljournal://'],
  config: {
    // A link to any screen has the tabs beneath it, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Tabs: {
        screens: {
          Home: '',
          Life: { path: ':section(life|people|chat)/:year(\\d{4})?', parse: { year: Number } },
          Settings: 'settings',
        },
      },
      // A link must never open the microphone.
      Daily: { path: 'daily', parse: { atOnce: () => false } },
      Memory: 'memory/:id',
      Write: 'write',
      Capsule: 'capsule',
      Capsules: 'capsules',
      Search: 'search',
      Inbox: 'inbox',
      SharedMemory: 'inbox/:id',
      Achievements: 'achievements',
      Avatar: 'avatar',
      Places: 'places',
      Past: 'past',
      Person: 'person',
      PersonPage: 'person/:id',
      Play: { path: 'play', parse: { year: Number } },
      PlayList: { path: 'play/:year(\\d{4})', parse: { year: Number } },
      Keepsake: { path: 'save/:year(\\d{4})', parse: { year: Number } },
      Week: 'week',
      Recap: { path: 'recap/:year(\\d{4})', parse: { year: Number } },
      Plan: 'plan',
      Journals: 'journals',
      EarlierJournal: 'journals/:id',
      Log: 'log',
      SignIn: 'sign-in',
    },
  },
};
