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
const BABEL_CONFIG_PATH = require.resolve('./test/babel.config');
const SCRIPT_PATTERN = '\\.[jt]sx?$';

// These directories do not depend on the platform, so their tests run once, without its preset.
const PURE_TEST_PATTERN =
  'src/(storage|sync|api|(features|services|shared)(/.*)?/utils)/.*test[.]js$';

// A zone far from UTC exposes a calendar day that is converted through Date.
process.env.TZ = 'Pacific/Auckland';

function createProject(displayName, babelOptions) {
  const transformer = ['babel-jest', { ...babelOptions, configFile: BABEL_CONFIG_PATH }];
  return {
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function createPhoneProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [, babelOptions] = require(`${preset}/jest-preset`).transform[SCRIPT_PATTERN];
  return {
    ...createProject(platform, babelOptions),
    preset,
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: [PURE_TEST_PATTERN],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    { ...createProject('pure'), testRegex: PURE_TEST_PATTERN },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
