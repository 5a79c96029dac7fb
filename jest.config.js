module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  setupFilesAfterEnv: ['./test/resetState.js'],
  // The first render of the whole app loads every screen.
  testTimeout: 60_000,
  // lucide-react-native ships .mjs files.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|lucide-react-native))',
  ],
};
