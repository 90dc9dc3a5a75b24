const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'lib'];
const SHIPPED_DIRECTORIES = [...LAYERS, 'constants', 'adapters'];
const SHIPPED_FILES = [...SHIPPED_DIRECTORIES.map((name) => `${name}/**`), 'index.tsx', 'registerApp.tsx'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((name) => `./${name}`),
  message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'server/',
    'android/',
    'ios/',
    'build/',
    'dist/',
    'coverage/',
    'dev/data/',
    'test-results/',
    'lib/api/schema.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    // TypeScript reports the same errors without parsing every dependency a second time.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: '.', from: ['./dev', './e2e', './__tests__'], message: 'This code never ships.' },
            {
              target: [...LAYERS.map((name) => `./${name}`), './constants', './registerApp.tsx'],
              from: './adapters',
              message: 'Only index.tsx imports the native adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['lib/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react$|react-native|@react-native|expo|@expo)',
              allowTypeImports: true,
              message: 'lib/ holds no React and no native module.',
            },
          ],
        },
      ],
    },
  },
  { files: ['*.js', 'dev/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } } },
  // A jest.mock factory is hoisted above the imports, so it loads modules with `require`.
  { files: ['__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright names a fixture's callback `use`, and declares no dependencies as `{}`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
