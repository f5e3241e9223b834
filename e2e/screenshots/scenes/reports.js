import { MINUTE_MS } from '@curbloop/domain/time.js';
import { movePhone, pressControl, waitForText } from '../../support/phone.js';
import { saveMutationStates } from '../../support/queryStates.js';
import { postDevRoute } from '../../support/staffQueues.js';

async function captureReportForm({ mapCenter, savePhoneScreen }, page) {
  await pressControl(page, 'Report');
  await savePhoneScreen(page, 'form');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'form',
    urlPattern: '**/reports',
    submit: () => pressControl(page, 'Post report'),
  });
  await movePhone(page, { ...mapCenter, speedMetersPerSecond: 10 });
  await pressControl(page, 'Post report');
  await savePhoneScreen(page, 'speed-check');
  await pressControl(page, "I'm not the driver");
  await waitForText(page, 'Report posted');
  await savePhoneScreen(page, 'posted');
}

export async function captureScene(scene) {
  const { server, mapCenter, createUser, openPhone, savePhoneScreen } = scene;
  const page = await openPhone({ user: await createUser() });
  await captureReportForm(scene, page);

  for (const type of ['busy', 'busy', 'busy', 'full', 'full', 'full']) {
    await (await createUser()).post('/reports', { ...mapCenter, type });
  }
  await page.getByLabel('7 pins').dispatchEvent('click');
  await savePhoneScreen(page, 'pin-list');
  await pressControl(page, /^Empty spot report,/);
  await postDevRoute(server, '/clock', { advanceMs: 20 * MINUTE_MS });
  await (await createUser()).post('/reports', { ...mapCenter, type: 'full' });
  await waitForText(page, 'no longer on the map');
  await savePhoneScreen(page, 'details-expired');
}
