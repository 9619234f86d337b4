const {projects, testTimeout} = require('../../jest.config');

module.exports = {
  ...projects.find(({displayName}) => displayName === 'phone'),
  rootDir: '../..',
  roots: ['test/glewlwyd'],
  testMatch: ['**/*.test.js'],
  testTimeout,
};
