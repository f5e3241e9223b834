import { NotFoundError } from '@curbloop/domain/errors.js';
import { idSchema } from '@curbloop/domain/schemas.js';
import { selectUser } from '../../db/accounts/users.js';
import { selectAuthorCases } from '../../db/moderation/cases.js';
import { selectListingsWithHost } from '../../db/moderation/suspensions.js';
import { selectActivityCounts, selectUserPage } from '../../db/moderation/users.js';
import { createPage } from '../pagination.js';

const MAX_HISTORY_CASES = 20;

export async function searchUsers(context, { query, ...filters }) {
  const match = idSchema.safeParse(query).success ? { userId: query } : { namePart: query };
  return createPage(await selectUserPage(context.db, { ...match, ...filters }), filters.limit);
}

export async function getUserHistory({ db }, userId) {
  const user = await selectUser(db, userId);
  if (!user) throw new NotFoundError('user', userId);
  return {
    user,
    counts: await selectActivityCounts(db, userId),
    cases: await selectAuthorCases(db, userId, MAX_HISTORY_CASES),
    listings: await selectListingsWithHost(db, userId),
  };
}
