import { loadSettings } from '../config.js';
import { updateUserRole } from '../db/accounts/users.js';
import { createDatabase, createPool } from '../db/database.js';
import { createLogger } from '../logger.js';

async function main([authSubject]) {
  if (!authSubject) {
    throw new Error('usage: npm run grant-admin -- <user id at the identity provider>');
  }
  const { DATABASE_URL } = loadSettings(process.env, ['DATABASE_URL']);
  const pool = createPool(DATABASE_URL, 1, createLogger('warn'));
  try {
    const user = await updateUserRole(createDatabase(pool), authSubject.trim(), 'admin');
    if (!user) {
      throw new Error(`no user has authSubject ${authSubject}; the user must sign in once first`);
    }
    console.log(`${user.displayName} (${user.id}) is now an admin`);
  } finally {
    await pool.end();
  }
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
