// Import this first: on plain Node, mocks are not hoisted above imports.
jest.mock('expo-file-system', () => require('../fakes/fileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@/platform/smallValues', () => ({
  smallValues: { get: async () => null, set: async () => {} },
}));
