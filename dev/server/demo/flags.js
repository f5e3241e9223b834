import { requireSuccess } from '../../apiClient.js';

/** Gives the staff site one flagged item. A later start repeats the flag, which changes nothing. */
export async function seedFlags({ leaver, host }) {
  const { items } = await requireSuccess(host.get('/me/listings'));
  const listing = items.findLast(({ status }) => status === 'verified');
  if (!listing) return;
  // The request is refused if a developer has suspended this user, and that must not stop a start.
  await leaver.post('/flags', {
    targetType: 'listing',
    targetId: listing.id,
    reason: 'Demo flag: the space is narrower than the photos suggest.',
  });
}
