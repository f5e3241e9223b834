export function insertMessage(db, { offerId, senderId, code, sentAt }) {
  return db.queryRow(
    `INSERT INTO offer_messages (offer_id, sender_id, code, sent_at) VALUES ($1, $2, $3, $4)
     RETURNING *`,
    [offerId, senderId, code, sentAt],
  );
}

/** Oldest first. */
export function selectMessages(db, offerId) {
  return db.queryRows('SELECT * FROM offer_messages WHERE offer_id = $1 ORDER BY sequence', [
    offerId,
  ]);
}
