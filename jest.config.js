const transformIgnorePatterns = [
  'node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|@bam.tech|@sentry|uuid)/)',
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: [
        '<rootDir>/src',
        '<rootDir>/dev',
        '<rootDir>/scripts',
        '<rootDir>/tests',
      ],
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['<rootDir>/tests/sync/'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/tests/support/jestSetup.js',
      ],
      transformIgnorePatterns,
    },
    {
      // The sync code in plain Node, against the real server and PostgreSQL.
      displayName: 'sync',
      testEnvironment: 'node',
      roots: ['<rootDir>/tests/sync'],
      transformIgnorePatterns,
    },
  ],
};
