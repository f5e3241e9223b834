import { postFlag } from '@curbloop/dev/fixtures/moderation.js';
import { postReport, runConcurrently } from './fixtures.js';
import { createTestUser } from './testServer.js';

/** Flags `item` as `userCount` new users at once, and returns them. */
export function flagAsNewUsers(userCount, targetType, item) {
  return runConcurrently(userCount, async () => {
    const user = await createTestUser();
    await postFlag(user, targetType, item);
    return user;
  });
}

/** An empty-spot report that earned its new author 5 points, and that three users then flagged. */
export async function createHiddenReport() {
  const author = await createTestUser();
  const report = await postReport(author);
  return { author, report, flaggers: await flagAsNewUsers(3, 'report', report) };
}
