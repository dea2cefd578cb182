import { ABOUT_PASSAGES } from '@/lang/about';
import { XMLParser } from 'fast-xml-parser';
import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { packages } from '../../package-lock.json';

const SOURCES = 'app.config.ts package.json tsconfig.json assets core scripts viewer'.split(' ');
const COMPOSE_SETTINGS = 'LACRE_SMTP_URL=smtp://user:password@mail.example.com\n';

const project = mkdtempSync(path.join(tmpdir(), 'lacre-prebuild-'));
const read = file => readFileSync(path.join(project, file), 'utf8');
const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => ['uses-permission', 'data'].includes(name),
  }).parse(read(file));

const runInProject = (program, args, env = {}) =>
  promisify(execFile)(`node_modules/.bin/${program}`, args, {
    cwd: project,
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });

// The native projects are generated as for a release, and read. Compiling takes the vendors' SDKs.
beforeAll(async () => {
  for (const entry of SOURCES) cpSync(entry, path.join(project, entry), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  writeFileSync(path.join(project, '.env'), COMPOSE_SETTINGS);
  writeFileSync(
    path.join(project, '.env.local'),
    'EXPO_PUBLIC_SERVER_URL=https://firma.example.com',
  );
  await runInProject('tsx', ['scripts/prebuild.ts']);
}, 600_000);

afterAll(() => rmSync(project, { recursive: true }));

it('leaves the server’s dependencies and Compose’s settings as they were', () => {
  expect(read('package.json')).toBe(readFileSync('package.json', 'utf8'));
  expect(read('.env')).toBe(COMPOSE_SETTINGS);
});

describe('the iOS project', () => {
  const info = () => plist.parse(read('ios/Lacre/Info.plist'));

  it('starts React Native from a scene, as iOS 27 demands', () => {
    const { UISceneConfigurations } = info().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    const delegate = read('ios/Lacre/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  it('asks for the camera alone, and says why in both languages', () => {
    const purposes = Object.keys(info()).filter(key => key.endsWith('UsageDescription'));
    expect(purposes).toEqual(['NSCameraUsageDescription']);
    const strings = language => read(`ios/Lacre/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings('es')).toMatch(/NSCameraUsageDescription.*código QR/);
    expect(strings('en')).toMatch(/NSCameraUsageDescription.*QR code/);
  });

  it('is entitled to its server’s links and nothing else', () => {
    expect(plist.parse(read('ios/Lacre/Lacre.entitlements'))).toEqual({
      'com.apple.developer.associated-domains': ['applinks:firma.example.com'],
    });
    expect(info().UIBackgroundModes).toBeUndefined();
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('lacre');
  });

  it('is offered a shared PDF, and gets a copy of it', () => {
    expect(info()).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['com.adobe.pdf'] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('refuses plain HTTP off the local network', () => {
    expect(info().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('marks the folder of opened documents to be left out of backups, at every launch', () => {
    const [, launch] = /didFinishLaunchingWithOptions launchOptions(.*?)return super/s.exec(
      read('ios/Lacre/AppDelegate.swift'),
    );
    expect(launch).toMatch(
      /URL\.documentsDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
    );
  });

  it('has AsyncStorage leave saved reads and drafts out of backups', () => {
    expect(info().RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

describe('the Android project', () => {
  const manifest = () => readXml('android/app/src/main/AndroidManifest.xml').manifest;

  it('asks for these permissions, with those of its npm packages', () => {
    const libraries = Object.keys(packages)
      .map(folder => path.join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(file => existsSync(file))
      .map(file => readXml(file).manifest);
    const entries = [manifest(), ...libraries].flatMap(each => each['uses-permission'] ?? []);
    const removed = entries.filter(({ node }) => node === 'remove').map(({ name }) => name);
    const asked = entries.map(({ name }) => name).filter(name => !removed.includes(name));
    expect([...new Set(asked)].sort()).toEqual(
      [
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
      ].map(name => `android.permission.${name}`),
    );
  });

  it('opens its own scheme, its server’s invitations and QR codes, and shared PDFs', () => {
    const filters = manifest().application.activity['intent-filter'].filter(({ data }) => data);
    const server = { scheme: 'https', host: 'firma.example.com' };
    expect(filters).toMatchObject([
      { data: [{ scheme: 'lacre' }] },
      {
        autoVerify: 'true',
        data: [
          { ...server, pathPrefix: '/envelope/' },
          { ...server, pathPrefix: '/verify/' },
        ],
      },
      ...['SEND', 'SEND_MULTIPLE'].map(name => ({
        action: { name: `android.intent.action.${name}` },
        data: [{ mimeType: 'application/pdf' }],
      })),
    ]);
  });

  it('turns backups off, and leaves plain HTTP off', () => {
    expect(manifest().application.allowBackup).toBe('false');
    expect(manifest().application.usesCleartextTraffic).toBeUndefined();
  });

  // From Android 12 on, a transfer to a new phone can ignore allowBackup.
  it('gives a transfer to a new phone neither files nor databases', () => {
    const name = manifest().application.dataExtractionRules.replace('@xml/', '');
    const rules = readXml(`node_modules/expo-secure-store/android/src/main/res/xml/${name}.xml`);
    expect(rules['data-extraction-rules']['device-transfer']).toEqual({
      include: { domain: 'sharedpref', path: '.' },
      exclude: { domain: 'sharedpref', path: 'SecureStore' },
    });
  });

  it('holds ML Kit, and About says so', () => {
    expect(read('node_modules/expo-camera/android/build.gradle')).toContain('com.google.mlkit');
    const told = expect.stringMatching(/Android.*ML Kit/);
    expect(ABOUT_PASSAGES.map(({ body }) => body)).toContainEqual({ en: told, es: told });
  });
});

it.each([
  'https://192.168.1.20:4151',
  'https://[fd00::20]:4151',
  'https://laptop.local:4151',
  'http://localhost:4151',
])('claims no links for a sandbox at %s, so that a free Apple team can sign', async address => {
  const { stdout } = await runInProject('expo', ['config', '--json'], {
    EXPO_PUBLIC_SERVER_URL: address,
  });
  const { ios, android } = JSON.parse(stdout);
  // Expo writes the entitlement even for an empty list.
  expect(ios).not.toHaveProperty('associatedDomains');
  expect(android.intentFilters).toEqual([]);
});

it('needs the systems that the docs name', () => {
  const [, ios] = /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/.exec(
    read('ios/Lacre.xcodeproj/project.pbxproj'),
  );
  const [, androidApi] = /minSdk = "(\d+)"/.exec(
    read('node_modules/react-native/gradle/libs.versions.toml'),
  );
  const [, safari, chrome] = /'safari([\d.]+)', 'chrome(\d+)'/.exec(
    read('scripts/build-viewer.ts'),
  );
  expect(safari).toBe(ios);
  const docs = readFileSync('docs/phone-app.md', 'utf8');
  for (const least of [`iOS ${ios}`, `API ${androidApi}`, `WebView ${chrome}`]) {
    expect(docs).toContain(least);
  }
});
