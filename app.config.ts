import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';
import spanish from './assets/locales/es.json';
import { description, version } from './package.json';

const APP_ID = 'mx.lacre.app';
const BRAND_BLUE = '#0069B4';

/** Invitations and the evidence page's QR code open the app where it is installed. */
const LINKED_PATHS = ['/envelope/', '/verify/'];

function linkedHosts(serverUrl: string | undefined): string[] {
  const server = serverUrl ? new URL(serverUrl) : null;
  return server?.protocol === 'https:' ? [server.hostname] : [];
}

const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documents = URL.documentsDirectory
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude Documents from backups: %@", error.localizedDescription)
    }`;

/**
 * Opened PDFs are kept in the Documents folder, which iOS backs up unless it is marked. No Expo
 * module sets that mark, so the app delegate does, at every launch.
 */
function withDocumentsOutOfBackups(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, delegate => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'documents-out-of-backups',
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      // Prebuild fails if Expo's template no longer has this line.
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegate;
  });
}

const hosts = linkedHosts(process.env.EXPO_PUBLIC_SERVER_URL);

const config: ExpoConfig = {
  name: 'Lacre',
  slug: 'lacre',
  scheme: 'lacre',
  description,
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_BLUE,
  locales: { es: './assets/locales/es.json', en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    associatedDomains: hosts.map(host => `applinks:${host}`),
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleDevelopmentRegion: 'es',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // AsyncStorage holds the saved reads and unsent comments.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A backup would copy contracts and cached reads off the phone.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map(name => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    intentFilters: hosts.map(host => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINKED_PATHS.map(pathPrefix => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'es' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BLUE }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: BRAND_BLUE },
    ],
    [
      'expo-camera',
      {
        cameraPermission: spanish.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
};

export default withDocumentsOutOfBackups(config);
