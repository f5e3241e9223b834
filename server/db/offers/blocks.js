const AUTHOR_QUERIES = {
  report: 'SELECT user_id AS author_id FROM reports WHERE id = $1',
  parking_info: 'SELECT user_id AS author_id FROM parking_info WHERE id = $1',
  listing: 'SELECT host_id AS author_id FROM listings WHERE id = $1',
};

export async function selectAuthorId(db, { targetType, targetId }) {
  const row = await db.queryRow(AUTHOR_QUERIES[targetType], [targetId]);
  return row?.authorId;
}

export function insertBlock(db, block) {
  return db.queryRow(
    `INSERT INTO user_blocks (blocker_id, blocked_id, target_type, target_id, vehicle, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING *`,
    [
      block.blockerId,
      block.blockedId,
      block.targetType,
      block.targetId,
      block.vehicle,
      block.createdAt,
    ],
  );
}

/** Newest first. */
export function selectBlocks(db, blockerId) {
  return db.queryRows('SELECT * FROM user_blocks WHERE blocker_id = $1 ORDER BY created_at DESC', [
    blockerId,
  ]);
}

export function selectBlock(db, blockerId, blockId) {
  return db.queryRow('SELECT * FROM user_blocks WHERE blocker_id = $1 AND id = $2', [
    blockerId,
    blockId,
  ]);
}

export async function deleteBlock(db, blockId) {
  await db.execute('DELETE FROM user_blocks WHERE id = $1', [blockId]);
}

/** The users who have blocked `userId`, and the users whom `userId` has blocked. */
export async function selectExcludedUserIds(db, userId) {
  const rows = await db.queryRows(
    `SELECT blocked_id AS user_id FROM user_blocks WHERE blocker_id = $1
     UNION SELECT blocker_id FROM user_blocks WHERE blocked_id = $1`,
    [userId],
  );
  return rows.map((row) => row.userId);
}
