const js = require('@eslint/js');
const babelParser = require('@babel/eslint-parser');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

// A backend folder may import only the folders before it.
const LAYERS = [
  'rules',
  'common',
  'places',
  'auth',
  'media',
  'users',
  'notifications',
  'payments',
  'stores',
  'items',
  'availability',
  'search',
  'orders',
  'trials',
  'reviews',
  'chat',
  'account',
  'admin',
  'sandbox',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `backend/src/${layer}`,
  from: LAYERS.slice(index + 1).map((higher) => `backend/src/${higher}`),
  message: `${layer} sits below that folder: move the work up.`,
}));

const NO_FORWARD_REF = {
  name: '@nestjs/common',
  importNames: ['forwardRef'],
  message: 'Imports run one way.',
};

const BARE_TEXT = {
  selector: String.raw`JSXElement[openingElement.name.name!=/^(Text|Notice)$/] > :matches(JSXText[value=/\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])`,
  message: 'A phone refuses text outside a Text, even a space.',
};

const APP_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Use an inline error, a toast or the confirmation sheet.',
  },
  {
    name: '@expo/vector-icons',
    message: 'Import @expo/vector-icons/Ionicons: the index ships every font.',
  },
];

const COLOUR = '/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/';

module.exports = [
  {
    ignores: [
      'backend/generated',
      'mobile/{dist,ios,android}',
      '**/.{cache,data,expo}',
    ],
  },
  js.configs.recommended,
  {
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          babelrc: false,
          configFile: false,
          plugins: [
            '@babel/plugin-syntax-jsx',
            ['@babel/plugin-syntax-decorators', { version: 'legacy' }],
          ],
        },
      },
    },
    plugins: { import: importPlugin },
    settings: {
      'import/ignore': ['node_modules', 'backend/generated'],
      'import/resolver': {
        node: { extensions: ['.js', '.native.js', '.json'] },
      },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': [
        'error',
        { commonjs: true, ignore: ['^[^.]', '/generated/prisma'] },
      ],
    },
  },
  {
    ignores: ['mobile/src/**', 'mobile/{App,index}.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', '**/{test,__tests__}/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Some of their functions run inside the page.
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['backend/src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: layerZones },
      ],
      'no-restricted-imports': ['error', NO_FORWARD_REF],
    },
  },
  {
    files: ['backend/src/rules/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|date-fns|@date-fns/|lru-cache$|uuid$)',
              message: 'Rules are pure functions with no I/O.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'process', 'fetch', 'console'],
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take the instant as an argument.',
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
        FileReader: 'readonly',
      },
    },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-duplicate-props': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': ['error', { paths: APP_IMPORTS }],
      'no-restricted-syntax': ['error', BARE_TEXT],
    },
  },
  {
    files: ['mobile/test/**'],
    languageOptions: { globals: { market: 'readonly', outside: 'readonly' } },
  },
  {
    files: ['mobile/**/*.web.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/src/screens/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: APP_IMPORTS,
          patterns: [
            {
              group: ['axios', '**/api/client'],
              message: 'Screens use the query modules in src/api.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'fetch', 'WebSocket'],
      'no-restricted-syntax': [
        'error',
        BARE_TEXT,
        {
          selector: `Literal[value=${COLOUR}]`,
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
];
