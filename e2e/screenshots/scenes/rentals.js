import { bookListing } from '@curbloop/dev/fixtures/bookings.js';
import { addTestVehicle } from '@curbloop/dev/fixtures/offers.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { createWeeklyAvailability, WEEKDAYS } from '@curbloop/domain/rentals/availability.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { LONG_NAMED_LISTING, LONG_NAMED_VEHICLE } from '../../support/longNames.js';
import { openPopup, pressControl, waitForText } from '../../support/phone.js';
import {
  saveMutationStates,
  saveOfflineState,
  saveQueryStates,
  stallRequests,
} from '../../support/queryStates.js';
import { createLongNamedListing } from '../../support/rentals.js';
import { postDevRoute } from '../../support/staffQueues.js';

const SEARCH_URL_PATTERN = '**/listings?*';
const WEEKDAY_HOURS = createWeeklyAvailability(WEEKDAYS.slice(0, 5), ['07:00', '22:30']);

async function captureSearch(page, savePhoneScreen) {
  await pressControl(page, LONG_NAMED_LISTING.title);
  await savePhoneScreen(page, 'pin');
  // Each resize starts a new search, and a 503 fails it without the delay of a retry.
  await page.route(SEARCH_URL_PATTERN, (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'service_unavailable' } } }),
  );
  await stallRequests(page, SEARCH_URL_PATTERN, async () => {
    await pressControl(page, 'Compare driveways nearby');
    await savePhoneScreen(page, 'search-loading');
  });
  await savePhoneScreen(page, 'search-error');
  await page.unroute(SEARCH_URL_PATTERN);
  await saveOfflineState(page, savePhoneScreen, 'search-uncached');
  await pressControl(page, /^Change time/);
  await pressControl(page, 'Reserve', 'radio');
  await savePhoneScreen(page, 'search-time');
  await pressControl(page, 'Show driveways');
  await waitForText(page, /\d driveways? available/);
  await savePhoneScreen(page, 'search');
  await saveOfflineState(page, savePhoneScreen, 'search');
}

async function captureListing(page, savePhoneScreen) {
  await page.route('**/free-times?*', (route) => route.abort());
  await stallRequests(page, '**/free-times?*', async () => {
    await saveQueryStates(page, savePhoneScreen, {
      name: 'listing',
      urlPattern: '**/listings/*',
      openScreen: () => pressControl(page, new RegExp(`^${LONG_NAMED_LISTING.title}, `)),
    });
    await savePhoneScreen(page, 'listing-times-loading');
  });
  await waitForText(page, 'Check again');
  await savePhoneScreen(page, 'listing-times-error');
  await page.unroute('**/free-times?*');
  await pressControl(page, 'Check again');
  await waitForText(page, 'Free cancellation');
  await savePhoneScreen(page, 'listing');
  await page.getByLabel('Arrival time').fill('12:30');
  await page.getByLabel('Use points').click();
  await savePhoneScreen(page, 'listing-taken');
  await pressControl(page, /^1:05\sPM$/, 'radio');
  await page.getByText('Your vehicle').scrollIntoViewIfNeeded();
  await savePhoneScreen(page, 'listing-price');
  await savePhoneScreen(page, 'listing-end', { isScrolledToEnd: true });
  await saveMutationStates(page, savePhoneScreen, {
    name: 'listing',
    urlPattern: '**/bookings',
    submit: () => pressControl(page, /^Reserve for/),
  });
}

async function capturePayment(page, { server, savePage, savePhoneScreen }) {
  await pressControl(page, /^Reserve for/);
  await waitForText(page, 'left to pay');
  await savePhoneScreen(page, 'pay');
  const popup = await openPopup(page, /^Pay \$/);
  await popup.setViewportSize(page.viewportSize());
  await savePage(popup, 'pay-hosted-page-390');
  await pressControl(popup, /^Decline/);
  await waitForText(page, 'Your card was declined');
  await popup.close();
  await savePhoneScreen(page, 'pay-declined');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'pay',
    urlPattern: '**/checkout',
    submit: () => pressControl(page, /^Retry and pay/),
  });
  await postDevRoute(server, '/clock', { advanceMs: 10 * MINUTE_MS });
  await waitForText(page, 'The time to pay ran out');
  await savePhoneScreen(page, 'pay-expired');
}

async function captureEmptySearch({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser(), position: { lat: 41, lng: -81 } });
  await pressControl(page, 'Bookings', 'tab');
  await pressControl(page, 'Find a driveway');
  await waitForText(page, 'No driveways available');
  await savePhoneScreen(page, 'search-empty');
  await page.getByLabel('Destination', { exact: true }).fill('12 m');
  await savePhoneScreen(page, 'search-suggestions');
}

async function capturePaymentsDisabled({ server, createUser, openPhone, savePhoneScreen }) {
  server.context.paymentProcessor = null;
  const page = await openPhone({ user: await createUser() });
  await pressControl(page, 'Demo: wide paved driveway');
  await pressControl(page, 'See times and book');
  await waitForText(page, "Payments aren't switched on");
  await savePhoneScreen(page, 'listing-payments-disabled');
}

export async function captureScene(scene) {
  const { server, mapCenter, createUser, openPhone, savePhoneScreen } = scene;
  await postDevRoute(server, '/clock', { now: '2027-03-10T12:01:00-05:00' });
  // At this distance from the demo listings, the pin joins no cluster.
  const position = offsetPosition(mapCenter, 850, 180);
  const listing = await createLongNamedListing(scene, await createUser(), {
    ...position,
    availability: { ...WEEKDAY_HOURS, sat: [['18:00', '02:00']] },
  });
  await bookListing(await createUser(), listing, { durationMinutes: 60 });
  const driver = await createUser({ initialPoints: 200 });
  await addTestVehicle(driver);
  await addTestVehicle(driver, LONG_NAMED_VEHICLE);
  const page = await openPhone({ user: driver, position });

  await captureSearch(page, savePhoneScreen);
  await captureListing(page, savePhoneScreen);
  await capturePayment(page, scene);
  await page.close();
  await captureEmptySearch(scene);
  await capturePaymentsDisabled(scene);
}
