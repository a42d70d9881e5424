const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each may import only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'tracking',
  'sync',
  'services',
  'db',
  'device',
  'locales',
].map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  {
    target: ['./src/navigation', './src/screens', './src/components'],
    from: ['./src/services', './src/sync', './src/tracking', './src/db'],
  },
  {
    target: './src/components/kit',
    from: './src',
    except: ['./components/kit', './locales', './theme.ts'],
  },
  { target: './supabase', from: './src' },
  { target: ['./src', './index.ts', './supabase'], from: ['./dev', './tests', './bench'] },
];

module.exports = defineConfig([
  { ignores: ['.local', '.expo', 'dist', 'android', 'ios', '**/database.types.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type checker does these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', '@supabase/supabase-js'] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
]);
