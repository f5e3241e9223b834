import { lengthenPlaceNames, LONG_STREET_NAME } from '../../support/longNames.js';
import { pressControl, waitForText } from '../../support/phone.js';
import {
  reloadWithoutCache,
  saveMutationStates,
  saveQueryStates,
} from '../../support/queryStates.js';

const SETTINGS_URL = '**/me/notification-settings';

async function captureAlertArea({ savePhoneScreen }, page) {
  await lengthenPlaceNames(page);
  await pressControl(page, 'Pin a place');
  await savePhoneScreen(page, 'pin-place');
  await page.getByLabel('Address or place').fill('12 Maple Street');
  await savePhoneScreen(page, 'pin-place-long-names');
  await pressControl(page, new RegExp(`^12 ${LONG_STREET_NAME}`));
  await saveMutationStates(page, savePhoneScreen, {
    name: 'pin-place',
    urlPattern: '**/me/saved-position',
    submit: () => pressControl(page, 'Pin this place'),
  });
  await pressControl(page, 'Pin this place');
  await waitForText(page, 'Follow me instead');
  await savePhoneScreen(page, 'area-pinned', { isScrolledToEnd: true });
}

export async function captureScene(scene) {
  const { mapCenter, createUser, openPhone, savePhoneScreen } = scene;
  const user = await createUser();
  await user.put('/me/saved-position', mapCenter);
  const page = await openPhone({ user });
  await saveQueryStates(page, savePhoneScreen, {
    name: 'settings',
    urlPattern: SETTINGS_URL,
    async openScreen() {
      await reloadWithoutCache(page);
      await pressControl(page, 'Inbox');
      await pressControl(page, 'Notification settings');
    },
  });
  await waitForText(page, 'Follows you');
  await savePhoneScreen(page, 'settings');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'settings',
    urlPattern: SETTINGS_URL,
    submit: () => pressControl(page, 'Handoffs', 'switch'),
  });
  await savePhoneScreen(page, 'area', { isScrolledToEnd: true });
  await captureAlertArea(scene, page);
}
