export async function insertStaffAction(
  db,
  { staffId, action, targetType, targetId, note, createdAt },
) {
  await db.execute(
    `INSERT INTO staff_actions (staff_id, action, target_type, target_id, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [staffId, action, targetType, targetId, note, createdAt],
  );
}
