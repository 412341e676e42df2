// These ship as ES modules or untranspiled source, so Jest has to transform them.
const UNTRANSPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@?firebase',
  'geolib',
  'get-port',
  'p-(limit|map)',
  'latinize',
  'preact',
  'plist',
  'uuid',
  'yocto-queue',
];

const shared = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
};
const onNode = { ...shared, testEnvironment: 'node' };
const onPhone = { ...shared, preset: '@react-native/jest-preset' };
const onStack = { setupFilesAfterEnv: ['<rootDir>/test/support/longTimeout.ts'] };
const onDevClock = { ...onStack, runner: '<rootDir>/test/support/oneAtATime.mjs' };

module.exports = {
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{dev,domain,functions,web,scripts}/**/__tests__/*.test.{ts,tsx}'],
    },
    { ...onPhone, displayName: 'app', testMatch: ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}'] },
    {
      ...onNode,
      ...onStack,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{server,rules}/**/*.test.ts'],
    },
    {
      ...onPhone,
      ...onDevClock,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.tsx'],
    },
    {
      ...onNode,
      ...onDevClock,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
  ],
};
