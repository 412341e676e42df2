// These ship as ES modules or untranspiled source, so Jest has to transform them.
const UNTRANSPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@?firebase',
  'geolib',
  'p-map',
  'preact',
  'uuid',
];

const shared = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
};
const onNode = { ...shared, testEnvironment: 'node' };
const onPhone = { ...shared, preset: '@react-native/jest-preset' };

module.exports = {
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,web,scripts}/**/__tests__/*.test.{ts,tsx}'],
    },
    { ...onPhone, displayName: 'app', testMatch: ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}'] },
  ],
};
