import { NOTIFICATION_RADIUS_METERS } from '@curbloop/domain/notifications/limits.js';
import pLimit from 'p-limit';
import { insertNearbyNotification, selectVisiblePin } from '../../db/notifications/recipients.js';
import { runInTransaction } from '../transaction.js';
import { pushToRecipients } from './push.js';

const REPORT_TEXTS = {
  empty: { title: 'Empty spot nearby', body: 'A driver saw room to park.' },
  busy: { title: 'Parking is busy nearby', body: 'A driver saw only a few spaces left.' },
  full: { title: 'Parking is full nearby', body: 'A driver found no spaces there.' },
};
const OFFER_TEXT = { title: 'Switch Offer nearby', body: 'A driver is about to leave their spot.' };

// One fan-out at a time, so that a burst of them leaves the database's other cores to requests.
const limitConcurrency = pLimit(1);

/** Reads the public pin, so an offer's recipients depend only on its approximate position. */
async function storeNotification(transaction, { type, authorId, pinId }) {
  const createdAt = transaction.clock.now();
  const pin = await selectVisiblePin(transaction.db, pinId, createdAt);
  if (!pin) return null;

  return insertNearbyNotification(transaction.db, {
    ...(type === 'offer' ? OFFER_TEXT : REPORT_TEXTS[pin.reportType]),
    type,
    createdAt,
    pin,
    radiusMeters: NOTIFICATION_RADIUS_METERS[type],
    excludedUserIds: [authorId, ...(pin.excludedUserIds ?? [])],
  });
}

export function fanOutNotification(context, event) {
  return limitConcurrency(async () => {
    const notification = await runInTransaction(context, (transaction) =>
      storeNotification(transaction, event),
    );
    if (notification) await pushToRecipients(context, notification.id);
  });
}
