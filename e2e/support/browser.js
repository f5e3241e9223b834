import { chromium } from 'playwright-core';
import which from 'which';

/** Starts `CHROMIUM_PATH`, or the `chromium` on the PATH. */
export async function launchBrowser(options) {
  return chromium.launch({
    ...options,
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
  });
}
