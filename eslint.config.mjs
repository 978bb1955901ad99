import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TYPED_SOURCE_FILES = ['{common,mobile,portal}/src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|e2e)/|^@vieiro/(dev|e2e)',
  message: 'Only dev/ and the tests import dev/.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "Import icons one by one from 'lucide-react-native/icons/NAME'.",
};
const NATIVE_IMPORTS = {
  regex:
    '^(@bam\\.tech/|@notifee/|@react-native-async-storage/|@react-native-community/' +
    '|react-native-(device-info|fast-image|file-access|image-picker|keychain|localize|maps|nitro-sqlite|permissions|share)$)',
  message: 'Only the adapters in native/ import native libraries; use Services.',
};

/** The directories of mobile/src that each directory must not import. */
const HIGHER_LAYERS = {
  components: ['screens'],
  hooks: ['screens', 'components'],
  lib: ['screens', 'components', 'hooks', 'navigation'],
  store: ['screens', 'components', 'hooks', 'navigation'],
  offline: ['screens', 'components', 'hooks', 'navigation', 'store'],
  utils: ['screens', 'components', 'hooks', 'navigation', 'store', 'offline', 'lib'],
  // An adapter that is a component, such as the online map, may use components and hooks.
  native: ['screens', 'navigation', 'store', 'offline', 'lib'],
};

/** Node and Chromium have these, so no test would notice that the phone's engine may not. */
const HERMES_MESSAGE = 'Hermes does not reliably provide this API.';
const HERMES_MISSING_GLOBALS = ['TextDecoder', 'structuredClone'];
const HERMES_MISSING_INTL = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports([layer, higherLayers]) {
  return restrictImports(
    [`mobile/src/${layer}/**`],
    [
      DEV_IMPORTS,
      ICON_BARREL_IMPORT,
      ...(layer === 'native' ? [] : [NATIVE_IMPORTS]),
      {
        regex: `^(\\.\\./)+(${higherLayers.join('|')})/`,
        allowTypeImports: true,
        message: `Imports run one way: ${layer}/ does not import ${higherLayers.join(', ')}.`,
      },
    ],
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.venv/',
    '.data/',
    'mobile/{android,ios}/',
    'common/src/api/schema.ts',
    '**/*.generated.*',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 350],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TYPED_SOURCE_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{common,mobile}/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_INTL.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['{common,portal}/src/**', 'mobile/index.js'], [DEV_IMPORTS]),
  restrictImports(['mobile/src/**'], [DEV_IMPORTS, ICON_BARREL_IMPORT, NATIVE_IMPORTS]),
  Object.entries(HIGHER_LAYERS).map(restrictLayerImports),
);
