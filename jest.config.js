// A zone with daylight-saving time, so that local-time tests give the same result on every machine.
process.env.TZ = 'America/New_York';

const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'standard-navigation',
  'firebase',
  '@firebase',
];

const commonOptions = {
  // The `paths` of tsconfig.json.
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|testing)/(.*)$': '<rootDir>/$1/$2',
  },
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,functions/src}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
    },
    {
      ...commonOptions,
      displayName: 'screen',
      preset: 'jest-expo',
      transform: {
        // The app's components run through React Compiler, as they do in a phone bundle.
        '^(?!.*/node_modules/).*/src/.*(?<!\\.test)\\.tsx?$': [
          'babel-jest',
          {
            caller: {
              name: 'metro',
              bundler: 'metro',
              platform: 'ios',
              supportsReactCompiler: true,
            },
          },
        ],
        ...commonOptions.transform,
      },
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/testing/screenSetup.ts',
      ],
      transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`],
    },
    {
      ...commonOptions,
      displayName: 'emulator',
      testMatch: ['<rootDir>/**/*.emulator.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/emulator-tests/setup.ts'],
    },
  ],
};
