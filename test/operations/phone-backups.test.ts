import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { XMLParser } from 'fast-xml-parser';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const project = mkdtempSync(path.join(tmpdir(), 'lacre-prebuild-'));
const read = file => readFileSync(path.join(project, file), 'utf8');
const readXml = file =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(read(file));

// The native projects are generated and read. Compiling them would take the vendors' SDKs.
beforeAll(async () => {
  for (const entry of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(entry, path.join(project, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  await promisify(execFile)('node_modules/.bin/expo', ['prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}, 600_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('the iOS project', () => {
  it('marks the folder of opened documents to be left out of backups, at every launch', () => {
    const [, launch] = /didFinishLaunchingWithOptions launchOptions(.*?)return super/s.exec(
      read('ios/Lacre/AppDelegate.swift'),
    );
    expect(launch).toMatch(
      /URL\.documentsDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
    );
  });

  it('has AsyncStorage leave saved reads and drafts out of backups', () => {
    expect(read('ios/Lacre/Info.plist')).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });
});

describe('the Android project', () => {
  const application = () =>
    readXml('android/app/src/main/AndroidManifest.xml').manifest.application;

  it('turns backups off', () => {
    expect(application()['android:allowBackup']).toBe('false');
  });

  // From Android 12 on, a transfer to a new phone can ignore allowBackup.
  it('gives a transfer to a new phone neither files nor databases', () => {
    const name = application()['android:dataExtractionRules'].replace('@xml/', '');
    const rules = readXml(`node_modules/expo-secure-store/android/src/main/res/xml/${name}.xml`);
    expect(rules['data-extraction-rules']['device-transfer']).toEqual({
      include: { domain: 'sharedpref', path: '.' },
      exclude: { domain: 'sharedpref', path: 'SecureStore' },
    });
  });
});
