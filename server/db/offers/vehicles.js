/** The default vehicle first, then the oldest. */
export function selectVehicles(db, userId) {
  return db.queryRows(
    'SELECT * FROM vehicles WHERE user_id = $1 ORDER BY is_default DESC, sequence',
    [userId],
  );
}

export function selectVehicle(db, userId, vehicleId) {
  return db.queryRow('SELECT * FROM vehicles WHERE user_id = $1 AND id = $2', [userId, vehicleId]);
}

export function insertVehicle(db, userId, { make, model, colour, plateLast3 }) {
  return db.queryRow(
    `INSERT INTO vehicles (user_id, make, model, colour, plate_last3) VALUES ($1, $2, $3, $4, $5)
     RETURNING *`,
    [userId, make, model, colour, plateLast3],
  );
}

export function updateVehicleDescription(db, { id, make, model, colour, plateLast3 }) {
  return db.queryRow(
    `UPDATE vehicles SET make = $2, model = $3, colour = $4, plate_last3 = $5 WHERE id = $1
     RETURNING *`,
    [id, make, model, colour, plateLast3],
  );
}

export async function updateDefaultVehicle(db, { id, userId }) {
  // A unique index is checked row by row, so one statement cannot move the default.
  await db.execute('UPDATE vehicles SET is_default = false WHERE user_id = $1 AND is_default', [
    userId,
  ]);
  return db.queryRow('UPDATE vehicles SET is_default = true WHERE id = $1 RETURNING *', [id]);
}

export async function deleteVehicle(db, vehicleId) {
  await db.execute('DELETE FROM vehicles WHERE id = $1', [vehicleId]);
}
