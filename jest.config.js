// A zone with daylight-saving time, so that local-time tests give the same result on every machine.
process.env.TZ = 'America/New_York';

const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@kingstinct',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'standard-navigation',
  'firebase',
  '@firebase',
];

const SCRIPT_PATTERN = '\\.m?[jt]sx?$';

const commonOptions = {
  // The `paths` of tsconfig.json.
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|testing)/(.*)$': '<rootDir>/$1/$2',
  },
  transform: { [SCRIPT_PATTERN]: 'babel-jest' },
};

function createReactNativeOptions(platform) {
  return {
    ...commonOptions,
    transform: {
      // The app's components run through React Compiler, as they do in a phone bundle.
      '^(?!.*/node_modules/).*/src/.*(?<!\\.test)\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
      ...commonOptions.transform,
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/testing/screenSetup.ts',
    ],
    transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`],
  };
}

/** Runs phone-tests/ with the files and package builds that Metro would choose for `platform`. */
function createPhoneProject(platform) {
  const options = createReactNativeOptions(platform);
  return {
    ...options,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      ...options.transform,
      [SCRIPT_PATTERN]: ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
    },
    testMatch: ['<rootDir>/phone-tests/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/phone-tests/support/environment.js',
    setupFiles: ['<rootDir>/phone-tests/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,functions/src,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
    },
    {
      ...createReactNativeOptions('ios'),
      displayName: 'screen',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    },
    {
      ...commonOptions,
      displayName: 'emulator',
      testMatch: ['<rootDir>/**/*.emulator.test.ts'],
      testEnvironment: '<rootDir>/emulator-tests/setupEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/emulator-tests/setup.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
