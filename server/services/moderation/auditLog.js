import { insertStaffAction, selectStaffActionPage } from '../../db/moderation/staffActions.js';
import { createPage } from '../pagination.js';

/**
 * Adds a row to the audit log, in the transaction of the action itself.
 *
 * @param {{ staffId: string, action: string, targetType: string, targetId: string, note?: string }} entry
 *   `action` is a verb such as `verify`, and `targetType` an entity such as `listing`.
 */
export async function recordStaffAction(transaction, entry) {
  await insertStaffAction(transaction.db, { ...entry, createdAt: transaction.clock.now() });
}

export async function listStaffActions(context, query) {
  return createPage(await selectStaffActionPage(context.db, query), query.limit);
}
