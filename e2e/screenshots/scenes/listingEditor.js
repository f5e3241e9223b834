import { drawDrivewayPictures } from '@curbloop/dev/server/demo/drivewayPictures.js';
import { lengthenPlaceNames, LONG_NAMED_LISTING } from '../../support/longNames.js';
import { choosePhotos, pressControl, waitForText } from '../../support/phone.js';
import { saveMutationStates, stallRequests } from '../../support/queryStates.js';

async function captureLocationStep(page, savePhoneScreen) {
  await savePhoneScreen(page, 'location-empty');
  await pressControl(page, 'Next');
  await savePhoneScreen(page, 'location-invalid');
  await page.getByLabel('Address', { exact: true }).fill('12 maple');
  await savePhoneScreen(page, 'location-suggestions');
  await pressControl(page, /^12 /);
  await savePhoneScreen(page, 'location');
}

async function capturePhotosStep(page, savePhoneScreen) {
  await savePhoneScreen(page, 'photos-empty');
  await choosePhotos(page, await drawDrivewayPictures(0));
  await page.getByLabel('Photo 2', { exact: true }).waitFor();
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await stallRequests(page, '**/media', async () => {
    await choosePhotos(page, (await drawDrivewayPictures(1)).slice(0, 1));
    await savePhoneScreen(page, 'photos-uploading');
  });
  await pressControl(page, 'Next');
  await savePhoneScreen(page, 'photos-failed');
  await pressControl(page, 'Retry photo 3');
  await page.getByLabel('Title').fill(LONG_NAMED_LISTING.title);
  await savePhoneScreen(page, 'photos');
}

async function capturePriceStep(page, savePhoneScreen) {
  await page.getByLabel('Price per hour').fill('3abc');
  await pressControl(page, 'Next');
  await savePhoneScreen(page, 'price-invalid');
  await page.getByLabel('Price per hour').fill('3,50');
  await pressControl(page, 'Workdays', 'radio');
  await savePhoneScreen(page, 'price');
  await pressControl(page, /^Monday/);
  await pressControl(page, 'Add hours');
  await savePhoneScreen(page, 'price-day');
  await pressControl(page, 'Done');
  await savePhoneScreen(page, 'price-end', { isScrolledToEnd: true });
}

export async function captureScene({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser() });
  await lengthenPlaceNames(page);
  await pressControl(page, 'List my spot');
  for (const captureStep of [captureLocationStep, capturePhotosStep, capturePriceStep]) {
    await captureStep(page, savePhoneScreen);
    await pressControl(page, 'Next');
  }

  await page.getByLabel('Rules (optional)').fill(LONG_NAMED_LISTING.rules);
  await savePhoneScreen(page, 'details');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'details',
    urlPattern: '**/listings',
    submit: () => pressControl(page, 'Submit for verification'),
  });
  await pressControl(page, 'Submit for verification');
  await waitForText(page, 'In review');
  await savePhoneScreen(page, 'submitted');
}
