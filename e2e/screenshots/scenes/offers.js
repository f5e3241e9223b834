import {
  addTestVehicle,
  postOffer,
  postOfferAction,
  putSeekerPosition,
} from '@curbloop/dev/fixtures/offers.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import {
  movePhone,
  pressBack,
  pressControl,
  pressOfferPin,
  setAirplaneMode,
  waitForText,
} from '../../support/phone.js';
import { saveQueryStates } from '../../support/queryStates.js';

const NOTE = 'Outside the pharmacy, behind the white van';
const LONG_NAMED_VEHICLE = {
  make: 'Mercedes-Benz',
  model: 'GLC 300 Coupé',
  colour: 'Metallic red',
  plateLast3: '7KD',
};

async function createRatedLeaver({ createUser, mapCenter }) {
  const [leaver, seeker] = [await createUser(), await createUser({ initialPoints: 100 })];
  for (const stars of [5, 5, 4]) {
    const offer = await postOffer(leaver, mapCenter);
    await postOfferAction(seeker, offer, 'accept');
    await postOfferAction(seeker, offer, 'complete', { position: mapCenter });
    await postOfferAction(seeker, offer, 'ratings', { stars });
  }
  return leaver;
}

async function captureSeeker(scene) {
  const { mapCenter, createUser, openPhone, savePhoneScreen } = scene;
  const spot = offsetPosition(mapCenter, 200, 0);
  const position = offsetPosition(mapCenter, 190, 90);
  const leaver = await createRatedLeaver(scene);
  const offer = await postOffer(leaver, { ...spot, note: NOTE });

  const newDriverPage = await openPhone({
    user: await createUser({ initialPoints: 15 }),
    position,
  });
  await pressOfferPin(newDriverPage);
  await savePhoneScreen(newDriverPage, 'detail-needs-points');
  await newDriverPage.close();

  const page = await openPhone({ user: await createUser({ initialPoints: 45 }), position });
  await pressOfferPin(page);
  await savePhoneScreen(page, 'detail');
  await pressControl(page, /^Add your vehicle/);
  await page.getByLabel('Make').fill('Honda');
  await page.getByLabel('Plate ends in').fill('ABC1234');
  await pressControl(page, 'Save vehicle');
  await savePhoneScreen(page, 'vehicle-errors');
  await page.getByLabel('Model').fill('Civic');
  await page.getByLabel('Colour').fill('Silver');
  await page.getByLabel('Plate ends in').fill('234');
  await pressControl(page, 'Save vehicle');
  await savePhoneScreen(page, 'detail-page');

  const stalledRoute = new Promise((resolve) => page.route('**/accept', resolve, { times: 1 }));
  await pressControl(page, 'Accept');
  await savePhoneScreen(page, 'accept-loading');
  await (await stalledRoute).continue();
  await waitForText(page, NOTE);
  await savePhoneScreen(page, 'seeker-handoff');
  await movePhone(page, spot);
  await postOfferAction(leaver, offer, 'messages', { code: 'leaving' });
  await waitForText(page, 'Spot is gone');
  await savePhoneScreen(page, 'seeker-arrived');
  await page.route('**/spot-gone', (route) => route.abort());
  await pressControl(page, 'Spot is gone');
  await waitForText(page, "can't reach Curbloop");
  await savePhoneScreen(page, 'seeker-error');
  await page.unroute('**/spot-gone');
  await page.getByText("can't reach Curbloop").waitFor({ state: 'detached' });
  await pressControl(page, 'Spot is gone');
  await savePhoneScreen(page, 'seeker-spot-gone');
  await pressControl(page, 'Cancel');
  await savePhoneScreen(page, 'seeker-cancel');
  await pressControl(page, 'Keep handoff');
  await pressControl(page, 'Complete');
  await pressControl(page, 'Yes, I got the spot');
  await pressControl(page, '5 stars', 'radio');
  await savePhoneScreen(page, 'rating');
  await page.close();
}

async function captureLeaver({ mapCenter, createUser, openPhone, savePhoneScreen }) {
  const [leaver, seeker] = [await createUser(), await createUser({ initialPoints: 45 })];
  await addTestVehicle(leaver);
  await addTestVehicle(seeker, LONG_NAMED_VEHICLE);
  const page = await openPhone({ user: leaver, position: offsetPosition(mapCenter, 60, 0) });

  await saveQueryStates(page, savePhoneScreen, {
    name: 'create',
    urlPattern: '**/vehicles',
    openScreen: () => pressControl(page, "I'm leaving"),
  });
  await waitForText(page, 'Offer my spot');
  await savePhoneScreen(page, 'create');
  await pressControl(page, 'Another vehicle', 'radio');
  await page.getByLabel('Note (optional)').fill(NOTE);
  await savePhoneScreen(page, 'create-new-vehicle');
  await pressControl(page, 'Blue Toyota Corolla', 'radio');
  await pressControl(page, 'Offer my spot');
  await waitForText(page, 'Cancel offer');
  await savePhoneScreen(page, 'status');

  const [offer] = (await leaver.get('/me/active-offers')).body.items;
  await postOfferAction(seeker, offer, 'accept');
  await postOfferAction(seeker, offer, 'messages', { code: 'on_way' });
  await putSeekerPosition(seeker, offer, offsetPosition(mapCenter, 330, 270));
  await waitForText(page, 'Arriving in');
  await savePhoneScreen(page, 'leaver-handoff');
  await pressBack(page);
  await savePhoneScreen(page, 'map-banner');
  await pressControl(page, 'Return');
  await setAirplaneMode(page, true);
  await savePhoneScreen(page, 'leaver-offline');
  await setAirplaneMode(page, false);

  await postOfferAction(seeker, offer, 'spot-gone', {
    position: { lat: offer.lat, lng: offer.lng },
  });
  await waitForText(page, 'says the spot is gone');
  await savePhoneScreen(page, 'leaver-spot-gone');
  await postOfferAction(seeker, offer, 'cancel');
  await waitForText(page, 'Offer again');
  await savePhoneScreen(page, 'cancelled');
  await page.close();
}

async function captureProfileLists({ mapCenter, createUser, openPhone, savePhoneScreen }) {
  const user = await createUser();
  const page = await openPhone({ user });
  await pressControl(page, 'Profile', 'tab');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'vehicles',
    urlPattern: '**/vehicles',
    openScreen: () => pressControl(page, 'Vehicles'),
  });
  await waitForText(page, 'No vehicles yet');
  await savePhoneScreen(page, 'vehicles-empty');
  await addTestVehicle(user);
  await addTestVehicle(user, LONG_NAMED_VEHICLE);
  await savePhoneScreen(page, 'vehicles');

  await pressBack(page);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Blocked users');
  await savePhoneScreen(page, 'blocked-users-empty');
  const offer = await postOffer(await createUser(), mapCenter);
  await user.post('/blocks', { targetType: 'offer', targetId: offer.id });
  await savePhoneScreen(page, 'blocked-users');
}

export async function captureScene(scene) {
  await captureSeeker(scene);
  await captureLeaver(scene);
  await captureProfileLists(scene);
}
