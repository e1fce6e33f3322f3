// Workers inherit it, so that results do not depend on the machine's time zone.
process.env.TZ = 'UTC';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'ensure-string',
  'lucide-react-native',
  'victory',
  'd3-',
  'internmap',
  'nanoid',
  'standard-navigation',
];

const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

/** Screens, components and device modules run once per phone platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
    transform: {
      // As Metro does for `experiments.reactCompiler`, so that the tests run the shipped code.
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a two-core CI machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/device/'],
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/test/setupCommon.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
