import { postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import {
  pressBack,
  pressControl,
  scrollToEnd,
  setAirplaneMode,
  waitForText,
} from '../../support/phone.js';
import { saveQueryStates } from '../../support/queryStates.js';

async function seedRankedUsers({ context }) {
  await context.db.execute(
    `INSERT INTO users (auth_subject, display_name, xp, created_at)
     SELECT gen_random_uuid(),
       'Demo ' || (ARRAY['Otter', 'Falcon', 'Driver With A Long Name', 'Heron', 'Lynx'])[index % 5 + 1],
       24000 / index, now()
     FROM generate_series(1, 2000) AS index`,
  );
}

async function captureNewUser({ server, createUser, openPhone, savePhoneScreen }) {
  await server.context.db.execute('UPDATE users SET xp = 0');
  const page = await openPhone({ user: await createUser() });
  await page.addInitScript(() => localStorage.removeItem('queryCache'));
  await saveQueryStates(page, savePhoneScreen, {
    name: 'profile',
    urlPattern: '**/me/badges',
    async openScreen() {
      await page.reload();
      await pressControl(page, 'Profile', 'tab');
    },
  });
  await savePhoneScreen(page, 'profile-empty');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'leaderboard',
    urlPattern: '**/leaderboard',
    openScreen: () => pressControl(page, 'Leaderboard', 'tab'),
  });
  await waitForText(page, 'First place is open');
  await savePhoneScreen(page, 'leaderboard-empty');
  await page.close();
}

export async function captureScene(scene) {
  const { server, mapCenter, createUser, openPhone, savePhoneScreen } = scene;
  await captureNewUser(scene);
  await seedRankedUsers(server);
  const user = await createUser({ displayName: 'Demo Driver With A Longer Name' });
  const report = { ...mapCenter, type: 'empty' };
  await postParkingInfo(user, mapCenter);
  await Promise.all(Array.from({ length: 9 }, () => user.post('/reports', report)));

  const page = await openPhone({ user });
  await pressControl(page, 'Profile', 'tab');
  await savePhoneScreen(page, 'profile');
  await scrollToEnd(page);
  await user.post('/reports', report);
  await savePhoneScreen(page, 'links');
  await pressControl(page, 'Level up: Level 2');
  await savePhoneScreen(page, 'level-up');
  await pressControl(page, 'Nice!');

  for (const [label, name] of [
    ['All badges', 'badges'],
    [/^Edit name/, 'name'],
    ['Settings', 'settings'],
    ['Credits', 'credits'],
  ]) {
    await pressControl(page, label);
    await savePhoneScreen(page, name);
    await pressBack(page);
  }
  await pressControl(page, /^First Find badge/);
  await savePhoneScreen(page, 'badge');
  await pressControl(page, 'Done');

  await pressControl(page, 'Leaderboard', 'tab');
  await savePhoneScreen(page, 'leaderboard');
  await setAirplaneMode(page, true);
  await savePhoneScreen(page, 'leaderboard-offline');
}
