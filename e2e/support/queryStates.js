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
