// Runs before `npm test`, so that an unusable database gives one line instead of failing every test.
import { createScratchDatabase } from './server/databases.js';

try {
  const database = await createScratchDatabase();
  await database.drop();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
