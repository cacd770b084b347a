import { listWords } from '../listWords.js';
import { TRANSLATED_NAMES } from './translatedNames.js';

const QUALIFIED_NAME_PATTERN = /^(.+?)\s*\(([^()]+)\)$/;

const EQUIPMENT_BY_QUALIFIER = new Map(
  Object.entries({
    barbell: 'barbell',
    barra: 'barbell',
    dumbbell: 'dumbbell',
    mancuerna: 'dumbbell',
    halter: 'dumbbell',
    kettlebell: 'kettlebell',
    cable: 'cable',
    cabo: 'cable',
    machine: 'machine',
    maquina: 'machine',
    band: 'resistance_band',
  }),
);

export function listCatalogNames({ id, name, aliases }) {
  return [name, ...aliases, ...(TRANSLATED_NAMES[id] ?? [])];
}

/** Returns a key that ignores case, accents, spacing, punctuation and plurals. */
export function getNameKey(name) {
  const singularWords = listWords(name).map((word) => word.replace(/(?<=..)s+$/, ''));
  return singularWords.join('') || name;
}

/** Splits "Squat (Barbell)" into its `baseName`, its `qualifier` and the `equipment` that means. */
export function parseExerciseName(name) {
  const [, baseName = name, qualifier = ''] = name.match(QUALIFIED_NAME_PATTERN) ?? [];
  return { baseName, qualifier, equipment: EQUIPMENT_BY_QUALIFIER.get(getNameKey(qualifier)) };
}
