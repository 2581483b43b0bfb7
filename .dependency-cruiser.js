// Imports run one way: shell, features, the shared layers, platform, core.
const app = (folders) => `^app/src/(${folders})/`;
const deviceLibraries =
  'node_modules/(expo-(?!image/|status-bar/|font/|linear-gradient/)|@react-native-async-storage|@react-native-community|axios/|idb/)';
const SHARED = 'world|journal|ui|strings|permissions|recording|async';
const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-circles', {}, { circular: true }),
    {
      ...rule('no-circles-between-folders', { path: '^app/src/[^/]+$' }, { circular: true }),
      scope: 'folder',
    },
    rule('resolvable', {}, { couldNotResolve: true }),
    rule(
      'core-is-pure',
      { path: '^core/' },
      {
        pathNot:
          '^core/|node_modules/(zod|luxon|unicode-segmenter|dequal|node-diff3|papaparse|markdown-it|@streamparser|@types)/',
      },
    ),
    rule('server-uses-core-alone', { path: '^server/' }, { path: '^app/' }),
    rule('app-never-uses-server', { path: '^app/' }, { path: '^server/' }),
    rule(
      'platform-is-lowest',
      { path: app('platform') },
      { path: '^app/src/', pathNot: app('platform') },
    ),
    rule(
      'shared-layers-know-no-feature',
      { path: app(SHARED) },
      { path: '^app/src/', pathNot: app(`${SHARED}|platform`) },
    ),
    rule(
      'nothing-uses-the-shell',
      { path: '^app/src/', pathNot: app('shell') },
      { path: app('shell') },
    ),
    rule(
      'only-platform-touches-the-device',
      { path: '^app/src/', pathNot: app('platform') },
      { path: deviceLibraries },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
