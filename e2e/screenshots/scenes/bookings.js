import { bookListing, holdListing } from '@curbloop/dev/fixtures/bookings.js';
import { drawDrivewayPictures } from '@curbloop/dev/server/demo/drivewayPictures.js';
import { createBboxAround, formatBbox } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import {
  choosePhotos,
  openPopup,
  pressBack,
  pressControl,
  waitForText,
} from '../../support/phone.js';
import {
  openUncachedTab,
  saveMutationStates,
  saveOfflineState,
  saveQueryStates,
} from '../../support/queryStates.js';
import { createLongNamedListing } from '../../support/rentals.js';
import { postDevRoute } from '../../support/staffQueues.js';

async function seedBookings(driver, listing) {
  const bbox = formatBbox(createBboxAround(listing, 1000));
  const tomorrow = { start: '2027-03-11T18:00:00-05:00', durationMinutes: 840 };
  await bookListing(driver, listing, { applyPointsDiscount: true });
  await bookListing(driver, listing, tomorrow);
  await driver.post('/dev/clock', { advanceMs: 12 * MINUTE_MS });
  const { items } = (await driver.get(`/listings?bbox=${bbox}&durationMinutes=1440`)).body;
  await holdListing(driver, items[0]);
}

async function captureExtension(page, savePhoneScreen) {
  await saveQueryStates(page, savePhoneScreen, {
    name: 'extension',
    urlPattern: '**/extension-options',
    openScreen: () => pressControl(page, 'Extend'),
  });
  await savePhoneScreen(page, 'extension');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'extension',
    urlPattern: '**/extension',
    submit: () => pressControl(page, /^Extend for/),
  });
  await pressControl(page, /^Extend for/);
  await savePhoneScreen(page, 'extension-pay');
  const popup = await openPopup(page, /^Pay \$/);
  await pressControl(popup, 'Pay with the test card');
  await waitForText(page, 'Payment received');
  await popup.close();
  await savePhoneScreen(page, 'booking-confirmation');
}

async function captureDispute(page, savePhoneScreen) {
  function sendDispute() {
    return pressControl(page, 'Send and find another spot');
  }

  await pressControl(page, "Can't park here");
  await savePhoneScreen(page, 'dispute');
  await sendDispute();
  await savePhoneScreen(page, 'dispute-invalid');
  await choosePhotos(page, (await drawDrivewayPictures(0)).slice(0, 1));
  await page.getByLabel('Photo 1', { exact: true }).waitFor();
  await saveMutationStates(page, savePhoneScreen, {
    name: 'dispute',
    urlPattern: '**/disputes',
    submit: sendDispute,
  });
  await saveQueryStates(page, savePhoneScreen, {
    name: 'alternatives',
    urlPattern: '**/listings?*',
    openScreen: sendDispute,
  });
  await savePhoneScreen(page, 'alternatives');
}

async function captureCancellation(page, savePhoneScreen) {
  await pressControl(page, /Confirmed/);
  await saveOfflineState(page, savePhoneScreen, 'booking');
  await pressControl(page, 'Cancel booking');
  await savePhoneScreen(page, 'booking-cancel');
  await pressControl(page, 'Cancel and refund');
  await savePhoneScreen(page, 'booking-cancelled');
}

export async function captureScene(scene) {
  const { server, createUser, openPhone, savePhoneScreen } = scene;
  await postDevRoute(server, '/clock', { now: '2027-03-10T12:01:00-05:00' });
  const host = await createUser();
  const listing = await createLongNamedListing(scene, host);
  const driver = await createUser({ initialPoints: 200 });
  const page = await openPhone({ user: driver });
  await saveQueryStates(page, savePhoneScreen, {
    name: 'list',
    urlPattern: '**/bookings?*',
    openScreen: () => pressControl(page, 'Bookings', 'tab'),
  });
  await savePhoneScreen(page, 'list-empty');
  await seedBookings(driver, listing);
  await waitForText(page, 'In progress');
  await savePhoneScreen(page, 'list');
  await saveOfflineState(page, savePhoneScreen, 'list');
  await savePhoneScreen(page, 'list-end', { isScrolledToEnd: true });

  await pressControl(page, /In progress/);
  await savePhoneScreen(page, 'booking');
  await captureExtension(page, savePhoneScreen);
  await savePhoneScreen(page, 'booking-end', { isScrolledToEnd: true });
  await captureDispute(page, savePhoneScreen);
  await pressBack(page);
  await pressBack(page);
  await captureCancellation(page, savePhoneScreen);

  await openUncachedTab(page, 'Bookings');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'booking',
    urlPattern: '**/bookings/*',
    openScreen: () => pressControl(page, /Cancelled/),
  });
  await host.post(`/listings/${listing.id}/pause`);
  await pressControl(page, 'Book again');
  await savePhoneScreen(page, 'listing-unavailable');
}
