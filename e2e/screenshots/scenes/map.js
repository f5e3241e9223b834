import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { movePhone, pressControl, setAirplaneMode, waitForText } from '../../support/phone.js';

const REPORTS = [
  { type: 'empty', spaces: 2, distanceMeters: 160, bearingDegrees: 250 },
  { type: 'empty', distanceMeters: 420, bearingDegrees: 215 },
  { type: 'empty', distanceMeters: 420, bearingDegrees: 215 },
  { type: 'busy', distanceMeters: 430, bearingDegrees: 100 },
  { type: 'full', distanceMeters: 480, bearingDegrees: 10 },
  { type: 'full', distanceMeters: 560, bearingDegrees: 330 },
];

export async function captureScene({ mapCenter, createUser, openPhone, savePhoneScreen }) {
  const author = await createUser();
  for (const { distanceMeters, bearingDegrees, ...fields } of REPORTS) {
    await author.post('/reports', {
      ...offsetPosition(mapCenter, distanceMeters, bearingDegrees),
      ...fields,
    });
  }

  const page = await openPhone({ user: await createUser({ initialPoints: 45 }) });
  await page.getByLabel('Empty spot report').first().waitFor();
  await savePhoneScreen(page, 'map');

  await pressControl(page, 'Empty spot report');
  await savePhoneScreen(page, 'report-details');
  await pressControl(page, 'Close');

  await movePhone(page, { ...mapCenter, speedMetersPerSecond: 10 });
  await pressControl(page, 'Report');
  await savePhoneScreen(page, 'report');
  await pressControl(page, 'Post report');
  await savePhoneScreen(page, 'speed-check');
  await pressControl(page, "I'm not the driver");
  await waitForText(page, 'Report posted');
  await savePhoneScreen(page, 'report-posted');

  await setAirplaneMode(page, true);
  await page.getByText('Report posted').waitFor({ state: 'detached' });
  await savePhoneScreen(page, 'offline');
}
