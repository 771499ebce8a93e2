import { builtinModules } from 'node:module';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const VIEW_FILES = ['App.js', '{screens,components,navigation}/**'];
const APP_FILES = [
  ...VIEW_FILES,
  'index.js',
  '{config,contexts,hooks,locales,services,utils}/**',
  'functions/domain/**',
];
const TEST_FILES = ['**/*.test.js'];
// Each imports only from those after it.
const REACT_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts'];

// The web globals that React Native and Expo also define on Hermes.
const NATIVE_GLOBALS =
  `AbortController AbortSignal Blob FormData Headers Intl Request Response TextDecoder TextEncoder
  URL URLSearchParams atob btoa cancelAnimationFrame cancelIdleCallback clearInterval clearTimeout console fetch
  performance queueMicrotask requestAnimationFrame requestIdleCallback setInterval setTimeout
  structuredClone`.split(/\s+/);
const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser)
  .filter((name) => !NATIVE_GLOBALS.includes(name))
  .map((name) => ({ name, message: 'It is undefined on Hermes. Move this code to a .web.js file.' }));
const DEV_FLAG = { name: '__DEV__', message: 'Pass a stand-in from dev/index.js instead of branching.' };

// Node and Chromium define these, so no test notices them. Hermes lacks them, or has them only in newer releases.
const UNSUPPORTED_PROPERTIES = [
  ...`toSorted union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom
    formatToParts formatRange`
    .split(/\s+/)
    .map((property) => ({ property })),
  ...`Array.fromAsync Iterator.from Map.groupBy Object.groupBy Promise.try RegExp.escape Intl.DisplayNames
    Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter`
    .split(/\s+/)
    .map((path) => path.split('.'))
    .map(([object, property]) => ({ object, property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not reliably support it.' }));

/** Returns a `no-restricted-imports` pattern for relative imports from the top-level `directories`. */
function forbidDirectories(...directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: `Imports point one way: ${REACT_LAYERS.join(', ')}, services, domain.`,
  };
}

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|tests|benchmarks|scripts)/|^@sobrou/dev',
  message: 'Production code does not import development tooling.',
};
const SERVER_IMPORTS = {
  regex: '^(\\.\\.?/)+functions/|^(@sobrou/functions|firebase-admin|firebase-functions|node:)',
  message: 'The app shares only @sobrou/domain with the server.',
};
const STORAGE_IMPORTS = {
  regex: '^(@?firebase|expo-sqlite)(/|$)',
  message: 'Only services use Firebase and SQLite.',
};
const PLATFORM_IMPORTS = {
  regex: `^(@?react|@?expo|@?firebase|node:|(${builtinModules.join('|')})$)`,
  message: 'The domain imports no React, Expo, Firebase or Node module.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import each function by subpath.' },
            { name: '@expo/vector-icons', message: 'Import one icon family by subpath.' },
          ],
          patterns: [TOOLING_IMPORTS, ...patterns],
        },
      ],
    },
  };
}

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';
const COLOR_LITERALS = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  'Property[key.name=/color$/i] > Literal.value[value=/^(white|black|gr[ae]y|red|green|blue|yellow|orange)$/]',
].map((selector) => ({ selector, message: 'Take colours from utils/theme.js.' }));

// Two consecutive letters, so that symbols such as "R$", "%" and "×" are allowed.
const WORD_PATTERN = '/[a-zà-öø-ÿ]{2}/i';
const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(aria-label|accessibilityHint|alt|description|label|message|placeholder|subtitle|text|title)$|(Label|Message|Text|Title)$/]';
const TEXT_CONTAINER = `:matches(JSXElement, JSXFragment, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
const WORD_LITERAL = `Literal[raw=/^['"]/][value=${WORD_PATTERN}]`;
const UNTRANSLATED_TEXT = [
  `JSXText[value=${WORD_PATTERN}]`,
  `${TEXT_ATTRIBUTE} > ${WORD_LITERAL}`,
  `${TEXT_CONTAINER} > ${WORD_LITERAL}`,
  `${TEXT_CONTAINER} > :matches(ConditionalExpression, LogicalExpression) > ${WORD_LITERAL}`,
  `${TEXT_CONTAINER} > TemplateLiteral > TemplateElement[value.cooked=${WORD_PATTERN}]`,
].map((selector) => ({ selector, message: 'Take user-visible text from locales/.' }));

export default defineConfig([
  globalIgnores(['**/{dist,.expo,.cache,generated,imported,test-results}/', 'android/', 'ios/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Parsing every dependency to verify its exports would dominate the run time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'prefer-const': 'error' },
  },
  {
    files: ['{benchmarks,dev,functions,plugins,scripts,tests}/**', '*.config.{js,cjs}', ...TEST_FILES],
    ignores: ['functions/domain/**/!(*.test).js'],
    languageOptions: { globals: globals.node },
    // Expo inlines environment variables only in the app's bundle.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['tests/component/**'], languageOptions: { globals: globals.jest } },

  restrictImports(['functions/**']),
  restrictImports(APP_FILES, SERVER_IMPORTS),
  restrictImports(VIEW_FILES, SERVER_IMPORTS, STORAGE_IMPORTS),
  ...['components', 'hooks', 'contexts'].map((layer) =>
    restrictImports(
      [`${layer}/**`],
      SERVER_IMPORTS,
      STORAGE_IMPORTS,
      forbidDirectories(...REACT_LAYERS.slice(0, REACT_LAYERS.indexOf(layer))),
    ),
  ),
  restrictImports(['{config,locales,services,utils}/**'], SERVER_IMPORTS, forbidDirectories(...REACT_LAYERS)),
  restrictImports(['functions/domain/**'], PLATFORM_IMPORTS),
  { files: ['functions/domain/**'], ignores: TEST_FILES, rules: { 'import/no-relative-packages': 'error' } },

  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', DEV_FLAG, ...BROWSER_ONLY_GLOBALS],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
    },
  },
  { files: ['**/*.web.js'], rules: { 'no-restricted-globals': ['error', DEV_FLAG] } },
  {
    files: VIEW_FILES,
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...COLOR_LITERALS, ...UNTRANSLATED_TEXT] },
  },
]);
