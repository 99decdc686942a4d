// Dates are built from local fields, so the tests run where the users are.
process.env.TZ = 'Asia/Kolkata';

export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    setupFiles: ['<rootDir>/test/app/support/nativeModules.js'],
    resolver: 'react-native-worklets/jest/resolver',
  })),
};
