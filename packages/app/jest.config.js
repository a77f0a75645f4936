const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/nativeMocks.js'
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/consoleGuard.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/emptyModule.js',
    // d3 ships ES modules as its entry points; its UMD builds need no transform.
    '^(d3-[a-z-]+|internmap)$': '<rootDir>/../../node_modules/$1/dist/$1.js'
  }
});

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  testTimeout: 60000
};
