import { openPopup, pressControl, setAirplaneMode, waitForText } from '../../support/phone.js';

export async function captureScene({ openPhone, savePhoneScreen }) {
  const page = await openPhone();
  await waitForText(page, 'Stop circling');
  await savePhoneScreen(page, 'sign-in');

  await setAirplaneMode(page, true);
  await pressControl(page, 'Sign in');
  await savePhoneScreen(page, 'sign-in-unreachable');

  await setAirplaneMode(page, false);
  const popup = await openPopup(page, 'Retry');
  await pressControl(popup, /Demo New Driver/);
  await waitForText(page, 'Skip');
  for (const pageName of ['reports', 'offers', 'rentals']) {
    await savePhoneScreen(page, `tutorial-${pageName}`);
    await pressControl(page, 'Next');
  }
  await savePhoneScreen(page, 'tutorial-safety');
}
