import { chromium } from 'playwright-core';
import which from 'which';

/** Starts `CHROMIUM_PATH`, or the `chromium` on the PATH. */
export async function launchBrowser(args = []) {
  return chromium.launch({
    // Without a GPU, Chromium would emulate one, which is slower than its software compositor.
    args: ['--disable-gpu', ...args],
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
  });
}
