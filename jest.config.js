const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@flyerhq',
  '@shopify',
  '@gorhom',
  '@bugsnag',
  '@kingstinct',
  'lucide',
];

// A zone far from UTC exposes a calendar day that is converted through Date.
process.env.TZ = 'Pacific/Auckland';

// These directories do not depend on the platform, so their tests run once, without its preset.
const PURE_TEST_PATTERN = 'src/(.*/)?(utils|storage|sync|api)/.*test[.]js$';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: [PURE_TEST_PATTERN],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    {
      ...sharedOptions,
      displayName: 'pure',
      transform: { '\\.m?js$': 'babel-jest' },
      testRegex: PURE_TEST_PATTERN,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
