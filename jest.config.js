const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['@exodus/bytes', '@shopify/flash-list', 'uqr', 'uuid'];

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(build|server|ios|android)/'],
  transformIgnorePatterns: [
    expoIgnorePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/blockNetwork.ts', '<rootDir>/test/setup/timeZone.ts'],
};

/** Compiles components as Metro does, where `experiments.reactCompiler` in app.json sets this option. */
function enableReactCompiler({ transform }) {
  const [pattern, [transformer, { caller }]] = Object.entries(transform).find(
    ([, [name]]) => name === 'babel-jest',
  );
  return { [pattern]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }] };
}

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: enableReactCompiler(require(`jest-expo/${platform}/jest-preset`)),
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, '<rootDir>/test/setup/nativeModules.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  globalSetup: '<rootDir>/test/setup/prepareSampleCatalog.ts',
  testTimeout: 180_000,
  projects: [
    { ...sharedOptions, displayName: 'node', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
