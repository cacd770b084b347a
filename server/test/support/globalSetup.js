import { createTestDatabaseName, dropDatabase, prepareDatabase } from '../../dev/databases.js';
import { runCommand } from '../../src/runCommand.js';

/** Prepares one migrated and seeded database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateName = createTestDatabaseName();
  await runCommand(() => prepareDatabase(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
