const IS_UNATTACHED = 'NOT EXISTS (SELECT FROM photo_attachments WHERE photo_id = photos.id)';

async function queryIds(db, statement, values) {
  return (await db.queryRows(statement, values)).map((row) => row.id);
}

export function insertPhoto(db, { userId, createdAt }) {
  return db.queryRow('INSERT INTO photos (user_id, created_at) VALUES ($1, $2) RETURNING *', [
    userId,
    createdAt,
  ]);
}

export function selectPhoto(db, photoId) {
  return db.queryRow('SELECT * FROM photos WHERE id = $1', [photoId]);
}

export function selectUnattachedPhotoIds(db, userId) {
  return queryIds(db, `SELECT id FROM photos WHERE user_id = $1 AND ${IS_UNATTACHED}`, [userId]);
}

/** Those of `photoIds` that the user owns, locked against deletion until the transaction ends. */
export function lockOwnPhotos(db, userId, photoIds) {
  return queryIds(db, 'SELECT id FROM photos WHERE id = ANY($2) AND user_id = $1 FOR KEY SHARE', [
    userId,
    photoIds,
  ]);
}

export async function insertAttachments(db, entityId, photoIds) {
  await db.execute(
    `INSERT INTO photo_attachments (entity_id, photo_id) SELECT $1, unnest($2::uuid[])
     ON CONFLICT DO NOTHING`,
    [entityId, photoIds],
  );
}

/** @returns {Promise<string[]>} The ids of the photos that were detached. */
export function deleteOtherAttachments(db, entityId, keptPhotoIds) {
  return queryIds(
    db,
    `DELETE FROM photo_attachments WHERE entity_id = $1 AND photo_id <> ALL($2)
     RETURNING photo_id AS id`,
    [entityId, keptPhotoIds],
  );
}

export async function deleteUnattachedPhoto(db, photoId) {
  await db.execute(`DELETE FROM photos WHERE id = $1 AND ${IS_UNATTACHED}`, [photoId]);
}
