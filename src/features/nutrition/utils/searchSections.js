import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { matchFoods } from './matchFoods';
import { createFoodDraft } from './mealDrafts';
import { getFoodKey } from './mealHistory';

const MAX_RECENT_COUNT = 12;
const MAX_COMMON_COUNT = 30;

function toResult(food) {
  const { id, name, aliases } = food;
  return { id, name, aliases, draft: createFoodDraft(food, 'search') };
}

/** Returns every food on this phone as a search result: `{ section, id, name, draft, customFood? }`. */
export function listLocalResults({ recentFoods, customFoods, commonFoods }) {
  return [
    ...recentFoods.map((draft) => ({ section: 'recent', id: draft.name, name: draft.name, draft })),
    ...sortBy(customFoods, getFoodKey).map((food) => ({
      ...toResult(food),
      section: 'custom',
      customFood: food,
    })),
    ...commonFoods.map((food) => ({ ...toResult(food), section: 'common' })),
  ];
}

/**
 * Returns the non-empty `{ title, results }` sections for `query`. The cached common foods stand in
 * for `serverFoods` until those arrive.
 */
export function buildSearchSections({ query, localResults, serverFoods = [] }) {
  const matches = query ? matchFoods(localResults, query) : localResults;
  const { recent = [], custom = [], common = [] } = groupBy(matches, 'section');
  const recentResults = recent.slice(0, MAX_RECENT_COUNT);
  const serverResults = serverFoods.filter(({ ownerId }) => !ownerId).map(toResult);
  const databaseResults =
    serverResults.length > 0 ? serverResults : common.slice(0, MAX_COMMON_COUNT);

  return [
    { title: 'Recent', results: recentResults },
    { title: 'Your foods', results: custom },
    {
      title: query ? 'Foods' : 'Common foods',
      results: differenceBy(
        databaseResults,
        recentResults,
        ({ draft }) => `${draft.name} ${draft.basis?.kcal}`,
      ),
    },
  ].filter(({ results }) => results.length > 0);
}
