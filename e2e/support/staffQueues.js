import { randomUUID } from 'node:crypto';
import { createApiUser, requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';
import { bookListing, setUpPayouts } from '@curbloop/dev/fixtures/bookings.js';
import { addPartner, postParkingInfo, redeemVoucher } from '@curbloop/dev/fixtures/community.js';
import { submitListing, uploadTestPhoto, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { decideOpenCase, postFlag, postSuspension } from '@curbloop/dev/fixtures/moderation.js';
import { postOffer } from '@curbloop/dev/fixtures/offers.js';
import { drawDrivewayPictures } from '@curbloop/dev/server/demo/drivewayPictures.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { MIN_REPORTED_FAILURE_COUNT } from '@curbloop/domain/rentals/payments.js';
import { DAY_MS } from '@curbloop/domain/time.js';

export function postDevRoute(server, path, body) {
  return requireSuccess(sendRequest(server.url, 'POST', `/dev${path}`, { body }));
}

function getPosition(server, bearingDegrees) {
  return offsetPosition(server.context.config.mapCenter, 340, bearingDegrees);
}

async function uploadPictures(user) {
  const pictures = await drawDrivewayPictures(3);
  return Promise.all(pictures.map((bytes) => uploadTestPhoto(user, bytes)));
}

/** Leaves the processor's refunds down, so that the failing refund keeps failing. */
async function seedPayments(server, { host, driver }, listing) {
  await setUpPayouts(host);
  const cancelledBooking = await bookListing(driver, listing);
  await postDevRoute(server, '/payments/faults', { fault: 'down', method: 'refundPayment' });
  await requireSuccess(host.post(`/bookings/${cancelledBooking.id}/cancel`));
  await bookListing(driver, listing, { durationMinutes: 24 * 60, applyPointsDiscount: true });
  for (let count = 0; count < MIN_REPORTED_FAILURE_COUNT; count += 1) {
    await postDevRoute(server, '/clock', { advanceMs: DAY_MS });
  }
}

async function seedRentals(server, users, { title, note }) {
  const { admin, host, driver, offender } = users;
  const fields = {
    ...getPosition(server, 20),
    title,
    rules: note,
    pricePerHourCents: 500,
    photoIds: await uploadPictures(host),
  };
  const listing = await verifyListing(admin, await submitListing(host, fields));
  await seedPayments(server, users, listing);

  const booking = await bookListing(driver, listing);
  const [photoId] = await uploadPictures(driver);
  await requireSuccess(
    driver.post(`/bookings/${booking.id}/disputes`, { reason: 'blocked', note, photoId }),
  );
  await submitListing(host, { ...fields, ...offsetPosition(fields, 30, 90) });
  await verifyListing(admin, await submitListing(offender, { ...getPosition(server, 70), title }));
  await postSuspension(admin, 'users', offender, note);
}

async function seedFlags(server, { admin, host, driver, author }, { note }) {
  const removedItem = await postParkingInfo(author, { ...getPosition(server, 120), text: note });
  await postFlag(driver, 'parking_info', removedItem);
  await decideOpenCase(admin, removedItem, 'remove');

  const photoIds = await uploadPictures(author);
  const item = await postParkingInfo(author, { ...getPosition(server, 160), text: note, photoIds });
  await postFlag(driver, 'parking_info', item, `Wrong or out of date: ${note}`);
  const report = await requireSuccess(
    author.post('/reports', { ...getPosition(server, 200), type: 'full' }),
  );
  for (const user of [admin, host, driver]) await postFlag(user, 'report', report, "It isn't true");
  await postFlag(driver, 'offer', await postOffer(author, { ...getPosition(server, 250), note }));
  await requireSuccess(author.post('/reports', { ...getPosition(server, 300), type: 'empty' }));
}

/**
 * Puts at least one record on every page of the staff site.
 *
 * @param {{ name: string, title: string, note: string }} texts What the records' users typed.
 */
export async function seedStaffQueues(server, admin, texts) {
  function createUser(displayName, initialPoints) {
    return createApiUser(server.url, { login: randomUUID(), displayName, initialPoints });
  }

  const users = {
    admin,
    author: await createUser(texts.name),
    host: await createUser('Demo Driveway Host'),
    driver: await createUser('Demo Driver', 6500),
    offender: await createUser('Demo Suspended Host'),
  };
  await seedRentals(server, users, texts);
  await seedFlags(server, users, texts);
  await redeemVoucher(users.driver, await addPartner(admin, { name: texts.title }));
  return users;
}
