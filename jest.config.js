module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFilesAfterEnv: ['<rootDir>/test/failOnConsoleOutput.ts'],
  testTimeout: 120_000,
  transform: {
    '\\.svg$': '<rootDir>/test/svgTransformer.js',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@notifee|@react-navigation|lucide-react-native|@reduxjs|react-redux|react-error-boundary|immer)/)',
  ],
};
