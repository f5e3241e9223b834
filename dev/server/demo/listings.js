import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { createWeeklyAvailability, WEEKDAYS } from '@curbloop/domain/rentals/availability.js';
import { createApiUser, requireSuccess } from '../../apiClient.js';
import { submitListing, uploadTestPhoto, verifyListing } from '../../fixtures/listings.js';
import { findAddressAt } from '../../fixtures/mapData.js';
import { drawDrivewayPictures } from './drivewayPictures.js';

const WORKING_HOURS = createWeeklyAvailability(WEEKDAYS.slice(0, 5), ['07:00', '19:00']);
const OVERNIGHT_HOURS = createWeeklyAvailability(WEEKDAYS, ['17:00', '09:00']);
const LONG_HOURS = createWeeklyAvailability(WEEKDAYS, ['06:00', '24:00']);

// Successive multiples of the golden angle spread the driveways evenly around the centre.
const BEARING_STEP_DEGREES = 137.5;
const NEAREST_DISTANCE_METERS = 180;
const DISTANCE_STEP_METERS = 55;
const PIN_OFFSET_METERS = 6;

const DRIVEWAYS = [
  { title: 'Demo: wide paved driveway', pricePerHourCents: 300, belongsToDemoHost: true },
  { title: 'Demo: shaded spot by the garage', pricePerHourCents: 250 },
  { title: 'Demo: gated driveway', pricePerHourCents: 450 },
  {
    title: 'Demo: commuter spot',
    pricePerHourCents: 200,
    availability: WORKING_HOURS,
    belongsToDemoHost: true,
  },
  { title: 'Demo: space for an SUV', pricePerHourCents: 400 },
  { title: 'Demo: overnight parking', pricePerHourCents: 150, availability: OVERNIGHT_HOURS },
  { title: 'Demo: quiet side street', pricePerHourCents: 225 },
  { title: 'Demo: well-lit driveway', pricePerHourCents: 350, availability: LONG_HOURS },
  { title: 'Demo: easy in and out', pricePerHourCents: 275 },
  { title: 'Demo: compact car space', pricePerHourCents: 175 },
  {
    title: 'Demo: new brick driveway',
    pricePerHourCents: 325,
    belongsToDemoHost: true,
    isPending: true,
  },
  { title: 'Demo: corner house driveway', pricePerHourCents: 300, isPending: true },
];

/** Submits the `index`-th demo driveway at an address of the imported map, if one is near. */
export async function submitDemoDriveway(server, host, index) {
  const position = offsetPosition(
    server.context.config.mapCenter,
    NEAREST_DISTANCE_METERS + index * DISTANCE_STEP_METERS,
    (index + 1) * BEARING_STEP_DEGREES,
  );
  const address = await findAddressAt(host, position);
  if (!address) return null;

  const { belongsToDemoHost, isPending, ...fields } = DRIVEWAYS[index];
  const pictures = await drawDrivewayPictures(index);
  return submitListing(host, {
    ...fields,
    ...offsetPosition(address, PIN_OFFSET_METERS, 90),
    address: address.label,
    photoIds: await Promise.all(pictures.map((bytes) => uploadTestPhoto(host, bytes))),
    rules: 'Cars and SUVs only. Keep the sidewalk clear and switch off your engine.',
    instructions: 'Demo gate code 9051. Pull all the way up to the garage door.',
  });
}

export async function seedListings(server, { host, moderator }) {
  const neighbor = await createApiUser(server.url, {
    login: 'demo-neighbor',
    displayName: 'Demo Neighbor',
  });
  const { items } = await requireSuccess(neighbor.get('/me/listings'));
  if (items.length > 0) return;

  for (const [index, { belongsToDemoHost, isPending }] of DRIVEWAYS.entries()) {
    const listing = await submitDemoDriveway(server, belongsToDemoHost ? host : neighbor, index);
    if (listing && !isPending) await verifyListing(moderator, listing);
  }
}
