// Captures the scenes named on the command line, or all of them, into screenshots-output/.
import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createApiUser } from '@curbloop/dev/apiClient.js';
import { seedDemoData } from '@curbloop/dev/server/demo/seedDemoData.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';
import { launchBrowser } from '../support/browser.js';
import { openPhone, PHONE_SIZES, scrollToEnd, setPhoneSize } from '../support/phone.js';
import { servePreviewBuild } from '../support/previewBuild.js';

const ANIMATION_DURATION_MS = 700;
const outputRoot = path.join(import.meta.dirname, '../../screenshots-output');

/** Runs one scene against its own server, so that it can move the clock freely. */
async function runScene(sceneName, browser, previewUrl) {
  const { captureScene } = await import(`./scenes/${sceneName}.js`);
  const outputDirectory = path.join(outputRoot, sceneName);
  await rm(outputDirectory, { recursive: true, force: true });
  const server = await startScratchServer(
    {},
    { seedData: (startingServer) => seedDemoData(startingServer, {}) },
  );
  const { mapCenter } = server.context.config;

  async function savePage(page, name) {
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
  }

  try {
    await captureScene({
      server,
      browser,
      mapCenter,
      savePage,
      createUser: (testLogin) =>
        createApiUser(server.url, { login: randomUUID(), tutorialDone: true, ...testLogin }),
      openPhone: (options) =>
        openPhone(browser, {
          previewUrl,
          apiUrl: server.url,
          position: mapCenter,
          deviceScaleFactor: 2,
          ...options,
        }),
      async savePhoneScreen(page, name, { isScrolledToEnd } = {}) {
        for (const size of PHONE_SIZES) {
          await setPhoneSize(page, size);
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          if (isScrolledToEnd) {
            await scrollToEnd(page);
            await page.waitForTimeout(ANIMATION_DURATION_MS);
          }
          await savePage(page, `${name}-${size.width}`);
        }
      },
    });
    console.log(`Saved ${path.relative(process.cwd(), outputDirectory)}`);
  } catch (error) {
    const pages = browser.contexts().flatMap((context) => context.pages());
    await Promise.all(pages.map((page, index) => savePage(page, `failure-${index}`)));
    throw error;
  } finally {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.close();
  }
}

const sceneFiles = await readdir(path.join(import.meta.dirname, 'scenes'));
const sceneNames =
  process.argv.length > 2
    ? process.argv.slice(2)
    : sceneFiles.map((file) => path.basename(file, '.js'));
const preview = await servePreviewBuild();
const browser = await launchBrowser();
try {
  for (const sceneName of sceneNames) await runScene(sceneName, browser, preview.url);
} finally {
  await browser.close();
  preview.close();
}
