import { pressControl, setAirplaneMode, waitForText } from './phone.js';

/**
 * Saves a screen's loading, error and offline states, and then lets it load.
 *
 * @param {string} options.urlPattern Matches the request that the screen waits for.
 * @param {() => Promise<void>} options.openScreen
 */
export async function saveQueryStates(page, savePhoneScreen, { name, urlPattern, openScreen }) {
  const stalledRoutes = [];
  await page.route(urlPattern, (route) => stalledRoutes.push(route));
  await openScreen();
  await savePhoneScreen(page, `${name}-loading`);

  await page.route(urlPattern, (route) => route.abort());
  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await waitForText(page, "Couldn't load this");
  await savePhoneScreen(page, `${name}-error`);

  await page.unroute(urlPattern);
  await setAirplaneMode(page, true);
  await pressControl(page, 'Retry');
  await savePhoneScreen(page, `${name}-offline-uncached`);
  await setAirplaneMode(page, false);
}

/** Holds the page's requests to `urlPattern` while `capture` runs, and then lets them continue. */
export async function stallRequests(page, urlPattern, capture) {
  const stalledRoutes = [];
  let isStalled = true;
  await page.route(urlPattern, (route) =>
    isStalled ? stalledRoutes.push(route) : route.fallback(),
  );
  await capture();
  isStalled = false;
  await Promise.all(stalledRoutes.map((route) => route.fallback()));
}

/**
 * Saves a form's saving, failed and offline states. The write never reaches the server.
 *
 * @param {string} options.urlPattern Matches the request that `submit` causes.
 * @param {() => Promise<void>} options.submit
 */
export async function saveMutationStates(page, savePhoneScreen, { name, urlPattern, submit }) {
  await page.route(urlPattern, (route) => route.abort());
  await stallRequests(page, urlPattern, async () => {
    await submit();
    await savePhoneScreen(page, `${name}-saving`);
  });
  await waitForText(page, "We can't reach Curbloop");
  await savePhoneScreen(page, `${name}-failed`);

  await page.unroute(urlPattern);
  await saveOfflineState(page, savePhoneScreen, name);
}

export async function saveOfflineState(page, savePhoneScreen, name) {
  await setAirplaneMode(page, true);
  await savePhoneScreen(page, `${name}-offline`);
  await setAirplaneMode(page, false);
}

/** Restarts the app without its stored queries. */
export async function reloadWithoutCache(page) {
  await page.addInitScript(() => localStorage.removeItem('queryCache'));
  await page.reload();
}

export async function openUncachedTab(page, tabName) {
  await reloadWithoutCache(page);
  await pressControl(page, tabName, 'tab');
}
