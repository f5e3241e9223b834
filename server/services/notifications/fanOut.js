import { NOTIFICATION_RADIUS_METERS } from '@curbloop/domain/notifications/limits.js';
import { insertNearbyNotification, selectVisiblePin } from '../../db/notifications/recipients.js';
import { runInTransaction } from '../transaction.js';
import { scheduleErasure } from './erasure.js';
import { pushToRecipients } from './push.js';

const REPORT_TEXTS = {
  empty: { title: 'Empty spot nearby', body: 'A driver saw room to park.' },
  busy: { title: 'Parking is busy nearby', body: 'A driver saw only a few spaces left.' },
  full: { title: 'Parking is full nearby', body: 'A driver found no spaces there.' },
};
const OFFER_TEXT = { title: 'Switch Offer nearby', body: 'A driver is about to leave their spot.' };

/** Reads the public pin, so an offer's recipients depend only on its approximate position. */
export async function fanOutNotification(context, { type, authorId, pinId }) {
  const createdAt = context.clock.now();
  const pin = await selectVisiblePin(context.db, pinId, createdAt);
  if (!pin) return;

  const notification = await runInTransaction(context, async (transaction) => {
    const row = await insertNearbyNotification(transaction.db, {
      ...(type === 'offer' ? OFFER_TEXT : REPORT_TEXTS[pin.reportType]),
      type,
      createdAt,
      pin,
      radiusMeters: NOTIFICATION_RADIUS_METERS[type],
      excludedUserIds: [authorId, ...(pin.excludedUserIds ?? [])],
    });
    if (row) await scheduleErasure(transaction, row);
    return row;
  });
  if (notification) await pushToRecipients(context, notification.id);
}
