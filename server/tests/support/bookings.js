import assert from 'node:assert/strict';
import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { getBooking, holdListing, payBooking } from '@curbloop/dev/fixtures/bookings.js';
import { uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { roundUpToStartStep } from '@curbloop/domain/rentals/bookingRules.js';
import { addMilliseconds, HOUR_MS } from '@curbloop/domain/time.js';
import { createVerifiedListing } from './listings.js';
import { createTestUser, drainJobs, getTestServer, sendAnonymousRequest } from './testServer.js';

/** The first 5-minute mark that is at least `hourCount` hours ahead. */
export function getStartAfterHours(hourCount) {
  const now = getTestServer().context.clock.now();
  return roundUpToStartStep(addMilliseconds(now, hourCount * HOUR_MS)).toISOString();
}

/**
 * An unpaid booking of 2 hours at 3.00, three hours ahead, by a driver who applies all of their 200
 * points, so that 4.00 is due. `fields` override the body of `POST /bookings`.
 */
export async function createPendingBooking(fields) {
  const { host, admin, listing } = await createVerifiedListing();
  const driver = await createTestUser({ initialPoints: 200 });
  const request = { start: getStartAfterHours(3), applyPointsDiscount: true, ...fields };
  return { host, admin, listing, driver, booking: await holdListing(driver, listing, request) };
}

/** `createPendingBooking`, paid. */
export async function createConfirmedBooking(fields) {
  const fixture = await createPendingBooking(fields);
  await payBooking(fixture.driver, fixture.booking);
  return { ...fixture, booking: await getBooking(fixture.driver, fixture.booking) };
}

export async function postDispute(driver, booking) {
  const photoId = await uploadTestPhoto(driver);
  return driver.post(`/bookings/${booking.id}/disputes`, { reason: 'occupied', photoId });
}

/** `createConfirmedBooking` for "Park now", with an open dispute. */
export async function createDisputedBooking() {
  const fixture = await createConfirmedBooking({ start: undefined });
  return {
    ...fixture,
    dispute: await requireSuccess(postDispute(fixture.driver, fixture.booking)),
  };
}

export async function setProcessorFault(fault, method) {
  await requireSuccess(sendAnonymousRequest('POST', '/dev/payments/faults', { fault, method }));
}

/** Runs the due jobs, then checks both our records and the fake processor's against `expected`. */
export async function assertPaymentRecords(booking, expected) {
  await drainJobs();
  const processor = await requireSuccess(
    sendAnonymousRequest('GET', `/dev/payments?bookingId=${booking.id}`),
  );
  const ours = await getTestServer().context.db.queryRow(
    `SELECT coalesce(sum(paid_cents), 0)::bigint AS charged_cents,
       coalesce(sum(paid_cents) FILTER (WHERE refunds.status = 'succeeded'), 0)::bigint
         AS refunded_cents
     FROM checkouts LEFT JOIN refunds ON refunds.checkout_id = checkouts.id
     WHERE booking_id = $1`,
    [booking.id],
  );
  assert.deepEqual({ ours, processor }, { ours: expected, processor: expected });
}

/** Reads the row, because `GET /bookings/:id` would itself settle the booking. */
export async function getStoredStatus(booking) {
  const { db } = getTestServer().context;
  return (await db.queryRow('SELECT status FROM bookings WHERE id = $1', [booking.id])).status;
}
