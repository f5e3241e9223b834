import { bookListing, holdListing } from '@curbloop/dev/fixtures/bookings.js';
import { drawDrivewayPictures } from '@curbloop/dev/server/demo/drivewayPictures.js';
import { createBboxAround, formatBbox } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import {
  choosePhotos,
  openPopup,
  pressControl,
  setAirplaneMode,
  waitForText,
} from '../../support/phone.js';
import { stallRequests } from '../../support/queryStates.js';

async function seedBookings(driver, mapCenter) {
  const bbox = formatBbox(createBboxAround(mapCenter, 1000));
  const { items } = (await driver.get(`/listings?bbox=${bbox}&durationMinutes=1440`)).body;
  const tomorrow = { start: '2027-03-11T18:00:00-05:00', durationMinutes: 840 };
  await bookListing(driver, items[0], { applyPointsDiscount: true });
  await bookListing(driver, items[1], tomorrow);
  await holdListing(driver, items[2]);
  await driver.post('/dev/clock', { advanceMs: 12 * MINUTE_MS });
}

async function captureExtension(page, savePhoneScreen) {
  await stallRequests(page, '**/extension-options', async () => {
    await pressControl(page, 'Extend');
    await savePhoneScreen(page, '04-extend-loading');
  });
  await savePhoneScreen(page, '04-extend');
  await pressControl(page, /^Extend for/);
  await savePhoneScreen(page, '05-extension-pay');
  const popup = await openPopup(page, /^Pay \$/);
  await pressControl(popup, 'Pay with the test card');
  await waitForText(page, 'Payment received');
  await popup.close();
  await savePhoneScreen(page, '06-confirmation');
}

async function captureDispute(page, savePhoneScreen) {
  await page.getByText('Cancel booking').scrollIntoViewIfNeeded();
  await savePhoneScreen(page, '07-booking-bottom');
  await pressControl(page, "Can't park here");
  await choosePhotos(page, (await drawDrivewayPictures(0)).slice(0, 1));
  await savePhoneScreen(page, '08-dispute');
  await pressControl(page, 'Send and find another spot');
  await waitForText(page, 'Driveways available nearby');
  await savePhoneScreen(page, '09-alternatives');
}

export async function captureScene({ mapCenter, createUser, openPhone, savePhoneScreen }) {
  await (await createUser()).post('/dev/clock', { now: '2027-03-10T12:01:00-05:00' });
  const driver = await createUser({ initialPoints: 200 });
  const page = await openPhone({ user: driver });
  await stallRequests(page, '**/bookings?*', async () => {
    await pressControl(page, 'Bookings', 'tab');
    await savePhoneScreen(page, '00-loading');
  });
  await savePhoneScreen(page, '01-empty');
  await seedBookings(driver, mapCenter);
  await savePhoneScreen(page, '02-list');
  await pressControl(page, /In progress/);
  await savePhoneScreen(page, '03-booking');
  await captureExtension(page, savePhoneScreen);
  await captureDispute(page, savePhoneScreen);

  await page.reload();
  await pressControl(page, 'Bookings', 'tab');
  await setAirplaneMode(page, true);
  await pressControl(page, /Confirmed/);
  await savePhoneScreen(page, '10-offline');
  await setAirplaneMode(page, false);
  await pressControl(page, 'Cancel booking');
  await savePhoneScreen(page, '11-cancel');
  await pressControl(page, 'Cancel and refund');
  await savePhoneScreen(page, '12-cancelled');
}
