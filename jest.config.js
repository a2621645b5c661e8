// The app's users are in India, and a zone east of UTC exposes dates that are derived in UTC.
process.env.TZ = 'Asia/Kolkata';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/lib/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: {
    '\\.ts$|/saxen/': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  // saxen ships only an ES module.
  transformIgnorePatterns: ['/node_modules/(?!saxen/)'],
};

const ES_MODULE_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
  'saxen',
];

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const presetTransform = preset.transform['\\.[jt]sx?$'];
  const [transformerName, { caller }] = presetTransform;
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
    resolver: '<rootDir>/test/support/phoneResolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
    transform: {
      // As in Metro, React Compiler runs on the project's own files only.
      '^(?!.*node_modules).+\\.tsx?$': [
        transformerName,
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.mjs$': presetTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first screen test of a run transforms most of React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions/src,dev,bench,scripts,test/simulation}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/device/'],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
    {
      ...nodeOptions,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/emulator/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/emulatorSetup.ts'],
    },
  ],
};
