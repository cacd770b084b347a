import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const CATALOG_DIRECTORY = join(__dirname, '../server/data/exercises');

/** Returns the real catalog, or only the exercises with `ids`. */
export function readExerciseCatalog(ids) {
  return readdirSync(CATALOG_DIRECTORY)
    .flatMap((fileName) =>
      JSON.parse(readFileSync(join(CATALOG_DIRECTORY, fileName), 'utf8')).map((entry) => ({
        ...entry,
        category: basename(fileName, '.json'),
        instructions: entry.steps.join('\n'),
      })),
    )
    .filter(({ id }) => !ids || ids.includes(id));
}
