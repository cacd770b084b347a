/** Returns the catalog in a stable order, so that its ETag changes only with its content. */
export function listExercises(database) {
  return database('exercises').orderByRaw('lower(name) collate "C"');
}
