import { sortBy, uniqBy, without } from 'lodash-es';
import { toSnakeCaseKeys } from '../../database/identifierCase.js';
import { listEquivalentGtins } from './barcodes.js';
import { splitWords } from './splitWords.js';

const MEAT_CUT_PATTERN = /^(breast|thigh|drumstick|wing|leg|steak|chop|fillet|tenderloin)s?$/;

const UPSERT_FOODS_SQL = `
  insert into foods as stored
    (id, source, barcode, name, brand, aliases, per100g, portions, is_common, popularity, search_vector)
  select id, source, barcode, name, brand, aliases, per100g, portions, is_common, popularity,
    setweight(to_tsvector('english', head_text), 'A') ||
    setweight(to_tsvector('english', title_text), 'B') ||
    setweight(to_tsvector('english', detail_text), 'C') ||
    setweight(to_tsvector('english', keyword_text), 'D')
  from jsonb_to_recordset(?) as incoming (
    id text, source text, barcode text, name text, brand text, aliases text, per100g jsonb,
    portions jsonb, is_common boolean, popularity real,
    head_text text, title_text text, detail_text text, keyword_text text
  )
  on conflict (id) do update
    set (source, barcode, name, brand, aliases, per100g, portions, is_common, popularity, search_vector) = (
      excluded.source, excluded.barcode, excluded.name, excluded.brand, excluded.aliases,
      excluded.per100g, excluded.portions, excluded.is_common, excluded.popularity,
      excluded.search_vector
    )
    where stored is distinct from excluded`;

const REBUILD_TERMS_SQL = `
  delete from food_terms;
  insert into food_terms (term, food_count, generic_food_count)
  select word, all_foods.ndoc, coalesce(generic_foods.ndoc, 0)
  from ts_stat('select search_vector from foods') as all_foods
  left join ts_stat('select search_vector from foods where barcode is null') as generic_foods
    using (word)`;

/**
 * A name is indexed in parts. The title precedes the first comma, and the rest is detail. The head
 * is the noun that says what the food is: "cake" in "Rice cake", "chicken" in "Chicken breast".
 * Keywords are searchable but not shown.
 */
function toFoodRow({ keywords, isCommon = false, ...food }) {
  const [title, ...details] = food.name.split(/[,(]/);
  const titleWords = splitWords(title);
  const headWord = titleWords.findLast((word) => !MEAT_CUT_PATTERN.test(word)) ?? titleWords.at(-1);
  const joinWords = (texts) => splitWords(texts.join(' ')).join(' ');
  return toSnakeCaseKeys({
    ...food,
    isCommon,
    headText: headWord ?? '',
    titleText: without(titleWords, headWord).join(' '),
    detailText: joinWords([...details, food.brand]),
    keywordText: joinWords([food.aliases, keywords]),
  });
}

/** Returns the API's Food for a row of `foods` or `custom_foods`. */
export function toFood({ id, userId, source, barcode, name, brand, aliases, per100g, portions }) {
  return {
    id,
    ownerId: userId ?? null,
    source: source ?? 'custom',
    barcode,
    name,
    brand: brand ?? null,
    aliases: aliases ?? null,
    per100g,
    portions,
  };
}

/**
 * Inserts or updates `foods`, and returns the number of changed rows. The last of a repeated id
 * wins. Call `refreshSearchIndex` after the last batch.
 */
export async function upsertFoods(database, foods) {
  const rows = uniqBy(foods.toReversed(), 'id').map(toFoodRow);
  return (await database.raw(UPSERT_FOODS_SQL, [JSON.stringify(rows)])).rowCount;
}

/** Rebuilds the vocabulary that completes and corrects query words, and the planner's statistics. */
export async function refreshSearchIndex(database) {
  await database.transaction((transaction) => transaction.raw(REBUILD_TERMS_SQL));
  await database.raw('vacuum analyze foods, food_terms');
}

export async function listCommonFoods(database) {
  const rows = await database('foods').where({ isCommon: true }).orderBy('popularity', 'desc');
  return rows.map(toFood);
}

/** Returns the food with any form of `barcode`, or null. The user's own food comes first. */
export async function findFoodByBarcode(database, userId, barcode) {
  const gtins = listEquivalentGtins(barcode);
  const [customFood, products] = await Promise.all([
    database('customFoods')
      .where({ userId })
      .whereRaw(`lpad(barcode, 14, '0') = any(?)`, [gtins])
      .orderBy('updatedAt', 'desc')
      .first(),
    database('foods').whereIn('id', gtins),
  ]);
  const row = customFood ?? sortBy(products, ({ id }) => gtins.indexOf(id))[0];
  return row ? toFood(row) : null;
}
