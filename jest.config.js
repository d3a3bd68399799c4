// Without this, jest-expo replaces fetch with a stub that resolves without sending a request.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Name prefixes of dependencies that ship only ES modules or untranspiled React Native code. */
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@bacons',
  '@fortawesome/react-native',
  '@mapbox',
  '@rnmapbox',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'pbf',
  'quick',
  'rbush',
  'three',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/.*/dist/'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
    transform: {
      // three.js needs only its module syntax converted, which is far faster than the Expo preset.
      '/three/build/': [
        'babel-jest',
        { configFile: false, compact: true, plugins: ['@babel/plugin-transform-modules-commonjs'] },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    // The prebuild and website tests do not depend on the preset.
    {
      ...createProject('android'),
      testPathIgnorePatterns: ['/node_modules/', '/test/prebuild/', '/website/'],
    },
  ],
  // With an empty cache, the first test of a file also transpiles the modules that it loads lazily.
  testTimeout: 180_000,
};
