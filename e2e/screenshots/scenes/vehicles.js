import { addTestVehicle } from '@curbloop/dev/fixtures/offers.js';
import { LONG_NAMED_VEHICLE } from '../../support/longNames.js';
import { pressControl, waitForText } from '../../support/phone.js';
import { saveMutationStates, saveQueryStates } from '../../support/queryStates.js';

async function captureEditor({ savePhoneScreen }, page) {
  await pressControl(page, 'Add a vehicle');
  await savePhoneScreen(page, 'editor-empty');
  await page.getByLabel('Make').fill('Honda');
  await page.getByLabel('Plate ends in').fill('ABC1234');
  await pressControl(page, 'Save vehicle');
  await savePhoneScreen(page, 'editor-invalid');
  await page.getByLabel('Model').fill('Civic');
  await page.getByLabel('Colour').fill('Silver');
  await page.getByLabel('Plate ends in').fill('234');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'editor',
    urlPattern: '**/vehicles',
    submit: () => pressControl(page, 'Save vehicle'),
  });
  await pressControl(page, 'Save vehicle');
}

export async function captureScene(scene) {
  const { createUser, openPhone, savePhoneScreen } = scene;
  const user = await createUser();
  const page = await openPhone({ user });
  await pressControl(page, 'Profile', 'tab');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'list',
    urlPattern: '**/vehicles',
    openScreen: () => pressControl(page, 'Vehicles'),
  });
  await waitForText(page, 'No vehicles yet');
  await savePhoneScreen(page, 'list-empty');
  await captureEditor(scene, page);

  await waitForText(page, 'Silver Honda Civic');
  await addTestVehicle(user, LONG_NAMED_VEHICLE);
  await waitForText(page, LONG_NAMED_VEHICLE.make);
  await savePhoneScreen(page, 'list-long-names');
  await pressControl(page, /^Metallic red/);
  await savePhoneScreen(page, 'editor-long-names');
  await pressControl(page, 'Delete vehicle');
  await savePhoneScreen(page, 'delete-confirmation');
}
