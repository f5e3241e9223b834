import { postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { LONG_DISPLAY_NAME } from '../../support/longNames.js';
import { pressBack, pressControl, waitForText } from '../../support/phone.js';
import {
  openUncachedTab,
  saveMutationStates,
  saveOfflineState,
  saveQueryStates,
} from '../../support/queryStates.js';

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
  await saveQueryStates(page, savePhoneScreen, {
    name: 'profile',
    urlPattern: '**/me/badges',
    openScreen: () => openUncachedTab(page, 'Profile'),
  });
  await savePhoneScreen(page, 'profile-empty');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'badges',
    urlPattern: '**/me/badges',
    async openScreen() {
      await openUncachedTab(page, 'Profile');
      await pressControl(page, 'All badges');
    },
  });
  await pressBack(page);
  await saveQueryStates(page, savePhoneScreen, {
    name: 'leaderboard',
    urlPattern: '**/leaderboard',
    openScreen: () => pressControl(page, 'Leaderboard', 'tab'),
  });
  await waitForText(page, 'First place is open');
  await savePhoneScreen(page, 'leaderboard-empty');
  await page.close();
}

async function captureNameEditor(page, savePhoneScreen) {
  await pressControl(page, /^Edit name/);
  await savePhoneScreen(page, 'name');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'name',
    urlPattern: '**/me',
    submit: () => pressControl(page, 'Save name'),
  });
  await page.getByLabel('Display name').fill('');
  await pressControl(page, 'Save name');
  await savePhoneScreen(page, 'name-invalid');
  await pressBack(page);
  await savePhoneScreen(page, 'name-discard');
}

export async function captureScene(scene) {
  const { server, mapCenter, createUser, openPhone, savePhoneScreen } = scene;
  await captureNewUser(scene);
  await seedRankedUsers(server);
  const user = await createUser({ displayName: LONG_DISPLAY_NAME });
  const report = { ...mapCenter, type: 'empty' };
  await postParkingInfo(user, mapCenter);
  await Promise.all(Array.from({ length: 9 }, () => user.post('/reports', report)));

  const page = await openPhone({ user });
  await pressControl(page, 'Profile', 'tab');
  await savePhoneScreen(page, 'profile');
  await savePhoneScreen(page, 'profile-end', { isScrolledToEnd: true });
  await pressControl(page, 'Sign out');
  await savePhoneScreen(page, 'sign-out');
  await pressControl(page, 'Stay signed in');
  await user.post('/reports', report);
  await savePhoneScreen(page, 'level-up-pill');
  await pressControl(page, 'Level up: Level 2');
  await savePhoneScreen(page, 'level-up');
  await pressControl(page, 'Nice!');

  for (const [label, name] of [
    ['All badges', 'badges'],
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
  await saveOfflineState(page, savePhoneScreen, 'leaderboard');
  await savePhoneScreen(page, 'leaderboard-end', { isScrolledToEnd: true });

  await pressControl(page, 'Profile', 'tab');
  await captureNameEditor(page, savePhoneScreen);
}
