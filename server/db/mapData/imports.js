const INSERT_BATCH_SIZE = 2000;

const MAP_TABLES = [
  'map_imports',
  'map_features',
  'search_terms',
  'addresses',
  'roads',
  'public_lots',
];

export function selectMapImport(db) {
  return db.queryRow({ name: 'selectMapImport', text: 'SELECT id, file_hash FROM map_imports' });
}

/** Makes another import wait until this transaction ends. Reads are not blocked. */
export async function lockMapImport(db) {
  await db.execute('LOCK map_imports IN EXCLUSIVE MODE');
}

export async function deleteMapData(db) {
  // TRUNCATE would block every search until the import commits.
  for (const table of MAP_TABLES) await db.execute(`DELETE FROM ${table}`);
}

async function insertBatch(db, table, rows) {
  const columns = Object.keys(rows[0]).join(', ');
  await db.execute(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

/**
 * @param {string} table One of `MAP_TABLES`.
 * @param {Iterable<object>} rows Each has the same keys, which are column names.
 * @returns {Promise<number>} The row count.
 */
export async function insertMapRows(db, table, rows) {
  let rowCount = 0;
  const batch = [];
  for (const row of rows) {
    rowCount += 1;
    batch.push(row);
    if (batch.length === INSERT_BATCH_SIZE) await insertBatch(db, table, batch.splice(0));
  }
  if (batch.length > 0) await insertBatch(db, table, batch);
  return rowCount;
}

/** Frees the replaced rows, and enables the index-only scans that searches use. */
export async function vacuumMapData(db) {
  await db.execute(`VACUUM (ANALYZE, TRUNCATE false) ${MAP_TABLES.join(', ')}`);
}
