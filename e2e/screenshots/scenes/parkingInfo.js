import { postFlag } from '@curbloop/dev/fixtures/moderation.js';
import { drawSignPicture } from '@curbloop/dev/server/demo/signPictures.js';
import { FLAGS_TO_HIDE } from '@curbloop/domain/moderation/flags.js';
import { lengthenPlaceNames, LONG_NOTE } from '../../support/longNames.js';
import {
  choosePhotos,
  pressBack,
  pressControl,
  setAirplaneMode,
  waitForText,
} from '../../support/phone.js';
import { saveQueryStates } from '../../support/queryStates.js';

const SIGNS = [
  { kind: 'limit', lines: ['1 HOUR', '9 AM - 5 PM', 'MON - SAT'] },
  { kind: 'prohibition', lines: ['EXCEPT', 'PERMIT B', '6 PM - 8 AM'] },
];

export async function captureScene({ createUser, openPhone, savePhoneScreen }) {
  const user = await createUser();
  const page = await openPhone({ user });
  await lengthenPlaceNames(page);
  await pressControl(page, 'Profile', 'tab');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'list',
    urlPattern: '**/me/parking-info*',
    openScreen: () => pressControl(page, 'My Parking Info'),
  });
  await waitForText(page, 'Share what locals know');
  await savePhoneScreen(page, 'list-empty');
  await pressControl(page, 'Share Parking Info');
  await savePhoneScreen(page, 'editor');
  await pressControl(page, 'Post to the map');
  await savePhoneScreen(page, 'editor-invalid');

  await page
    .getByLabel('What should drivers know?')
    .fill(`Demo: one hour by day, and permit B only after 6 pm. ${LONG_NOTE}`);
  await choosePhotos(page, await Promise.all([...SIGNS, ...SIGNS].map(drawSignPicture)));
  await page.getByLabel('Photo 4', { exact: true }).waitFor();
  await savePhoneScreen(page, 'editor-filled');
  await page.route('**/parking-info', (route) => route.abort());
  await pressControl(page, 'Post to the map');
  await savePhoneScreen(page, 'editor-error');
  await page.unrouteAll();
  await pressControl(page, 'Post to the map');
  await waitForText(page, 'Edit or delete');
  await savePhoneScreen(page, 'details');
  await pressControl(page, 'View photo 1 of 4');
  await savePhoneScreen(page, 'photo');
  await pressControl(page, 'Close photo');
  await page.reload();

  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'My Parking Info');
  await savePhoneScreen(page, 'list');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'item',
    urlPattern: '**/parking-info/*',
    openScreen: () => pressControl(page, /^Sign: /),
  });
  await waitForText(page, 'Save changes');
  await setAirplaneMode(page, true);
  await savePhoneScreen(page, 'editor-offline', { isScrolledToEnd: true });

  const [item] = (await user.get('/me/parking-info')).body.items;
  for (let count = 0; count < FLAGS_TO_HIDE; count += 1) {
    await postFlag(await createUser(), 'parking_info', item);
  }
  await setAirplaneMode(page, false);
  await waitForText(page, 'This was flagged');
  await savePhoneScreen(page, 'editor-hidden');
  await pressBack(page);
  await savePhoneScreen(page, 'list-hidden');
}
