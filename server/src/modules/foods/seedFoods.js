import { readFile } from 'node:fs/promises';
import { keyBy } from 'lodash-es';
import Papa from 'papaparse';
import { refreshSearchIndex, upsertFoods } from './repository.js';
import { readUsdaFoods } from './usda/readUsdaFoods.js';

const COMMON_FOODS_URL = new URL('../../../data/commonFoods.csv', import.meta.url);
const COMMON_POPULARITY = { first: 3.5, last: 3 };
// A common food outranks others on any match, so it keeps only the category and preparation of its
// USDA description. Otherwise "salad" would find "Oil, olive, salad or cooking".
const COMMON_KEYWORD_PATTERN = /^[^,]+|\b(raw|fresh|whole|plain|cooked|boiled|roasted|skinless)\b/g;

/** The file gives everyday USDA foods a short name and a usual portion. Earlier rows rank higher. */
async function readCommonFoods() {
  const text = await readFile(COMMON_FOODS_URL, 'utf8');
  const { data: rows } = Papa.parse(text, { delimiter: ';', header: true, skipEmptyLines: true });
  const { first, last } = COMMON_POPULARITY;
  return rows.map(({ usdaId, name, portionLabel, portionGrams, aliases }, index) => ({
    id: `usda-${usdaId}`,
    name,
    aliases,
    portion: { label: portionLabel, grams: Number(portionGrams) },
    popularity: first - ((first - last) * index) / rows.length,
  }));
}

function mergeCommonFood(usdaFood, { portion, ...commonFood }) {
  const otherPortions = usdaFood.portions.filter(
    ({ label, grams }) => label !== portion.label && Math.abs(grams - portion.grams) >= 1,
  );
  return {
    ...usdaFood,
    ...commonFood,
    keywords: usdaFood.keywords.match(COMMON_KEYWORD_PATTERN).join(' '),
    portions: [portion, ...otherPortions],
    isCommon: true,
  };
}

/** Loads the generic foods. Idempotent. */
export async function seedFoods(database) {
  const commonFoodsById = keyBy(await readCommonFoods(), 'id');
  const foods = (await readUsdaFoods()).map((food) =>
    food.id in commonFoodsById ? mergeCommonFood(food, commonFoodsById[food.id]) : food,
  );
  const changedCount = await upsertFoods(database, foods);
  if (changedCount > 0) await refreshSearchIndex(database);
}
