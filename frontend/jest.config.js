const SCRIPTS = '\\.[jt]sx?$';
/** Packages that ship JSX or ES modules, by the start of their names. */
const UNCOMPILED =
  '@?react-native|@?expo|@react-navigation|@shopify/flash-list|nativewind|gifted-charts-core|uuid';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...preset,
    // *.test.ts belongs to vitest.
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.expo/'],
    transform: {
      ...preset.transform,
      // Metro handles import() itself; under Jest it has to become require().
      [SCRIPTS]: [transformer, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/stylesheet.js',
      '^@/(.*)$': '<rootDir>/$1',
      '^@hub/domain/(.*)$': '<rootDir>/../domain/src/$1',
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: ['<rootDir>/test/device.ts'],
  };
}

// The first test of a cold run also compiles the app.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: 2 };
