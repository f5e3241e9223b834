import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import {
  createTemporaryDirectory,
  installProductionCopy,
  rootDirectory,
  runCommand,
} from '../support/processes.js';

const MAX_BUNDLE_BYTES = 7_000_000;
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
await runCommand('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory, env });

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
    const plist = await readFile(path.join(projectDirectory, 'ios/Curbloop/Info.plist'), 'utf8');

    const matches = plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+ \S+)/g);

    assert.deepEqual(Object.fromEntries([...matches].map((match) => match.slice(1))), {
      Camera: 'Curbloop uses',
      LocationWhenInUse: 'Curbloop uses',
      PhotoLibrary: 'Curbloop uses',
    });
  });

  it('asks only for the Android permissions that the app uses', async () => {
    const manifest = await readFile(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
      'utf8',
    );

    const matches = manifest.matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    );

    assert.deepEqual([...matches].map((match) => match[1]).sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      // The camera and the photo picker need these two before Android 13.
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});
