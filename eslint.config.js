const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const MOBILE = 'packages/mobile';
const TESTS = ['**/__tests__/**', 'test/**'];
const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';

const DEV_AND_TEST = {
    group: ['**/dev/**', '**/test/**', '**/scripts/**', '@downlane/dev'],
    message: 'The app ships without these.',
};
const SQL = { group: ['kysely'], message: 'SQL lives in db/ alone.' };

/** Imports run one way. Each layer names the folders that are above it. */
function layer(files, above, ...others) {
    const upward = { group: above, message: 'Imports run one way: routes, components, state, notebook, db and services, shared.' };
    return {
        files,
        ignores: TESTS,
        rules: { 'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST, upward, ...others] }] },
    };
}

const SCREENS = ['**/app/**', '**/components/**'];
const STATE = [...SCREENS, '../**/hooks', '**/state', '**/state/**'];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'test-results']),
    expo,
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            // The type checker covers these, much faster.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['{packages,dev,scripts}/**/*.{ts,tsx}'],
        ignores: TESTS,
        languageOptions: { parserOptions: { project: ['tsconfig.json', 'scripts/tsconfig.json'], tsconfigRootDir: __dirname } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-floating-promises': 'error',
        },
    },
    {
        files: ['packages/**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            'no-restricted-globals': [
                'error',
                ...['Iterator', 'crypto', 'Buffer', 'FinalizationRegistry', 'Temporal'].map((name) => ({
                    name,
                    message: NOT_IN_HERMES,
                })),
                ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app makes no network calls.' })),
                ...['window', 'document', 'navigator', 'process', '__DEV__'].map((name) => ({
                    name,
                    message: 'Hand it in as a service.',
                })),
            ],
            'no-restricted-properties': [
                'error',
                ...['toSorted', 'fromAsync', 'fromBase64'].map((property) => ({ property, message: NOT_IN_HERMES })),
                ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: NOT_IN_HERMES })),
                { object: 'RegExp', property: 'escape', message: NOT_IN_HERMES },
                { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: NOT_IN_HERMES },
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
                { selector: 'Literal[value="web"], Property[key.name="web"]', message: 'Hand a stand-in in from dev/.' },
            ],
        },
    },
    layer(
        [`${MOBILE}/app/**`, `${MOBILE}/src/components/**`],
        ['**/app/**', '**/db/**', '**/notebook/**', '**/services/expo'],
        SQL
    ),
    layer([`${MOBILE}/src/{hooks,state}/**`], SCREENS, SQL),
    layer([`${MOBILE}/src/notebook/**`], STATE, SQL),
    layer([`${MOBILE}/src/{services,styles,utils}/**`], [...STATE, '**/notebook/**'], SQL),
    layer([`${MOBILE}/src/db/**`], [...STATE, '**/notebook/**', '**/services/**']),
    layer(['packages/shared/**'], ['react*', 'expo*', '@downlane/*'], SQL),
]);
