import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { REPOSITORY_DIRECTORY, spawnExpo } from '../dev/expo-cli';

// Checks what can be checked of the iOS and Android builds without a platform SDK.

const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
const PLATFORMS = ['ios', 'android'];
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ANDROID_PERMISSIONS = ['CAMERA', 'ACCESS_FINE_LOCATION', 'ACCESS_MEDIA_LOCATION', 'INTERNET'];
const REACT_NATIVE_MODULES = [
  '@nozbe/watermelondb',
  '@shopify/react-native-skia',
  '@sentry/react-native',
  'react-native-compressor',
  'react-native-maps',
  'react-native-pdf-renderer',
  'react-native-share',
];
const EXPO_MODULES = [
  'expo-background-task',
  'expo-camera',
  'expo-file-system',
  'expo-iap',
  'expo-location',
  'expo-print',
  'expo-secure-store',
];

async function runExpo(projectDirectory: string, args: string[]): Promise<void> {
  const child = spawnExpo(projectDirectory, args, {
    environment: { CI: '1', EXPO_PUBLIC_API_URL: 'https://example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'exit');
  assert.equal(child.exitCode, 0, `expo ${args.join(' ')} failed in ${projectDirectory}`);
}

async function checkNativeProjects(): Promise<void> {
  const packagePath = path.join(APP_DIRECTORY, 'package.json');
  const packageJson = readFileSync(packagePath);
  const generatedDirectories = PLATFORMS.map((platform) => path.join(APP_DIRECTORY, platform)).filter(
    (directory) => !existsSync(directory),
  );
  try {
    await runExpo(APP_DIRECTORY, ['prebuild', '--no-install']);
    const infoPlist = readFileSync(path.join(APP_DIRECTORY, 'ios/SiteInspectionPhoto/Info.plist'), 'utf8');
    for (const key of IOS_PERMISSIONS)
      assert.match(infoPlist, new RegExp(`${key}</key>\\s*<string>Site Inspection Photo `));
    assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription|NSLocationAlways/);
    assert.match(infoPlist, /UIApplicationSceneManifest/);
    assert.match(infoPlist, /BGTaskSchedulerPermittedIdentifiers/);
    const manifest = readFileSync(path.join(APP_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
    for (const name of ANDROID_PERMISSIONS) assert.match(manifest, new RegExp(`android.permission.${name}"/>`));
    assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
    assert.match(manifest, /android:scheme="siteinspection"/);
  } finally {
    // `expo prebuild` also adds scripts to package.json.
    writeFileSync(packagePath, packageJson);
    for (const directory of generatedDirectories) rmSync(directory, { recursive: true, force: true });
  }
  console.log('Native projects declare the expected permissions');
}

function checkAutolinking(platform: string): void {
  const commands = { 'react-native-config': REACT_NATIVE_MODULES, resolve: EXPO_MODULES };
  for (const [command, moduleNames] of Object.entries(commands)) {
    const output = execFileSync('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json'], {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
    });
    for (const name of moduleNames) assert.ok(output.includes(`"${name}"`), `${name} is not autolinked on ${platform}`);
  }
  console.log(`${platform}: native modules are autolinked`);
}

/** Exports Hermes bytecode, prints its size, and returns the paths of its sources. */
async function exportBundle(platform: string): Promise<string[]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'site-inspection-export-'));
  try {
    await runExpo(APP_DIRECTORY, ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]);
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
    assert.ok(bundleName, `the export has no Hermes bundle for ${platform}`);
    const bundlePath = path.join(bundleDirectory, bundleName);
    console.log(`${platform}: the app compiles to ${statSync(bundlePath).size} bytes of Hermes bytecode`);
    return z.object({ sources: z.array(z.string()) }).parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')))
      .sources;
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

await checkNativeProjects();
for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  const sources = await exportBundle(platform);
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  assert.ok(
    ownSources.includes('/apps/mobile/src/native/camera.tsx'),
    'source paths are not relative to the repository',
  );
  assert.deepEqual(
    ownSources.filter((source) => /^\/(dev|test|bench)\/|\.test\./.test(source)),
    [],
  );
  assert.equal(
    sources.filter((source) => source.endsWith('node_modules/react/index.js')).length,
    1,
    'the bundle must have one copy of React',
  );
}
await runExpo('dev/phone', ['config', '--type', 'introspect']);
