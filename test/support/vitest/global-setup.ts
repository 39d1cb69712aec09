import { migrateDatabase } from '@snackbox/server/database/migrate';
import type { TestProject } from 'vitest/node';
import { createTestDatabase } from '../database';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates the database that each test copies, and returns the function that drops it. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const template = await createTestDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseUrl', template.url);
  return template.close;
}
