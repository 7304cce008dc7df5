const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**'];

/** A layer may import only the layers that precede it. */
const LAYERS = ['domain', 'database', 'services', 'hooks', 'components', 'screens'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench|scripts)/',
  message: 'The app must not import development code.',
};
const ADAPTER_IMPORTS = {
  regex: '/adapters/',
  message: 'Only an entry point imports adapters. Use the Services object.',
};
const REACT_IMPORTS = { regex: '^(react|expo)', message: 'This layer must not import React or Expo.' };

function createLayerConfig(layer, index) {
  const patterns = [DEVELOPMENT_IMPORTS, ADAPTER_IMPORTS];
  const higherLayers = LAYERS.slice(index + 1);
  if (higherLayers.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${higherLayers.join('|')})/`,
      message: `src/${layer} must not import a higher layer.`,
    });
  }
  if (index < LAYERS.indexOf('hooks')) patterns.push(REACT_IMPORTS);
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['build/', 'ios/', 'android/', '**/.expo/', 'server/.venv/', 'playwright-report/']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // An async function without await is the plainest way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc' }, groups: ['builtin', 'external', 'parent', 'index', 'sibling'] },
      ],
      // tsc performs these checks, several times faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Worker', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message: 'React Native renders a string only inside a Text.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
