import { drawSignPicture } from '@curbloop/dev/server/demo/signPictures.js';
import { pressControl, scrollToEnd, setAirplaneMode, waitForText } from '../../support/phone.js';
import { choosePhotos } from '../../support/photos.js';

const SIGNS = [
  { kind: 'limit', lines: ['1 HOUR', '9 AM - 5 PM', 'MON - SAT'] },
  { kind: 'prohibition', lines: ['EXCEPT', 'PERMIT B', '6 PM - 8 AM'] },
];

export async function captureScene({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser() });
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'My Parking Info');
  await savePhoneScreen(page, 'list-empty');
  await pressControl(page, 'Share Parking Info');
  await savePhoneScreen(page, 'editor');
  await pressControl(page, 'Post to the map');
  await savePhoneScreen(page, 'editor-invalid');

  await page
    .getByLabel('What should drivers know?')
    .fill('Demo: one hour by day. After 6 pm this side of the street is for permit B only.');
  await choosePhotos(page, await Promise.all(SIGNS.map(drawSignPicture)));
  await page.getByLabel('Photo 2', { exact: true }).waitFor();
  await savePhoneScreen(page, 'editor-filled');
  await pressControl(page, 'Post to the map');
  await waitForText(page, 'Edit or delete');
  await savePhoneScreen(page, 'details');
  await pressControl(page, 'Close');

  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'My Parking Info');
  await page.getByText('Parking Info posted').waitFor({ state: 'detached' });
  await savePhoneScreen(page, 'list');
  await pressControl(page, /^Sign: /);
  await waitForText(page, 'Save changes');
  await scrollToEnd(page);
  await setAirplaneMode(page, true);
  await savePhoneScreen(page, 'editor-offline');
}
