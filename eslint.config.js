const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only the layers after it.
const layers = [
  'app',
  'features',
  'abacus',
  'purchases',
  'records',
  'ui',
  'i18n',
  'platform',
  'core',
];
const coreLayers = ['planners', 'coach', 'session', 'syllabus', 'tasks', 'soroban', 'number'];
const features = readdirSync(`${__dirname}/src/features`);

const pointDown = (root, order) =>
  order.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: order.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `Imports point down: ${order.join(' > ')}.`,
  }));

const zones = [
  ...pointDown('./src', layers),
  ...pointDown('./src/core', coreLayers),
  {
    target: './src/abacus',
    from: ['./src/records', './src/purchases'],
    message: 'The abacus only draws beads and reports moves.',
  },
  {
    target: './src/app',
    from: './src/features',
    except: ['./home', './shell'],
    message: 'Home would wait for this. Use laterScreen.',
  },
  ...features.map((feature) => ({
    target: [
      './src/app',
      ...features.filter((f) => f !== feature).map((f) => `./src/features/${f}`),
    ],
    from: `./src/features/${feature}`,
    except: ['./index.ts', './on-home.ts'],
    message: 'Features meet only through their index.ts.',
  })),
];

const BROWSER_GLOBALS = [
  'crypto',
  'document',
  'window',
  'navigator',
  'location',
  'localStorage',
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
];

const tests = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '.expo/', 'test-results/', 'src/records/migrations/'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      // Parsing packages for their exports is slow, and the type checker already does it.
      'import/ignore': ['node_modules'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: __dirname }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/records/**', ...tests],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^react-native(-gesture-handler)?$',
              importNamePattern: '^(Pressable|Touchable.+|.*Button|Switch)$',
              message: 'Use Tappable, which stands up to extra fingers and double taps.',
            },
            { regex: '^(drizzle-orm|expo-sqlite)', message: 'Only src/records knows SQL.' },
            {
              regex: '^lucide-react-native$',
              allowTypeImports: true,
              message: 'Import one icon: …/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    // What a browser and Jest forgive, and Hermes does not.
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', ...tests],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXOpeningElement[name.name=/^(View|Card)$/] > JSXAttribute[name.name='role'][value.value=/^(alert|status)$/]",
          message: 'A phone does not announce this role. Use LiveView.',
        },
      ],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'formatToParts', message: 'Hermes lacks it for numbers on iOS.' },
        ...['PluralRules', 'Locale', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        ...['setZone', 'monthLong', 'monthShort', 'toRelative'].map((property) => ({
          property,
          message: 'luxon is unreliable here on Hermes.',
        })),
      ],
    },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|pure-rand/|ts-fsrs$|(big\\.js|zod/mini|ts-fsrs)$)',
              message: 'The rules are plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
