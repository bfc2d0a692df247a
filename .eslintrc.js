// Layers in import order: a layer may import only from the layers after it.
const LAYERS = [
  ['Navigation'],
  ['Containers'],
  ['Components', 'Services'],
  ['Stores', 'Protocol'],
  ['Models', 'Helpers', 'Theme'],
];

const DEVICE_ACCESS_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-permissions',
  'react-native-share',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**', 'benchmarks/**'];

function forbidImport(importer, imported) {
  return {
    target: `./App/${importer}`,
    from: `./App/${imported}`,
    except: importer === 'Containers' && imported === 'Navigation' ? ['./routes.ts'] : [],
  };
}

const upwardImports = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap(importer =>
    LAYERS.slice(0, layerIndex)
      .flat()
      .map(imported => forbidImport(importer, imported)),
  ),
);

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...upwardImports,
          forbidImport('Components', 'Services'),
          forbidImport('Components', 'Stores'),
          forbidImport('Components', 'Protocol'),
          forbidImport('Services', 'Components'),
          forbidImport('Stores', 'Protocol'),
          forbidImport('Protocol', 'Stores'),
          forbidImport('Containers', 'Protocol'),
          forbidImport('Containers', 'Services/Native'),
          { target: './App', from: './dev' },
          { target: './index.js', from: './dev', except: ['./FakeTransport'] },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['App/**'],
      excludedFiles: ['App/Services/Native/**'],
      rules: { 'no-restricted-imports': ['error', { paths: DEVICE_ACCESS_LIBRARIES }] },
    },
    { files: ['App/Protocol/**', 'dev/**'], rules: { 'no-bitwise': 'off' } },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { sourceType: 'module', ecmaVersion: 2022 },
    },
    {
      files: TEST_FILES,
      env: { jest: true, node: true },
      rules: {
        'import/no-restricted-paths': 'off',
        'no-restricted-imports': 'off',
        '@typescript-eslint/explicit-module-boundary-types': 'off',
      },
    },
  ],
};
