import { readdir } from 'node:fs/promises';
import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { bookListing, setUpPayouts } from '@curbloop/dev/fixtures/bookings.js';
import { addPartner, postParkingInfo, redeemVoucher } from '@curbloop/dev/fixtures/community.js';
import { submitListing, uploadTestPhoto, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { decideOpenCase, postFlag, postSuspension } from '@curbloop/dev/fixtures/moderation.js';
import { addTestVehicle, blockAuthor, postOfferAction } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { getStartAfterHours } from './bookings.js';
import { postReport } from './fixtures.js';
import { createVerifiedListing } from './listings.js';
import { createAcceptedOffer, createCompletedOffer } from './offers.js';
import { createTestUser, drainJobs, getTestServer } from './testServer.js';

/** Each value has a character that no id, hash or time contains, or is too long to occur by chance. */
export const PERSONAL_DATA = {
  name: 'Scanned Name',
  login: 'scanned-subject',
  plate: 'WXQ',
  vehicleModel: 'Scannedmobile',
  street: 'Scanned Crescent',
  instructions: 'Scanned gate code',
  listingLat: 35.123456789,
  savedLat: 35.987654321,
};

const { name, login, plate, vehicleModel, street, instructions, listingLat, savedLat } =
  PERSONAL_DATA;

async function exerciseMap(user, admin) {
  const savedPosition = { lat: savedLat, lng: -80 };
  await requireSuccess(user.put('/me/saved-position', savedPosition));
  const { id, lat, lng } = await postReport(admin, { lat: 35.987, lng: -80 });
  await requireSuccess(user.post(`/reports/${id}/outcomes`, { lat, lng }));
  await postReport(user);
  await postParkingInfo(user, {
    ...createUniquePosition(),
    photoIds: [await uploadTestPhoto(user)],
  });
  await redeemVoucher(user, await addPartner(admin));
}

async function exerciseOffers(user) {
  await addTestVehicle(user, { model: vehicleModel, plateLast3: plate });
  const { offer, seeker } = await createCompletedOffer({ leaver: user, note: `Ask for ${name}` });
  await postOfferAction(user, offer, 'ratings', { stars: 5 });
  await postOfferAction(seeker, offer, 'ratings', { stars: 1 });
  await postFlag(seeker, 'offer', offer, `The plate ends in ${plate}`);
  await postFlag(user, 'offer', offer, `Signed, ${name}`);
  await blockAuthor(seeker, 'offer', offer);
  await createAcceptedOffer({ seeker: user });
}

async function exerciseHosting(user, admin) {
  const fields = {
    lat: listingLat,
    lng: -80,
    title: `${name}'s driveway`,
    address: `9 ${street}`,
    instructions,
  };
  const listing = await verifyListing(admin, await submitListing(user, fields));
  const { id, revision, photoIds } = await submitListing(user, fields);
  await requireSuccess(
    admin.post(`/moderation/listings/${id}/reject`, { revision, reason: `${street} is listed` }),
  );
  await setUpPayouts(user);
  const guest = await createTestUser();
  await bookListing(guest, listing, { start: getStartAfterHours(3) });
  await postFlag(guest, 'listing', listing, `${street} has no driveway`);
  await decideOpenCase(admin, listing, 'restore', `Spoke to ${name}`);
  return [...listing.photoIds, ...photoIds];
}

async function exerciseBooking(user) {
  const booking = await bookListing(user, (await createVerifiedListing()).listing);
  const dispute = {
    reason: 'occupied',
    note: `Call ${name}`,
    photoId: await uploadTestPhoto(user),
  };
  await requireSuccess(user.post(`/bookings/${booking.id}/disputes`, dispute));
  return dispute.photoId;
}

/** A user who has put `PERSONAL_DATA` into every feature, and the photos that are personal too. */
export async function createUserOfEveryFeature() {
  const user = await createTestUser({ login, initialPoints: 500 });
  const admin = await createTestUser({ role: 'admin' });
  await requireSuccess(user.patch('/me', { displayName: name }, { 'idempotency-key': 'rename' }));
  await exerciseMap(user, admin);
  await exerciseOffers(user);
  const photoIds = [
    ...(await exerciseHosting(user, admin)),
    await exerciseBooking(user),
    await uploadTestPhoto(user),
  ];
  await postSuspension(admin, 'users', user, `${name} was warned`);
  await drainJobs();
  return { user, photoIds };
}

/** The text of every row of every table, with the job queue, by table name. */
async function dumpTables() {
  const { db } = getTestServer().context;
  const tables = await db.queryRows(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS table_name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker') ORDER BY 1`,
  );
  const dumps = {};
  for (const { tableName } of tables) {
    dumps[tableName] = JSON.stringify(await db.queryRows(`SELECT t::text FROM ${tableName} AS t`));
  }
  return dumps;
}

/** Each of `values` that is in the database, with the tables that hold it. */
export async function findStoredValues(values) {
  const dumps = await dumpTables();
  return values
    .map((value) => ({
      value,
      tableNames: Object.keys(dumps).filter((key) => dumps[key].includes(value)),
    }))
    .filter(({ tableNames }) => tableNames.length > 0);
}

/** Those of `photoIds` that have a file in the photo store. */
export async function findStoredPhotos(photoIds) {
  const { dataDirectory } = getTestServer().context.config;
  const fileNames = await readdir(dataDirectory, { recursive: true });
  return photoIds.filter((photoId) => fileNames.some((fileName) => fileName.includes(photoId)));
}
