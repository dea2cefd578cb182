const ES_MODULES = [
  '(@?react-native|@?expo|standard-navigation)[^/]*',
  '@reduxjs|@scure|crypto-es|immer|p-limit|react-redux|yocto-queue',
].join('|');

/** Each library's binding to its native half. Its JavaScript half runs as it does on a phone. */
const NATIVE_BINDINGS = {
  ExpoCrypto: 'crypto',
  ExpoDocumentPicker: 'document-picker',
  ExpoFileSystem: 'file-system',
  ExpoLinking: 'linking',
  ExpoSecureStore: 'secure-store',
  'NativeModule\\w+Picker': 'date-picker',
  NativeSvgViewModule: 'svg-view',
  SharingNativeModule: 'sharing',
};

function project(platform) {
  const babel = ['<rootDir>/test/phone/transformer.cjs', { platform }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/phone/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/phone/set-up.ts'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`, '/environment\\.cjs$'],
    // Reading a global is slow inside Jest's sandbox.
    sandboxInjectedGlobals: ['Math', 'Object', 'Array'],
    moduleNameMapper: {
      ...Object.fromEntries(
        Object.entries(NATIVE_BINDINGS).map(([binding, file]) => [
          `^\\..*/${binding}$`,
          `<rootDir>/test/phone/native/${file}`,
        ]),
      ),
      // As Metro does: worklets are found only in its source.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
      '^(react-native-gesture-handler)/jest-utils$': '$1/src/jestUtils',
      '\\.html$': '<rootDir>/test/phone/viewer-webview',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(core|viewer|dev|test)/(.*)$': '<rootDir>/$1/$2',
    },
  };
}

export default {
  projects: ['ios', 'android'].map(project),
  testTimeout: 600_000,
  // Each launch loads the whole app afresh, and a worker keeps some of every one.
  workerIdleMemoryLimit: '1.5GB',
};
