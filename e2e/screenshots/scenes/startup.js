import { waitForText } from '../../support/phone.js';
import {
  reloadWithoutCache,
  saveOfflineState,
  saveQueryStates,
} from '../../support/queryStates.js';

export async function captureScene({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser() });
  await saveQueryStates(page, savePhoneScreen, {
    name: 'account',
    urlPattern: '**/me',
    openScreen: () => reloadWithoutCache(page),
  });

  await page.route('**/map?*', (route) => route.abort());
  await reloadWithoutCache(page);
  await waitForText(page, 'No saved map yet');
  await saveOfflineState(page, savePhoneScreen, 'map-uncached');

  // A null configuration makes the Map throw while it renders.
  await page.route('**/config', (route) => route.fulfill({ json: null }));
  await reloadWithoutCache(page);
  await waitForText(page, 'Reopen Curbloop');
  await savePhoneScreen(page, 'crash');
}
