import { postOffer, postOfferAction } from '@curbloop/dev/fixtures/offers.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { pressControl, waitForText } from '../../support/phone.js';
import {
  reloadWithoutCache,
  saveOfflineState,
  saveQueryStates,
} from '../../support/queryStates.js';

async function fillInbox({ mapCenter, createUser }, user) {
  const otherUser = await createUser({ initialPoints: 50 });
  const offer = await postOffer(user, mapCenter);
  await postOfferAction(otherUser, offer, 'accept');
  await postOfferAction(otherUser, offer, 'cancel');
  await user.post('/notifications/read', {});
  await otherUser.post('/reports', { ...offsetPosition(mapCenter, 700, 90), type: 'full' });
  await otherUser.post('/reports', { ...offsetPosition(mapCenter, 150, 0), type: 'empty' });
  await postOffer(otherUser, offsetPosition(mapCenter, 500, 200));
}

async function captureEmptyInbox({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser() });
  await page.addInitScript(() => {
    window.previewOptions.areNotificationsGranted = false;
  });
  await saveQueryStates(page, savePhoneScreen, {
    name: 'inbox',
    urlPattern: '**/notifications',
    async openScreen() {
      await reloadWithoutCache(page);
      await pressControl(page, 'Inbox');
    },
  });
  await waitForText(page, 'Nothing new');
  await savePhoneScreen(page, 'inbox-empty-denied');
  await page.close();
}

export async function captureScene(scene) {
  const { mapCenter, createUser, openPhone, savePhoneScreen } = scene;
  await captureEmptyInbox(scene);

  const user = await createUser({ initialPoints: 1250 });
  await user.put('/me/saved-position', mapCenter);
  await fillInbox(scene, user);
  const page = await openPhone({ user });
  await page.getByLabel('Inbox, 3 unread').waitFor();
  await savePhoneScreen(page, 'badge');

  await pressControl(page, /^Inbox/);
  await savePhoneScreen(page, 'inbox');
  await page.route('**/notifications', (route) => route.abort());
  await saveOfflineState(page, savePhoneScreen, 'inbox');
  await waitForText(page, "We can't reach Curbloop");
  await savePhoneScreen(page, 'inbox-refresh-error');
}
