import { reloadWithoutCache, saveQueryStates } from '../../support/queryStates.js';

export async function captureScene({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser() });
  await saveQueryStates(page, savePhoneScreen, {
    name: 'account',
    urlPattern: '**/me',
    openScreen: () => reloadWithoutCache(page),
  });
}
