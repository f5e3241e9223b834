import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { createApiUser, requireSuccess } from '../../apiClient.js';
import { addPartner, postParkingInfo } from '../../fixtures/community.js';
import { uploadTestPhoto } from '../../fixtures/listings.js';
import { findAddressAt } from '../../fixtures/mapData.js';
import { drawSignPicture } from './signPictures.js';

const CODES_PER_PARTNER = 25;

const PARTNERS = [
  {
    name: 'Demo Library Lot',
    description: 'First hour free',
    address: '8 Maple Street, Demo Town',
    pointsCost: 50,
  },
  {
    name: 'Demo Town Hall Garage',
    description: '2 hours free on weekdays',
    address: '2 Market Street, Demo Town',
    pointsCost: 150,
  },
  {
    name: 'Demo Station Parking',
    description: 'Half price for a whole day',
    address: '40 Main Street, Demo Town',
    pointsCost: 400,
  },
];

const PARKING_INFO_ITEMS = [
  {
    distanceMeters: 260,
    bearingDegrees: 335,
    category: 'sign',
    text: 'Demo: two-hour limit on weekdays. Move your car on Tuesday mornings for street cleaning.',
    signs: [
      { kind: 'limit', lines: ['2 HOURS', '8 AM - 6 PM', 'MON - FRI'] },
      { kind: 'prohibition', lines: ['CLEANING', '6 AM - 8 AM', 'TUESDAY'] },
    ],
  },
  {
    distanceMeters: 330,
    bearingDegrees: 95,
    category: 'entrance',
    text: 'Demo: the garage entrance is round the back. The ramp at the front is the exit.',
    signs: [{ kind: 'direction', lines: ['ENTRANCE', 'AT REAR'] }],
  },
  {
    distanceMeters: 450,
    bearingDegrees: 235,
    category: 'curb_rule',
    text: 'Demo: the yellow curb is for loading until 6 pm. Anyone can park there after that.',
    signs: [{ kind: 'prohibition', lines: ['LOADING', 'ONLY', '7 AM - 6 PM'] }],
  },
  {
    distanceMeters: 620,
    bearingDegrees: 175,
    category: 'hidden_lot',
    text: 'Demo: twelve public spaces behind the bakery. Turn in at the narrow lane with no sign.',
    signs: [],
  },
];

function createDemoCodes(partnerIndex) {
  return Array.from(
    { length: CODES_PER_PARTNER },
    (element, index) => `DEMO-${(partnerIndex + 1) * 1000 + index}`,
  );
}

async function postDemoItem(server, author, { distanceMeters, bearingDegrees, signs, ...fields }) {
  const position = offsetPosition(server.context.config.mapCenter, distanceMeters, bearingDegrees);
  const { lat, lng } = (await findAddressAt(author, position)) ?? position;
  const photoIds = await Promise.all(
    signs.map(async (sign) => uploadTestPhoto(author, await drawSignPicture(sign))),
  );
  await postParkingInfo(author, { ...fields, lat, lng, photoIds });
}

export async function seedCommunity(server, { moderator }) {
  const { items } = await requireSuccess(moderator.get('/moderation/partners'));
  if (items.length > 0) return;

  for (const [index, partner] of PARTNERS.entries()) {
    await addPartner(moderator, { ...partner, codes: createDemoCodes(index) });
  }
  const author = await createApiUser(server.url, {
    login: 'demo-contributor',
    displayName: 'Demo Contributor',
  });
  await Promise.all(PARKING_INFO_ITEMS.map((item) => postDemoItem(server, author, item)));
}
