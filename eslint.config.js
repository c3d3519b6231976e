const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only the layers after it.
const LAYERS = [
    ['app'],
    ['src/screens'],
    ['src/components', 'src/hooks'],
    ['src/state'],
    ['src/services', 'src/styles'],
    ['src/domain'],
];
const PRODUCTION_PATHS = ['index.ts', 'app', 'src', 'modules'];
const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() }));

module.exports = defineConfig([
    globalIgnores(['dist', 'dist-preview', 'ios', 'android', '**/.expo', '**/expo-env.d.ts', 'test-results', 'coverage']),
    expoConfig,
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            'import/no-restricted-paths': [
                'error',
                { zones: [...layerZones, { target: PRODUCTION_PATHS, from: ['dev', 'test', 'e2e', 'scripts'] }] },
            ],
        },
    },
    {
        files: ['src/domain/**/*.ts'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@reduxjs)' }] }],
            'no-restricted-syntax': [
                'error',
                {
                    selector: "NewExpression[callee.name='Date'][arguments.length=0], [object.name='Date'][property.name='now']",
                    message: 'Domain functions take the current time as a parameter.',
                },
            ],
        },
    },
]);
