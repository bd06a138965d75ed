const { availableParallelism } = require('node:os');

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  resolver: 'react-native-worklets/jest/resolver',
  // Babel takes most of a cold run, so Victory is loaded from its CommonJS build.
  moduleNameMapper: { '^(victory-(?!native|vendor)[a-z-]+)(/es)?$': '<rootDir>/node_modules/$1/lib' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        babelrc: false,
        configFile: false,
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation|victory-native))',
    // Large, and compiled already.
    '/react-native/Libraries/Renderer/implementations/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 240_000,
  // Left alone, a machine with two cores gets one worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
