// Import this first: on plain Node, mocks are not hoisted above imports.
jest.mock('expo-file-system', () => require('../fakes/fileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@/platform/storage/keyValues', () => ({
  keyValues: { get: async () => null, set: async () => {}, remove: async () => {} },
}));
// In the background no timer runs, so the test alone decides when a phone syncs.
jest.mock('react-native', () => ({ AppState: { currentState: 'background' } }));
jest.mock('@react-native-community/netinfo', () => ({}));

/** The phone's photo library: the file behind each asset id. */
export const library = new Map();
jest.mock('@/platform/library/mediaLibrary', () => ({
  assetState: async (id) => (library.has(id) ? 'present' : 'missing'),
  assetFileUri: async (id) => library.get(id),
}));
