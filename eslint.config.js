const reactNative = require('@react-native/eslint-config/flat');

/** Top to bottom: a layer may import only from those below it. */
const layers = [
  'preview',
  'tools',
  'src/navigation',
  'src/features',
  'src/store',
  'src/components',
  'src/theme',
  'src/runtime',
  'src/api',
  'src/core',
];
const testFiles = ['**/__tests__/**'];

const folder = (name, message) => ({
  regex: `^\\.(.*/)?${name}(/|$)`,
  message,
});
const nameOf = layer => layer.replace('src/', '');
const layersAbove = layer =>
  layers.slice(0, layers.indexOf(layer)).map(above => ({
    regex: `^(\\.\\./)+(src/)?${nameOf(above)}(/|$)`,
    message: `${layer} may not import from ${above}.`,
  }));
const noStandIn = folder('standin', 'The stand-in never enters the app.');
const noIphone = folder('iphone', 'Reach the phone through its ports.');
const noIconBarrel = {
  regex: '^@fortawesome/free-solid-svg-icons$',
  message: 'Import each icon from its own path: the barrel adds 1 MB.',
};
const noReact = {
  regex: '^(react|@react|zustand)',
  message: 'This layer runs without React.',
};
const inApp = [noStandIn, noIphone, noIconBarrel];
const extraBans = {
  'src/navigation': inApp,
  'src/features': inApp,
  'src/store': inApp,
  'src/components': [
    ...inApp,
    folder('(runtime|api|core)', 'Primitives know only the theme.'),
  ],
  'src/theme': inApp,
  'src/runtime': [...inApp, noReact],
  'src/api': [noStandIn],
  'src/core': [{ regex: '^[^.]', message: 'The core has no dependencies.' }],
};
const banImports = (layer, ...more) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [...layersAbove(layer), ...(extraBans[layer] ?? []), ...more] },
  ],
});

module.exports = [
  { ignores: ['ios', 'coverage', 'build', 'vendor'] },
  ...reactNative,
  {
    files: ['**/*.js'],
    // No Flow here, and its plugin predates this ESLint.
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { rules: { 'no-void': 'off', 'react/react-in-jsx-scope': 'off' } },
  ...layers.map(layer => ({
    files: [`${layer}/**`],
    ignores: testFiles,
    rules: banImports(layer),
  })),
  {
    files: ['src/features/**/*.view.tsx', 'src/features/*/components/**'],
    ignores: testFiles,
    rules: banImports(
      'src/features',
      folder('store', 'Views take plain props.'),
    ),
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
    },
  },
  {
    files: ['src/core/**', 'src/runtime/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        "NewExpression[callee.name='Date'][arguments.length=0]",
        'CallExpression[callee.name=/^set(Timeout|Interval)$/]',
      ],
    },
  },
];
