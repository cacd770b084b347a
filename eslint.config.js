const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Features from the lowest level up. A feature imports lower levels only, through index.js. */
const FEATURE_LEVELS = [
  ['auth', 'profile', 'subscription', 'sessions', 'assessments', 'supplements'],
  ['exercises', 'readiness', 'form-check', 'body'],
  ['programs', 'nutrition'],
  ['workout', 'history', 'imports', 'ai-coach', 'coaching', 'program-designer'],
  ['today', 'train', 'onboarding', 'settings'],
];

/** Layers from the lowest up. A layer imports lower layers only. */
const LAYERS = [
  ['shared'],
  ['storage', 'api'],
  ['sync'],
  ['features'],
  ['navigation'],
  ['services'],
];

const featureZones = FEATURE_LEVELS.flatMap((features, level) => {
  const lowerEntryPoints = FEATURE_LEVELS.slice(0, level)
    .flat()
    .map((name) => `./${name}/index.js`);
  return features.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...lowerEntryPoints],
  }));
});

const layerZones = LAYERS.slice(0, -1).flatMap((layers, level) =>
  layers.map((name) => ({
    target: `./src/${name}`,
    from: LAYERS.slice(level)
      .flat()
      .filter((other) => other !== name)
      .map((other) => `./src/${other}`),
  })),
);

const HERMES_MESSAGE = 'Hermes does not provide this built-in.';
const MISSING_INTL_CONSTRUCTORS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
  'DurationFormat',
];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...MISSING_INTL_CONSTRUCTORS.map((property) => ({ object: 'Intl', property })),
];

const ROOT_IMPORTS = ['lodash', 'lucide-react-native'].map((name) => ({
  name,
  message: 'Import one module; the root import bundles the whole package.',
}));

module.exports = [
  { ignores: ['server', 'dist', 'dev/public', '**/.expo', 'test-results', 'src/api/schema.d.ts'] },
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Packages are not parsed for their exports: it doubles the run time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...featureZones,
            ...layerZones,
            { target: ['./src', './index.js'], from: ['./dev', './server'] },
            { target: './src/App.js', from: './src/services' },
          ],
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { paths: ROOT_IMPORTS }],
    },
  },
  {
    files: ['src/**/utils/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ROOT_IMPORTS,
          patterns: [
            {
              regex: '^(@?react|@?expo|lucide|axios)|/(storage|api|sync|hooks|components)(/|$)',
              message: 'utils/ is pure: no React, React Native or I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'config/**', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    // Playwright's fixture callback is named `use`, and is not a React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
];
