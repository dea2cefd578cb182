import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () => require('./native/async-storage'));
jest.mock('@react-native-community/netinfo', () => require('./native/netinfo'));
jest.mock('expo-notifications', () => require('./native/notifications'));
jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', languageTag: 'en-US' }];
  return { getLocales: () => locales, useLocales: () => locales };
});
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
  renderToImageAsync: async () => ({ uri: 'file:///icon.png', width: 24, height: 24 }),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: module => require('./viewer-webview').viewerAsset(module) },
}));
jest.mock('../../src/device/viewer-pack-assets', () => ({
  PACK_ASSETS: Object.fromEntries(
    require('@viewer/packs').PACKS.map(pack => [pack, `${pack}.pack`]),
  ),
}));
jest.mock('expo-file-system/legacy', () => require('./viewer-webview'));
jest.mock('react-native-webview', () => require('./viewer-webview'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./native/modal'));

// Each launch loads Testing Library afresh, inside a test, where it cannot add hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// The app runs by itself, on real timers and real replies.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// react-native-modal causes this warning at every launch.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) warn(message, ...rest);
};
