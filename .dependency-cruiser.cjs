const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/[^/]+',
  '@sentry/[^/]+',
  'expo-(background-task|camera|clipboard|crypto|file-system|haptics|iap|image-manipulator|image-picker)',
  'expo-(localization|location|print|secure-store|task-manager|web-browser)',
  'react-native-(compressor|maps|pdf-renderer|share)',
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
    { name: 'no-dev-or-test-imports', from: {}, to: { path: '^(dev|test|bench)/' } },
    {
      name: 'packages-import-no-app',
      from: { path: '^packages/' },
      to: { path: '^apps/|node_modules/(react-native|expo)' },
    },
    {
      name: 'portable-code-imports-no-node-built-in',
      from: { path: '^(packages|apps/mobile)/' },
      to: { dependencyTypes: ['core'] },
    },
    { name: 'apps-are-independent', from: { path: '^apps/([^/]+)/' }, to: { path: '^apps/', pathNot: '^apps/$1/' } },
    {
      name: 'only-the-entry-point-imports-native',
      from: { pathNot: '^apps/mobile/(index\\.ts$|src/native/)' },
      to: { path: '^apps/mobile/src/native/' },
    },
    {
      name: 'only-entry-points-import-adapters',
      from: { pathNot: '^apps/server/src/((main|finish-restore)\\.ts$|adapters/)' },
      to: { path: '^apps/server/src/adapters/' },
    },
    {
      name: 'only-native-imports-device-libraries',
      from: { pathNot: ['^apps/mobile/src/native/', '^apps/mobile/metro.config.js$'] },
      to: { path: DEVICE_LIBRARIES.map((name) => `node_modules/${name}/`) },
    },
    {
      name: 'watermelondb-stays-behind-database',
      from: { pathNot: '^apps/mobile/src/(database|sync|native)/' },
      to: { path: 'node_modules/@nozbe/watermelondb/' },
    },
    {
      name: 'ui-imports-no-feature',
      from: { path: '^apps/mobile/src/ui/' },
      to: { path: '^apps/mobile/src/features/' },
    },
    {
      name: 'sync-imports-no-react',
      from: { path: '^apps/mobile/src/(sync|api)/' },
      to: { path: 'node_modules/react(-native)?/' },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^apps/[^/]+/(dist|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
