const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

// A directory of src/ imports only from its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['api', 'store'],
  ['utils', 'theme'],
];

const RESTRICTED_IMPORTS = [
  ...['lucide-react-native', 'lucide-react-native/icons'].map(name => ({
    name,
    message: "Import by path, such as 'lucide-react-native/icons/bell'.",
  })),
  ...['date-fns', 'date-fns/locale'].map(name => ({
    name,
    message: "Import by path, such as 'date-fns/format'.",
  })),
  {
    name: 'react-native',
    importNames: ['StatusBar'],
    message:
      'Use src/navigation/statusBarStyle.js: StatusBar logs an error on iOS.',
  },
];

function restrictImports(files, directories) {
  const pattern = {
    regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})(/|$)`,
    message: `${files} must not import from: ${directories.join(', ')}.`,
  };
  return {
    files: [files],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: [pattern] },
      ],
    },
  };
}

const TOOLING_DIRECTORIES = ['__tests__', 'dev', 'e2e', 'scripts'];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'vendor/',
      'coverage/',
      'dist/',
      'screenshots/',
      'test-results/',
      'src/api/generated/',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react/jsx-uses-react': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
    },
  },
  restrictImports('index.js', TOOLING_DIRECTORIES),
  restrictImports('src/*.{js,jsx}', [...TOOLING_DIRECTORIES, 'native']),
  restrictImports('src/native/**/*.{js,jsx}', [
    ...TOOLING_DIRECTORIES,
    ...LAYERS.slice(0, 2).flat(),
  ]),
  ...LAYERS.flatMap((layer, index) =>
    layer.map(directory =>
      restrictImports(`src/${directory}/**/*.{js,jsx}`, [
        ...TOOLING_DIRECTORIES,
        'App',
        'native',
        ...LAYERS.slice(0, index).flat(),
      ]),
    ),
  ),
  {
    files: ['src/**/*.{js,jsx}'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportExpression, CallExpression[callee.name='require']",
          message: 'Use a static import, which no-restricted-imports checks.',
        },
      ],
    },
  },
  {
    files: ['__tests__/**/*.{js,jsx}', 'dev/testing/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['{dev,e2e,scripts}/**/*.{js,jsx,mjs}', '*.config.{js,mjs}'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
];
