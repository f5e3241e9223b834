const PARTNERS_WITH_CODE_COUNTS = `
  SELECT partners.*, counts.*
  FROM partners, LATERAL (
    SELECT count(*) FILTER (WHERE NOT is_issued) AS available_code_count,
      count(*) FILTER (WHERE is_issued) AS redeemed_code_count
    FROM voucher_codes WHERE partner_id = partners.id
  ) AS counts`;

export function insertPartner(db, { name, description, address, pointsCost, isActive }) {
  return db.queryRow(
    `INSERT INTO partners (name, description, address, points_cost, is_active)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING *`,
    [name, description, address, pointsCost, isActive],
  );
}

export function updatePartner(db, { id, name, description, address, pointsCost, isActive }) {
  return db.queryRow(
    `UPDATE partners SET name = $2, description = $3, address = $4, points_cost = $5, is_active = $6
     WHERE id = $1
     RETURNING *`,
    [id, name, description, address, pointsCost, isActive],
  );
}

export function lockPartner(db, partnerId) {
  return db.queryRow('SELECT * FROM partners WHERE id = $1 FOR NO KEY UPDATE', [partnerId]);
}

export function selectPartnerWithCodeCounts(db, partnerId) {
  return db.queryRow(`${PARTNERS_WITH_CODE_COUNTS} WHERE id = $1`, [partnerId]);
}

export function selectPartnersWithCodeCounts(db) {
  return db.queryRows(`${PARTNERS_WITH_CODE_COUNTS} ORDER BY name, id`);
}

/** Cheapest first, with the sold-out partners last. */
export function selectActivePartners(db) {
  return db.queryRows(
    `SELECT *, NOT EXISTS (
       SELECT FROM voucher_codes WHERE partner_id = partners.id AND NOT is_issued
     ) AS is_sold_out
     FROM partners
     WHERE is_active
     ORDER BY is_sold_out, points_cost, name, id`,
  );
}
