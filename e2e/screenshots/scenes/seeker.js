import { addTestVehicle, postOffer, postOfferAction } from '@curbloop/dev/fixtures/offers.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import {
  lengthenPlaceNames,
  LONG_NAMED_VEHICLE,
  LONG_NOTE,
  LONG_STREET_NAME,
} from '../../support/longNames.js';
import { movePhone, pressControl, waitForText } from '../../support/phone.js';
import { saveMutationStates } from '../../support/queryStates.js';

async function openHandoff({ mapCenter, createUser, openPhone }, { vehicle, note }) {
  const spot = offsetPosition(mapCenter, 200, 0);
  const [leaver, seeker] = [await createUser(), await createUser({ initialPoints: 45 })];
  await addTestVehicle(leaver, vehicle);
  const offer = await postOffer(leaver, { ...spot, note });
  await postOfferAction(seeker, offer, 'accept');
  const page = await openPhone({ user: seeker, position: offsetPosition(mapCenter, 190, 90) });
  await waitForText(page, 'Turn right');
  return { page, leaver, offer, spot };
}

async function captureArrival({ savePhoneScreen }, { page, leaver, offer, spot }) {
  await movePhone(page, spot);
  await postOfferAction(leaver, offer, 'messages', { code: 'leaving' });
  await waitForText(page, 'Spot is gone');
  await savePhoneScreen(page, 'arrived');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'complete',
    urlPattern: '**/complete',
    submit: () => pressControl(page, 'Complete'),
  });
  await pressControl(page, 'Spot is gone');
  await savePhoneScreen(page, 'spot-gone');
  await pressControl(page, 'Cancel');
  await savePhoneScreen(page, 'cancel-confirmation');
  await pressControl(page, 'Keep handoff');
  await pressControl(page, 'Complete');
  await savePhoneScreen(page, 'complete-confirmation');
  await pressControl(page, 'Yes, I got the spot');
}

async function captureRating({ savePhoneScreen }, { page }) {
  await waitForText(page, 'Handoff complete');
  await savePhoneScreen(page, 'rating');
  await pressControl(page, '4 stars', 'radio');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'rating',
    urlPattern: '**/ratings',
    submit: () => pressControl(page, 'Send rating'),
  });
  await page.close();
}

async function captureLongNames(scene) {
  const { savePhoneScreen } = scene;
  const { page, leaver, offer } = await openHandoff(scene, {
    vehicle: LONG_NAMED_VEHICLE,
    note: LONG_NOTE,
  });
  await lengthenPlaceNames(page);
  await page.reload();
  await waitForText(page, LONG_STREET_NAME);
  await savePhoneScreen(page, 'handoff-long-names');

  await postOfferAction(leaver, offer, 'cancel');
  await waitForText(page, 'Next:');
  await savePhoneScreen(page, 'cancelled-long-names');
}

export async function captureScene(scene) {
  const handoff = await openHandoff(scene, { note: 'Outside the pharmacy, behind the white van' });
  await scene.savePhoneScreen(handoff.page, 'handoff');
  await postOfferAction(handoff.leaver, handoff.offer, 'messages', { code: 'here' });
  await scene.savePhoneScreen(handoff.page, 'handoff-message');
  await captureArrival(scene, handoff);
  await captureRating(scene, handoff);
  await captureLongNames(scene);
}
