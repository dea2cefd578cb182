import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate, withEntitlementsPlist } from 'expo/config-plugins';
import spanish from './assets/locales/es.json';
import { description, version } from './package.json';

const APP_ID = 'mx.lacre.app';
const BRAND_BLUE = '#0069B4';
const PDF = ['application/pdf'];

/** Invitations and the evidence page's QR code open the app where it is installed. */
const LINKED_PATHS = ['/envelope/', '/verify/'];

/** Ends in a top-level domain, unlike an IP address or a name on the local network. */
const PUBLIC_NAME = /\.(?!local$)[a-z][a-z\d-]+$/;

/** Phones verify links only for a public name, and a free Apple team may not ask for any. */
function linkedHosts(serverUrl: string | undefined): string[] {
  if (!serverUrl) return [];
  const { protocol, hostname } = new URL(serverUrl);
  return protocol === 'https:' && PUBLIC_NAME.test(hostname) ? [hostname] : [];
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

/** expo-notifications always asks for push. Local notices need none, and a free team has none. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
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
    // Even an empty list would ask for the entitlement.
    associatedDomains: hosts.length > 0 ? hosts.map(host => `applinks:${host}`) : undefined,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleDevelopmentRegion: 'es',
      // Puts the app in the share sheet of a PDF, with no extension and no entitlement.
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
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
    // iOS 27 ends an app at launch if Xcode 27 built it without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-sharing',
      { android: { enabled: true, singleShareMimeTypes: PDF, multipleShareMimeTypes: PDF } },
    ],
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

export default withoutPushEntitlement(withDocumentsOutOfBackups(config));
