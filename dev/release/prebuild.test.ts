import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../support/expo-cli';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from '../support/paths';

const PREBUILD_TIMEOUT_MS = 600_000;
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Ngwee/Info.plist';

let directory: string;

const readGeneratedFile = (filePath: string) =>
  readFileSync(path.join(directory, 'mobile', filePath), 'utf8');

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'ngwee-prebuild-'));
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(directory, 'mobile', name), {
      recursive: true,
    });
  }
  await runExpo(path.join(directory, 'mobile'), ['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(directory, { recursive: true }));

describe('the Android project', () => {
  test('has the application id', () => {
    expect(readGeneratedFile('android/app/build.gradle')).toContain(
      "applicationId 'app.ngwee.calculators'",
    );
  });

  test('requests only the network and vibration permissions', () => {
    const permissions = [...readGeneratedFile(MANIFEST_PATH).matchAll(/<uses-permission .*>/g)]
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([element]) => /android\.permission\.(\w+)/.exec(element)?.[1]);

    expect(permissions).toEqual(['INTERNET', 'VIBRATE']);
  });

  test('keeps the default that blocks cleartext traffic', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).not.toMatch(
      /usesCleartextTraffic|networkSecurityConfig/,
    );
  });

  test('leaves the back button to the app', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain(
      'android:enableOnBackInvokedCallback="false"',
    );
  });

  test('reports the keyboard by resizing, which the keyboard events are measured from', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain(
      'android:windowSoftInputMode="adjustResize"',
    );
  });

  test('disables backup', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('has an adaptive icon with a monochrome layer', () => {
    expect(readGeneratedFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
      /<foreground .*<monochrome /s,
    );
  });
});

describe('the iOS project', () => {
  test('has the bundle identifier', () => {
    expect(readGeneratedFile('ios/Ngwee.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.ngwee\.calculators/,
    );
  });

  test('requests no permission', () => {
    expect(readGeneratedFile(INFO_PLIST_PATH)).not.toContain('UsageDescription');
  });

  test('blocks cleartext traffic to the internet', () => {
    expect(readGeneratedFile(INFO_PLIST_PATH)).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('excludes storage from backup', () => {
    expect(readGeneratedFile(INFO_PLIST_PATH)).toMatch(
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });
});
