const { projects } = require('../../jest.config');

const { transform, moduleNameMapper } = projects.find(({ displayName }) => displayName === 'logic');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/servers'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/servers.ts'],
  testTimeout: 90_000,
  // The suites mostly wait for servers, so they overlap well even on two cores.
  maxWorkers: 3,
  transform,
  transformIgnorePatterns: [
    '/node_modules/(?!(@?hono|@noble|@peculiar|asn1js|eventsource-parser|get-port|set-cookie-parser)/)',
  ],
  moduleNameMapper,
};
