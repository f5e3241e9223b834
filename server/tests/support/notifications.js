import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { createTestUser, drainJobs } from './testServer.js';

/** A new user whose saved position is `user.position`. */
export async function createUserAt(position = createUniquePosition()) {
  const user = await createTestUser();
  await requireSuccess(user.put('/me/saved-position', position));
  return { ...user, position };
}

/** The inbox once every fan-out has finished. */
export async function getInbox(user, query = '') {
  await drainJobs();
  return requireSuccess(user.get(`/notifications${query}`));
}

export async function listNotifiedRefIds(user) {
  return (await getInbox(user)).items.map((notification) => notification.refId);
}

export function setEnabledTypes(user, enabledTypes) {
  return requireSuccess(user.patch('/me/notification-settings', { enabledTypes }));
}
