import { postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { postOffer } from '@curbloop/dev/fixtures/offers.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';

const REPORTS = [
  { type: 'empty', spaces: 2, distanceMeters: 140, bearingDegrees: 215 },
  { type: 'empty', distanceMeters: 330, bearingDegrees: 180 },
  { type: 'busy', distanceMeters: 380, bearingDegrees: 90 },
  { type: 'full', distanceMeters: 440, bearingDegrees: 0 },
  { type: 'full', distanceMeters: 480, bearingDegrees: 0 },
];

/** Posts reports, an offer and Parking Info around the map's centre. Returns the reports. */
export async function seedStreetActivity({ mapCenter, createUser }) {
  const author = await createUser();
  await postOffer(author, offsetPosition(mapCenter, 300, 125));
  await postParkingInfo(author, {
    ...offsetPosition(mapCenter, 450, 180),
    category: 'sign',
    text: 'Two-hour limit from 8 am to 6 pm. Street cleaning on Tuesday mornings.',
  });
  return Promise.all(
    REPORTS.map(async ({ distanceMeters, bearingDegrees, ...fields }) => {
      const position = offsetPosition(mapCenter, distanceMeters, bearingDegrees);
      return (await author.post('/reports', { ...position, ...fields })).body;
    }),
  );
}
