import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageJson from '../../package.json';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'limpid-prebuild-'));

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function listPermissions(manifest, { isRemoved }) {
  return [...manifest.matchAll(/<uses-permission\b[^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name);
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'index.ts', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('the generated iOS project', () => {
  test('has the iCloud entitlements and no push entitlement', () => {
    const entitlements = readGeneratedFile('ios/Limpid/Limpid.entitlements');
    expect([...entitlements.matchAll(/<key>(.+)<\/key>/g)].map(([, key]) => key).sort()).toEqual([
      'com.apple.developer.icloud-container-environment',
      'com.apple.developer.icloud-container-identifiers',
      'com.apple.developer.icloud-services',
      'com.apple.developer.ubiquity-container-identifiers',
    ]);
  });

  test('declares no tracking and no collected data', () => {
    const manifest = readGeneratedFile('ios/Limpid/PrivacyInfo.xcprivacy');
    expect(manifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(manifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  test('follows the system theme', () => {
    expect(readGeneratedFile('ios/Limpid/Info.plist')).toMatch(
      /<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
    );
  });

  test('takes its version from package.json', () => {
    expect(readGeneratedFile('ios/Limpid/Info.plist')).toContain(
      `<string>${packageJson.version}</string>`,
    );
  });

  test('does not repeat the autolinked simdjson pod', () => {
    expect(readGeneratedFile('ios/Podfile')).not.toMatch(/^\s*pod 'simdjson'/m);
  });
});

describe('the generated Android project', () => {
  test("keeps only the used permissions after merging the libraries' manifests", () => {
    const appManifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
    const libraryManifests = Object.keys(packageJson.dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(path.join(outputDirectory, manifestPath)))
      .map(readGeneratedFile);
    const requested = listPermissions([appManifest, ...libraryManifests].join(''), {
      isRemoved: false,
    });
    const removed = listPermissions(appManifest, { isRemoved: true });

    expect([...new Set(requested)].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('does not import JSIModulePackage, which React Native removed', () => {
    expect(
      readGeneratedFile('android/app/src/main/java/app/limpid/MainApplication.kt'),
    ).not.toMatch(/JSIModulePackage|WatermelonDBJSI/);
  });

  test('allows Auto Backup', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:allowBackup="true"',
    );
  });

  test('has adaptive and monochrome launcher icons', () => {
    const fileNames = readdirSync(
      path.join(outputDirectory, 'android/app/src/main/res/mipmap-xxxhdpi'),
    );
    expect(fileNames).toEqual(
      expect.arrayContaining(['ic_launcher_foreground.webp', 'ic_launcher_monochrome.webp']),
    );
  });
});
