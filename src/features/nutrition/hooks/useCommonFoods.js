import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { useToday } from '../../../shared/hooks/useToday';
import { countDaysBetween } from '../../../shared/utils/days';
import { useLocalValue } from '../../../storage';

const REFRESH_DAY_COUNT = 7;
const NO_FOODS = [];

/**
 * Returns the everyday foods, and downloads them weekly. They are a local value because the server
 * cache evicts and expires its entries, and offline search must always have them.
 */
export function useCommonFoods() {
  const api = useApi();
  const today = useToday();
  const { value: cache, isPending, setValue } = useLocalValue('commonFoods');

  useQuery({
    queryKey: ['commonFoodsDownload'],
    enabled:
      !isPending && (!cache || countDaysBetween(cache.downloadDay, today) >= REFRESH_DAY_COUNT),
    async queryFn() {
      const { items } = await api.get('/foods/common');
      await setValue({ items, downloadDay: today });
      return null;
    },
  });

  return cache?.items ?? NO_FOODS;
}
