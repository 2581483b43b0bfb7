jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The library's own mock gives empty digests and no ids.
jest.mock('expo-crypto', () => require('./crypto'));
jest.mock('expo-secure-store', () => require('./secureStore'));
