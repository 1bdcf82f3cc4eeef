const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

// The globals that Hermes, React Native and Expo install. Any other global is missing on a phone.
const PHONE_GLOBALS = {
  AbortController: 'readonly',
  clearTimeout: 'readonly',
  console: 'readonly',
  require: 'readonly',
  setTimeout: 'readonly',
  TextDecoder: 'readonly',
  TextEncoder: 'readonly',
};

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|scripts)/',
  message: 'Production code must not import dev/, test/ or scripts/.',
};
const SERVICE_IMPORTS = {
  regex: '^\\..*/services/',
  message: 'Only entry points import services/. Use the injected services object.',
};
const IMPURE_IMPORTS = {
  regex:
    '^(react|expo|@expo|@react|zustand|axios)|/(actions|bootstrap|components|database|hooks|locales|navigation|providers|screens|state|styles)/',
  message: 'domain/ imports only domain/, constants/, data/ and pure libraries.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: PHONE_GLOBALS },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['App.js', 'src/**'], rules: restrictImports(DEVELOPMENT_IMPORTS, SERVICE_IMPORTS) },
  { files: ['index.js', 'src/services/**'], rules: restrictImports(DEVELOPMENT_IMPORTS) },
  {
    files: ['src/domain/**'],
    rules: restrictImports(DEVELOPMENT_IMPORTS, SERVICE_IMPORTS, IMPURE_IMPORTS),
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/constants/theme.js.',
        },
        {
          selector: 'MemberExpression[property.name=/^(localeCompare|toSorted)$/]',
          message: 'Missing or engine-dependent in Hermes. Sort a copy by explicit keys.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
];
