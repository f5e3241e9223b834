import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createApiUser, requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { launchBrowser } from './support/browser.js';
import { startDevCommand } from './support/devCommand.js';
import {
  movePhone,
  openPhone,
  openPopup,
  pressControl,
  pressOfferPin,
  waitForText,
} from './support/phone.js';

// Beyond the simulator's offers, so that the leaver's is the only one on the seeker's screen.
const SPOT_DISTANCE_METERS = 1400;

async function signIn(browser, { displayName, ...phoneOptions }) {
  const page = await openPhone(browser, phoneOptions);
  const popup = await openPopup(page, 'Sign in');
  await pressControl(popup, new RegExp(displayName));
  return page;
}

async function rateAndReadBalance(page) {
  await pressControl(page, '5 stars', 'radio');
  await pressControl(page, 'Send rating');
  await waitForText(page, 'Thanks for your rating');
  await pressControl(page, 'Back to the map');
  return page.getByLabel(/^Balance/).getAttribute('aria-label');
}

it('takes two drivers through a handoff after npm run dev', async (testContext) => {
  const browser = await launchBrowser();
  testContext.after(() => browser.close());
  const urls = await startDevCommand();
  const { mapCenter } = await requireSuccess(sendRequest(urls.apiUrl, 'GET', '/config'));
  const spot = offsetPosition(mapCenter, SPOT_DISTANCE_METERS, 90);
  const leaverUser = await createApiUser(urls.apiUrl, { login: 'demo-leaver' });
  const [leaver, seeker] = await Promise.all([
    openPhone(browser, { ...urls, user: leaverUser, position: spot }),
    signIn(browser, {
      ...urls,
      displayName: 'Demo Seeker',
      position: offsetPosition(spot, 300, 90),
    }),
  ]);

  await pressControl(leaver, "I'm leaving");
  await pressControl(leaver, 'Offer my spot');
  await waitForText(leaver, 'Cancel offer');

  await pressOfferPin(seeker);
  await waitForText(seeker, 'Blue Mazda CX-5');
  await pressControl(seeker, 'Accept');
  await waitForText(leaver, 'Red Honda Civic');
  await waitForText(leaver, 'Arriving in');

  await movePhone(seeker, spot);
  await waitForText(leaver, 'The driver is here');
  await pressControl(leaver, 'Leaving now', 'radio');
  await waitForText(seeker, '“Leaving now”');
  await pressControl(seeker, 'Complete');

  assert.equal(await rateAndReadBalance(leaver), 'Balance: 25 points');
  assert.equal(await rateAndReadBalance(seeker), 'Balance: 240 points');
});
