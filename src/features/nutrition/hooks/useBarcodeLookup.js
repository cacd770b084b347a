import { useMutation, useQueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import { useApi } from '../../../api';
import { useRecordStore } from '../../../storage';
import { getBarcodeKey } from '../utils/barcodes';
import { createFoodDraft } from '../utils/mealDrafts';
import { scaleNutrients } from '../utils/nutrients';
import { readOwnFoods } from './readOwnFoods';

function findCustomFood(customFoods, barcode) {
  const key = getBarcodeKey(barcode);
  const matches = customFoods.filter((food) => food.barcode && getBarcodeKey(food.barcode) === key);
  return maxBy(matches, 'updatedAt');
}

/**
 * Returns a mutation from a barcode to a meal draft at its last logged portion, or to null for an
 * unknown barcode. The user's own foods, and products scanned before, are found offline too.
 */
export function useBarcodeLookup() {
  const api = useApi();
  const queryClient = useQueryClient();
  const recordStore = useRecordStore();

  async function fetchProduct(barcode) {
    const queryKey = ['product', getBarcodeKey(barcode)];
    const queryFn = () => api.get(`/foods/barcode/${barcode}`);
    try {
      return await queryClient.fetchQuery({
        queryKey,
        queryFn,
        retry: false,
        meta: { isPersisted: true },
      });
    } catch (error) {
      if (error.code === 'not_found') return null;
      const cachedProduct = queryClient.getQueryData(queryKey);
      if (!cachedProduct) throw error;
      return cachedProduct;
    }
  }

  async function lookUpBarcode(barcode) {
    const { customFoods, recentFoods } = await readOwnFoods(recordStore);
    const food = findCustomFood(customFoods, barcode) ?? (await fetchProduct(barcode));
    if (!food) return null;

    const draft = createFoodDraft(food, 'barcode');
    const lastGrams = recentFoods.find(({ name }) => name === draft.name)?.grams;
    return lastGrams ? { ...draft, ...scaleNutrients(draft.basis, lastGrams) } : draft;
  }

  return useMutation({ mutationFn: lookUpBarcode });
}
