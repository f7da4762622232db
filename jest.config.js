// Jest renders the app under each phone's preset. The server's tests run on Node's own runner.
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
];

const configFile = `${import.meta.dirname}/test/app/support/babel.config.cjs`;

export default {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    setupFiles: ['<rootDir>/test/app/support/nativeMocks.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { configFile, caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
  })),
};
