const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./|\\./)+(dev|test|bench|scripts)/',
  message: 'App code must not import from dev/, test/, bench/ or scripts/.',
};
const SERVICE_LIBRARY_IMPORTS = {
  group: [
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/*',
    'inferometer-native',
    'llama.rn',
    'react-native-device-info',
    'react-native-keychain',
    'react-native-share',
  ],
  message: 'Only src/services/ imports service libraries.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import the single module; Metro bundles the whole barrel.',
};
const REACT_IMPORTS = {
  regex: '^(react|react-native.*|@react-navigation/.*)$',
  message: 'Core directories import neither React nor React Native.',
};

function restrictImports(files, layers, extraPatterns = []) {
  const layerImports = {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: `This directory must not depend on: ${layers.join(', ')}.`,
  };
  const patterns = [
    TOOLING_IMPORTS,
    BARREL_IMPORTS,
    layerImports,
    ...extraPatterns,
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const UI_LAYERS = ['screens', 'components', 'hooks', 'navigation', 'theme'];
const CORE_PATTERNS = [SERVICE_LIBRARY_IMPORTS, REACT_IMPORTS];

module.exports = [
  {
    ignores: [
      '.cache/',
      '.data/',
      'android/',
      'ios/',
      'coverage/',
      'test-results/',
      'vendor/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx', '**/*.mts'],
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  restrictImports(
    ['App.tsx', 'src/**'],
    ['services'],
    [SERVICE_LIBRARY_IMPORTS],
  ),
  restrictImports(['src/services/**'], [...UI_LAYERS, 'stores', 'storage']),
  restrictImports(['src/stores/**'], [...UI_LAYERS, 'services'], CORE_PATTERNS),
  restrictImports(
    ['src/{benchmark,models,premium,analytics}/**'],
    [...UI_LAYERS, 'services', 'stores'],
    CORE_PATTERNS,
  ),
  restrictImports(
    ['src/{storage,types,utils,constants}/**'],
    [...UI_LAYERS, 'services', 'stores', 'benchmark', 'models', 'premium'],
    CORE_PATTERNS,
  ),
];
