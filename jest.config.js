const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

/** `*.test.ts`: logic, adapters and repositories, in plain Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/servers/'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(?!(fast-check|pure-rand|hono|@hono|set-cookie-parser|@formatjs|intl-messageformat)/)'],
  moduleNameMapper: pathAliases,
  setupFilesAfterEnv: ['<rootDir>/test/setup/logic.ts'],
};

/** `*.test.tsx`: screens and components, under a phone's Jest preset. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: pathAliases,
  };
}

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
};
