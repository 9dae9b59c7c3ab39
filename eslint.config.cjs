const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports run one way: a folder may use the rows above its own, and nothing below.
const LAYERS = [
  ['conjugation'],
  ['answers', 'study'],
  ['catalog'],
  ['storage', 'theme'],
  ['device'],
  ['hooks'],
  ['components'],
  ['providers', 'screens'],
];
const PURE = ['conjugation', 'answers', 'study', 'catalog'];

const inSrc = (folder) => `./src/${folder}`;
const zones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map(inSrc),
  from: LAYERS.slice(index + 1)
    .flat()
    .map(inSrc),
}));

const refuse = (message, group) => ['error', { patterns: [{ message, group }] }];
const SQL = '/\\b(SELECT|INSERT|UPDATE|DELETE) /';

module.exports = [
  { ignores: ['dist', 'android', 'ios', 'test-results', '**/.expo'] },
  ...expo,
  {
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      // The build writes these.
      'import/no-unresolved': ['error', { ignore: ['assets/(content|fonts)'] }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/storage/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${SQL}], TemplateElement[value.raw=${SQL}]`,
          message: 'Only storage holds SQL.',
        },
      ],
    },
  },
  {
    files: [...PURE, 'storage'].map((folder) => `src/${folder}/**`),
    rules: {
      'no-restricted-imports': refuse('Rules and storage run without React or a device.', [
        'react',
        'react-*',
        '@react-*',
        'expo',
        'expo-*',
        '@expo/*',
        'sql.js',
      ]),
    },
  },
  {
    files: ['*.cjs', 'plugins/**', 'scripts/**', 'tests/**', 'bench/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
  },
  // A page reports to its test through the console.
  { files: ['tests/browser/**'], rules: { 'no-console': ['error', { allow: ['info'] }] } },
];
