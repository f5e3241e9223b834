/** @returns {Promise<number>} The number of `codes` that were not duplicates. */
export function insertCodes(db, partnerId, codes) {
  return db.execute(
    `INSERT INTO voucher_codes (partner_id, code) SELECT $1, unnest($2::text[])
     ON CONFLICT DO NOTHING`,
    [partnerId, codes],
  );
}

/** @returns {Promise<number>} The number of deleted codes. */
export function deleteUnissuedCodes(db, partnerId) {
  return db.execute('DELETE FROM voucher_codes WHERE partner_id = $1 AND NOT is_issued', [
    partnerId,
  ]);
}

/** Issues the oldest code, or returns undefined if none is left. The caller has locked the partner. */
export function issueNextCode(db, partnerId) {
  return db.queryRow(
    `UPDATE voucher_codes SET is_issued = true
     WHERE id = (SELECT min(id) FROM voucher_codes WHERE partner_id = $1 AND NOT is_issued)
     RETURNING id, code`,
    [partnerId],
  );
}

export function insertVoucher(db, { userId, codeId, partner, redeemedAt }) {
  return db.queryRow(
    `INSERT INTO partner_vouchers
       (user_id, code_id, partner_name, description, address, points_cost, redeemed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING *`,
    [
      userId,
      codeId,
      partner.name,
      partner.description,
      partner.address,
      partner.pointsCost,
      redeemedAt,
    ],
  );
}

/** Newest first, with one row beyond `limit` for `createPage`. */
export function selectVoucherPage(db, userId, { cursor, limit }) {
  return db.queryRows(
    `SELECT partner_vouchers.*, code
     FROM partner_vouchers JOIN voucher_codes ON voucher_codes.id = code_id
     WHERE user_id = $1 AND ($2::bigint IS NULL OR sequence < $2)
     ORDER BY sequence DESC
     LIMIT $3 + 1`,
    [userId, cursor, limit],
  );
}

export async function anonymizeVouchers(db, userId) {
  await db.execute('UPDATE partner_vouchers SET user_id = NULL WHERE user_id = $1', [userId]);
}
