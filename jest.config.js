import expoPresets from 'jest-expo/config/index.js';

// Dates are built from local fields, so the tests run where the users are.
process.env.TZ = 'Asia/Kolkata';
// Expo's own fetch needs a phone. Without it, the app reaches the test server through Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SCRIPTS = '\\.[jt]sx?$';
const { getAndroidPreset, getIOSPreset } = expoPresets;

const projectFrom = ({ watchPlugins, ...preset }) => {
  const [babel, options] = preset.transform[SCRIPTS];
  // Metro handles `import()` itself, so Expo's Babel preset leaves it alone.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  return {
    ...preset,
    transform: { ...preset.transform, [SCRIPTS]: [babel, { ...options, plugins }] },
    // The real bottom sheet runs, compiled from its source as Metro compiles it.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@gorhom|'),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/app/support/nativeModules.js'],
    resolver: 'react-native-worklets/jest/resolver',
  };
};

export default {
  // One for each platform.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [getIOSPreset(), getAndroidPreset()].map(projectFrom),
};
