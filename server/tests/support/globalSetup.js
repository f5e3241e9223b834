import { createTemplateDatabase } from '@curbloop/dev/server/databases.js';

export default async function provideTemplateDatabase(project) {
  const { url, drop } = await createTemplateDatabase();
  project.provide('templateUrl', url);
  return drop;
}
