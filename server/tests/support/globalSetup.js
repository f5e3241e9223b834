import { createTemplateDatabase } from '@curbloop/dev/server/databases.js';

export async function setup(project) {
  const { url, drop } = await createTemplateDatabase();
  project.provide('templateUrl', url);
  return drop;
}
