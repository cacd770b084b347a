import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';

const CATALOG_DIRECTORY = new URL('../../../data/exercises/', import.meta.url);

/** A file's name is the category of its exercises. */
async function readCategoryFile(fileName) {
  const entries = JSON.parse(await readFile(new URL(fileName, CATALOG_DIRECTORY), 'utf8'));
  return entries.map(({ steps, ...entry }) => ({
    ...entry,
    category: basename(fileName, '.json'),
    instructions: steps.join('\n'),
    formCheckEligible: entry.formCheckLift !== null,
  }));
}

/** Upserts the catalog. It deletes no row, because sets and programs refer to exercise ids. */
export async function seedExercises(database) {
  const fileNames = (await readdir(CATALOG_DIRECTORY)).filter((name) => name.endsWith('.json'));
  const exercises = (await Promise.all(fileNames.map(readCategoryFile))).flat();
  await database('exercises').insert(exercises).onConflict('id').merge();
}
