import { addTestVehicle, postOffer, postOfferAction } from '@curbloop/dev/fixtures/offers.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { LONG_NAMED_VEHICLE } from '../../support/longNames.js';
import { pressControl, pressOfferPin, waitForText } from '../../support/phone.js';
import {
  saveMutationStates,
  saveOfflineState,
  saveQueryStates,
} from '../../support/queryStates.js';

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

async function captureSheet({ mapCenter, openPhone, savePhoneScreen }, user, name) {
  const page = await openPhone({ user, position: offsetPosition(mapCenter, 190, 90) });
  await pressOfferPin(page);
  await savePhoneScreen(page, name);
  return page;
}

async function capturePage({ createUser, savePhoneScreen }, page, offer) {
  await pressControl(page, 'Close');
  await pressControl(page, 'Find parking');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'page',
    urlPattern: `**/offers/${offer.id}`,
    openScreen: () => pressControl(page, /^View: Switch Offer/),
  });
  await waitForText(page, 'Add your vehicle');
  await savePhoneScreen(page, 'page');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'accept',
    urlPattern: '**/accept',
    submit: () => pressControl(page, 'Accept'),
  });

  const otherSeeker = await createUser({ initialPoints: 45 });
  await postOfferAction(otherSeeker, offer, 'accept');
  await waitForText(page, 'Next:');
  await savePhoneScreen(page, 'page-taken');
  await postOfferAction(otherSeeker, offer, 'cancel');
  await page.close();
}

async function captureLongNames(scene, leaver, spot) {
  const seeker = await scene.createUser({ initialPoints: 45 });
  await addTestVehicle(seeker);
  await addTestVehicle(seeker, LONG_NAMED_VEHICLE);
  const { id: vehicleId } = await addTestVehicle(leaver, LONG_NAMED_VEHICLE);
  const offer = await postOffer(leaver, { ...spot, vehicleId, leaveInMinutes: 0 });
  const page = await captureSheet(scene, seeker, 'sheet-long-names');

  await postOfferAction(leaver, offer, 'cancel');
  await waitForText(page, 'This offer has ended');
  await scene.savePhoneScreen(page, 'sheet-ended');
}

export async function captureScene(scene) {
  const { mapCenter, createUser, savePhoneScreen } = scene;
  const spot = offsetPosition(mapCenter, 200, 0);
  const leaver = await createRatedLeaver(scene);
  const offer = await postOffer(leaver, spot);

  await (await captureSheet(scene, leaver, 'sheet-own')).close();
  const newDriver = await createUser({ initialPoints: 15 });
  await (await captureSheet(scene, newDriver, 'sheet-needs-points')).close();
  const page = await captureSheet(scene, await createUser({ initialPoints: 45 }), 'sheet');
  await saveOfflineState(page, savePhoneScreen, 'sheet');
  await capturePage(scene, page, offer);
  await captureLongNames(scene, leaver, spot);
}
