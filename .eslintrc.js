/** For each directory of src/, the sibling directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  navigation: [],
  screens: ['navigation', 'state', 'services'],
  hooks: ['navigation', 'screens'],
  components: ['navigation', 'screens', 'hooks', 'state', 'services'],
  state: ['navigation', 'screens', 'hooks', 'components'],
  native: ['navigation', 'screens', 'hooks', 'components', 'state'],
  services: ['navigation', 'screens', 'hooks', 'components', 'state'],
  theme: ['navigation', 'screens', 'hooks', 'components', 'state', 'services'],
  data: ['navigation', 'screens', 'hooks', 'components', 'state', 'services', 'theme'],
  domain: ['navigation', 'screens', 'hooks', 'components', 'state', 'services', 'theme', 'data'],
  types: ['navigation', 'screens', 'hooks', 'components', 'state', 'services', 'theme', 'data'],
};

function restrictImports(directories, extraPatterns = []) {
  const group = [...directories, 'native', 'dev'].flatMap(directory =>
    ['.', '..', '../..', '../../..'].map(prefix => `${prefix}/${directory}/**`),
  );
  const message = 'This import breaks the layer order in docs/architecture.md.';
  return {
    'no-restricted-imports': ['error', { patterns: [{ group, message }, ...extraPatterns] }],
  };
}

const REACT_IMPORTS = {
  group: ['react', 'react-native*', '@react-native*/**'],
  message: 'src/domain must not import React or a native module.',
};

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { property: 'toSorted' },
].map(member => ({ ...member, message: 'Hermes does not implement it.' }));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/', '!.*.js'],
  rules: {
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*', '*.json'],
      rules: {
        ...restrictImports([]),
        'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
        'no-restricted-properties': [
          'error',
          ...MISSING_IN_HERMES,
          {
            object: 'Intl',
            property: 'NumberFormat',
            message: 'Hermes on iOS does not implement its formatToParts.',
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
      files: [`src/${directory}/**`],
      excludedFiles: ['*.test.*', '*.json'],
      rules: restrictImports(forbiddenDirectories, directory === 'domain' ? [REACT_IMPORTS] : []),
    })),
  ],
};
