import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import {
  createTemporaryDirectory,
  installProductionCopy,
  rootDirectory,
  runCommand,
} from '../support/processes.js';

const MAX_BUNDLE_BYTES = 7_000_000;
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://parking.example.com',
};

// The export runs in the checkout, where an import of dev/ would resolve and so show in the bundle.
const exportDirectory = await createTemporaryDirectory();
await runCommand('npx', ['expo', 'export', '--source-maps', '--output-dir', exportDirectory], {
  cwd: path.join(rootDirectory, 'mobile'),
  // Metro caches inlined variables, so a shared cache would put this API URL in a real release.
  env: { ...env, TMPDIR: await createTemporaryDirectory() },
});
const { fileMetadata } = JSON.parse(await readFile(path.join(exportDirectory, 'metadata.json')));

const projectDirectory = path.join(await installProductionCopy('mobile'), 'mobile');
// The Firebase plugins only copy these files.
await writeFile(path.join(projectDirectory, 'google-services.json'), '{}');
await writeFile(path.join(projectDirectory, 'GoogleService-Info.plist'), '<plist><dict/></plist>');
await runCommand('npx', ['expo', 'prebuild', '--no-install'], {
  cwd: projectDirectory,
  env: {
    ...env,
    GOOGLE_SERVICES_JSON: 'google-services.json',
    GOOGLE_SERVICES_PLIST: 'GoogleService-Info.plist',
  },
});

function readProjectFile(relativePath) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

/** The app's manifest and those of its npm dependencies, which Gradle merges. */
async function readAndroidManifests() {
  const { dependencies } = JSON.parse(await readProjectFile('package.json'));
  const libraryPaths = Object.keys(dependencies)
    .map((name) => `../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((relativePath) => existsSync(path.join(projectDirectory, relativePath)));
  return Promise.all([APP_MANIFEST_PATH, ...libraryPaths].map(readProjectFile));
}

function listMergedPermissions(manifests) {
  const matches = [...manifests.join().matchAll(/<uses-permission[^>]*?\.(\w+)"[^>]*>/g)];
  const names = new Set(matches.map(([, name]) => name));
  for (const [element, name] of matches) {
    if (element.includes('tools:node="remove"')) names.delete(name);
  }
  return [...names].sort();
}

for (const platform of ['ios', 'android']) {
  describe(`the production ${platform} bundle`, () => {
    const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);

    it('holds no workspace other than mobile and domain', async () => {
      const { sources } = JSON.parse(await readFile(`${bundlePath}.map`));

      const directories = new Set(
        sources.flatMap((source) => source.match(/^\/([\w-]+)\//)?.[1] ?? []),
      );

      assert.deepEqual(directories, new Set(['domain', 'mobile', 'node_modules']));
    });

    it('is at most 7 MB of Hermes bytecode', async (testContext) => {
      const { size } = await stat(bundlePath);

      testContext.diagnostic(`${size} bytes`);
      assert.ok(size <= MAX_BUNDLE_BYTES);
    });
  });
}

describe('the generated native projects', () => {
  it('explains each iOS permission in our own words', async () => {
    const plist = await readProjectFile('ios/Curbloop/Info.plist');

    const matches = plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+ \S+)/g);

    assert.deepEqual(Object.fromEntries([...matches].map((match) => match.slice(1))), {
      Camera: 'Curbloop uses',
      LocationWhenInUse: 'Curbloop uses',
      PhotoLibrary: 'Curbloop uses',
    });
  });

  it('asks only for the Android permissions that the app uses', async () => {
    assert.deepEqual(listMergedPermissions(await readAndroidManifests()), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      // The camera and the photo picker need the two storage permissions before Android 13.
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has no push entitlement on iOS', async () => {
    assert.doesNotMatch(
      await readProjectFile('ios/Curbloop/Curbloop.entitlements'),
      /aps-environment/,
    );
  });

  it('does not register for Firebase push on Android', async () => {
    assert.match(
      await readProjectFile(APP_MANIFEST_PATH),
      /"firebase_messaging_auto_init_enabled" android:value="false"/,
    );
  });

  it('starts Firebase at launch on iOS', async () => {
    assert.match(
      await readProjectFile('ios/Curbloop/AppDelegate.swift'),
      /FirebaseApp\.configure\(\)/,
    );
  });

  it('receives links with its URL scheme on Android', async () => {
    assert.match(await readProjectFile(APP_MANIFEST_PATH), /<data android:scheme="app\.curbloop"/);
  });
});
