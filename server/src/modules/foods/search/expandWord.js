import { range, uniqBy } from 'lodash-es';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_COMPLETION_COUNT = 5;
const MAX_CORRECTION_COUNT = 3;
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,20}$/u;
const COMPLETION_QUALITY = 0.7;

// Trigram similarity alone misses a slip in a short word: "mlik" and "milk" share one trigram.
const FIND_CORRECTIONS_SQL = `
  with candidates as (
    select *, 0.6 + 0.3 * similarity(term, :stem) as quality from food_terms
    where term = any(tsvector_to_array(to_tsvector('english', :singleEdits)))
    union all
    select *, 0.9 * similarity(term, :stem) from food_terms
    where term % :stem and similarity(term, :stem) >= 0.4
  )
  select term, max(quality) as quality from candidates
  where term <> :stem
  group by term, generic_food_count, food_count
  order by max(quality) + 0.1 * log(1 + generic_food_count) desc, food_count desc
  limit :limit`;

/** Returns every text that is one deletion, transposition, replacement or insertion from `word`. */
function listSingleEdits(word) {
  return range(word.length + 1).flatMap((index) => {
    const [start, end] = [word.slice(0, index), word.slice(index)];
    return [
      start + end.slice(1),
      start + end.slice(1, 2) + end.slice(0, 1) + end.slice(2),
      ...ALPHABET.flatMap((letter) => [start + letter + end.slice(1), start + letter + end]),
    ];
  });
}

/** Returns the stem of `word`, or undefined for a stop word such as "with". */
async function findStem(database, word) {
  const { rows } = await database.raw(`select ts_lexize('english_stem', ?) as stems`, [word]);
  return rows[0].stems[0];
}

function findCompletions(database, word, stem) {
  return database('foodTerms')
    .where({ term: stem })
    .orWhere('term', 'like', `${word}%`)
    .orderByRaw('generic_food_count desc, food_count desc')
    .limit(MAX_COMPLETION_COUNT);
}

async function findCorrections(database, word, stem) {
  const singleEdits = listSingleEdits(word).join(' ');
  const bindings = { stem, singleEdits, limit: MAX_CORRECTION_COUNT };
  return (await database.raw(FIND_CORRECTIONS_SQL, bindings)).rows;
}

/**
 * Returns the indexed terms that the typed `word` may stand for: its stem, completions and spelling
 * corrections, each as `{ term, quality }` with a quality up to 1. A stop word has none.
 */
export async function expandWord(database, word) {
  const stem = await findStem(database, word);
  if (!stem) return [];

  const completions = await findCompletions(database, word, stem);
  // Product names hold most misspellings too, so only generic foods prove a word correct.
  const isKnownWord = completions.some(({ genericFoodCount }) => genericFoodCount > 0);
  const shouldCorrect = !isKnownWord && CORRECTABLE_WORD_PATTERN.test(word);
  const alternatives = [
    { term: stem, quality: 1 },
    ...completions.map(({ term }) => ({ term, quality: COMPLETION_QUALITY })),
    ...(shouldCorrect ? await findCorrections(database, word, stem) : []),
  ];
  return uniqBy(alternatives, 'term');
}
