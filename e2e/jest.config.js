const { projects, testTimeout } = require('../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'server'),
  displayName: 'e2e',
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/**/*.test.ts'],
  testTimeout,
};
