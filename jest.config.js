const ES_MODULE_PACKAGES = ['@noble', '@scure', 'd3-.*', 'internmap'];
const NATIVE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@legendapp',
  'nativewind',
  'standard-navigation',
];

function createNativeProject(operatingSystem) {
  const preset = require(`jest-expo/${operatingSystem}/jest-preset`);
  const transformedPackages = [...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES].join('|');
  return {
    displayName: operatingSystem,
    preset: `jest-expo/${operatingSystem}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/setup/nativeEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${transformedPackages})/)`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/seedProperties.ts',
      '<rootDir>/test/setup/native.ts',
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/setup/seedProperties.ts'],
};

module.exports = {
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
  testTimeout: 120_000,
};
