process.env.JEST_RUN_ID ??= require('node:crypto').randomUUID();

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.local', '<rootDir>/dist'],
};

const ES_MODULES = 'superjson|copy-anything|is-what';

const inNode = {
  ...shared,
  transform: {
    '\\.m?[jt]s$': ['@swc/jest', { jsc: { parser: { syntax: 'typescript' }, target: 'es2022' } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
};

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  transform: {
    '\\.mjs$': 'babel-jest',
    'global\\.css$': '<rootDir>/test/native/support/stylesheet-transform.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|nativewind|@shopify|@?firebase|${ES_MODULES})`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.tsx'],
});

module.exports = {
  // On a cold cache the first test of each phone platform compiles the whole app.
  testTimeout: 300_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/'],
    },
    {
      ...inNode,
      displayName: 'emulators',
      testMatch: ['<rootDir>/test/{rules,server}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/environment.ts'],
    },
    {
      ...inNode,
      // These look at what the other steps of `npm test` built and ran, so they come last.
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/environment.ts'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
