const aliases = {
  '^@core/(.*)$': '<rootDir>/core/$1',
  '^@server/(.*)$': '<rootDir>/server/src/$1',
  '^@/(.*)$': '<rootDir>/app/src/$1',
};
const esmPackages = 'jose|mediabunny|cookie/|color|node-diff3';
const plugins = [require.resolve('./tests/importAsRequire.js')];
const withExpo = (caller) => ['babel-jest', { presets: ['babel-preset-expo'], plugins, caller }];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{core,server,world,sync}/**/*.test.ts'],
      moduleNameMapper: aliases,
      transform: { '\\.m?[jt]s$': '<rootDir>/tests/transform.js' },
      transformIgnorePatterns: [`/node_modules/(?!${esmPackages})`],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/app/**/*.test.{ts,tsx}'],
      moduleNameMapper: aliases,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['<rootDir>/tests/fakes/setup.ts'],
      transform: {
        // The app is tested with the React Compiler on, as it is built.
        '/app/src/.+\\.tsx?$': withExpo({ supportsReactCompiler: true }),
        '\\.m?[jt]sx?$': withExpo({}),
      },
      transformIgnorePatterns: [
        `/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|${esmPackages})`,
      ],
    },
  ],
};
