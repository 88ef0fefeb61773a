const roots = ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'];

const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@notifee',
  '@openspacelabs',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
      transform: {
        // Node needs only the types and the import syntax taken out.
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    {
      displayName: 'native',
      roots,
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
        '/node_modules/@react-native/(babel-|codegen)',
      ],
    },
  ],
};
