const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Layers of `src/`, from the top. A layer imports only from the layers below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['api', 'storage', 'store'],
  ['ledger', 'utils'],
  ['constants', 'types'],
];

const ENTRY_ONLY_IMPORTS = {
  regex: '^[./]+/(src/)?(platform|dev|test)/',
  message: 'Pass this dependency through AppDependencies.',
};

const STATEFUL_IMPORTS = {
  regex: '^[./]+/(services/|storage/|store/|hooks/(?!useLayout$))',
  message: 'A shared component receives its data through props.',
};

function restrictImports(directory, higherDirectories) {
  const patterns = [ENTRY_ONLY_IMPORTS];
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `^[./]+/(?!api/generated$|navigation/types$)(${higherDirectories.join('|')})/`,
      message: `src/${directory} must not import from a higher layer.`,
    });
  }
  if (directory === 'components') {
    patterns.push(STATEFUL_IMPORTS);
  }
  return {
    files: [`src/${directory}/**`],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const MISSING_ON_HERMES = 'Hermes does not implement this API.';

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      '**/build/',
      'playwright-report/',
      'test-results/',
      'src/api/generated/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['document', 'structuredClone', 'TextDecoder', 'window'].map(
          name => ({name, message: MISSING_ON_HERMES}),
        ),
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: MISSING_ON_HERMES},
        {object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES},
        {object: 'Intl', property: 'Segmenter', message: MISSING_ON_HERMES},
      ],
      // React Compiler skips a component that breaks one of these rules, without a build error.
      'react-hooks/globals': 'error',
      'react-hooks/immutability': 'error',
      'react-hooks/preserve-manual-memoization': 'error',
      'react-hooks/purity': 'error',
      'react-hooks/refs': 'error',
      'react-hooks/todo': 'error',
    },
  },
  {
    // A printer's status byte is a bit field.
    files: ['src/services/printing/openPrinterSession.ts'],
    rules: {'no-bitwise': 'off'},
  },
  ...LAYERS.flatMap((directories, index) =>
    directories.map(directory =>
      restrictImports(directory, LAYERS.slice(0, index).flat()),
    ),
  ),
];
