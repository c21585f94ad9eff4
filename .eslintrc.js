// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'domain',
];

const UI_PACKAGES = ['react', 'react-*', '@react*', '@reduxjs/*', 'redux*'];

// Metro does not tree-shake, so these packages are imported by subpath.
const BARREL_PACKAGES = ['lucide-react-native', 'lodash-es', 'date-fns'];

// Node has these APIs and Hermes does not, so Jest cannot detect their use.
const MISSING_METHODS = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'formatToParts',
];
const MISSING_INTL_CLASSES = [
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
];

function restrictImports(directories, packages = []) {
  const paths = [...directories, 'services', 'dev', 'test'];
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: BARREL_PACKAGES,
        patterns: [...paths.map(path => `**/../${path}/**`), ...packages],
      },
    ],
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['dist/', 'coverage/', 'screenshots/'],
  env: { es2022: true },
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  overrides: [
    {
      files: ['src/**/*.js', 'App.js', 'index.js'],
      excludedFiles: '*.test.js',
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder'],
        'no-restricted-properties': [
          'error',
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          ...MISSING_METHODS.map(property => ({ property })),
          ...MISSING_INTL_CLASSES.map(property => ({
            object: 'Intl',
            property,
          })),
        ],
      },
    },
    ...LAYERS.map((layer, index) => ({
      files: [`src/${layer}/**/*.js`],
      excludedFiles: '*.test.js',
      rules: restrictImports(
        LAYERS.slice(0, index),
        layer === 'domain' ? UI_PACKAGES : [],
      ),
    })),
    {
      files: ['src/services/**/*.js'],
      excludedFiles: '*.test.js',
      rules: restrictImports(LAYERS.filter(layer => layer !== 'domain')),
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
