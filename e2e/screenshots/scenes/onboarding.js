import { openPopup, pressControl, setAirplaneMode, waitForText } from '../../support/phone.js';
import { stallRequests } from '../../support/queryStates.js';

export async function captureScene({ openPhone, savePhoneScreen }) {
  const page = await openPhone();
  await waitForText(page, 'Stop circling');
  await savePhoneScreen(page, 'sign-in');

  await setAirplaneMode(page, true);
  await pressControl(page, 'Sign in');
  await savePhoneScreen(page, 'sign-in-unreachable');

  await setAirplaneMode(page, false);
  await stallRequests(page, '**/auth/session', async () => {
    await pressControl(await openPopup(page, 'Retry'), /Demo New Driver/);
    await savePhoneScreen(page, 'sign-in-loading');
  });
  await waitForText(page, 'Skip');
  for (const pageName of ['reports', 'offers', 'rentals']) {
    await savePhoneScreen(page, `tutorial-${pageName}`);
    await pressControl(page, 'Next');
  }
  await savePhoneScreen(page, 'tutorial-safety');

  await setAirplaneMode(page, true);
  await pressControl(page, 'Finish');
  await savePhoneScreen(page, 'tutorial-unreachable');
}
