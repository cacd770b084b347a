import { clamp, mapValues, round, unescape } from 'lodash-es';
import { toGtin } from '../barcodes.js';

const BARCODE_PATTERN = /^\d{6,14}$/;
const KJ_PER_KCAL = 4.184;
const MAX_KCAL_PER_100G = 902;
// Labels round each macro, so an honest total can exceed 100 g slightly.
const MAX_MACRO_TOTAL_G = 105;
const MAX_SERVING_GRAMS = 5000;
const MAX_NAME_LENGTH = 140;
const MAX_BRAND_LENGTH = 50;
// Below every unbranded generic food. Migration 007 splits the product indexes at the minimum.
const POPULARITY = { min: -2, max: -0.5 };
const SCAN_COUNT_RANGE = { min: 5, max: 5000 };

function cleanText(value, maxLength) {
  if (typeof value !== 'string') return '';
  const text = unescape(value)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return text.slice(0, maxLength).toWellFormed();
}

/** The dump holds numbers as numbers or as text. Returns undefined for anything else. */
function parseAmount(value) {
  const amount = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return Number.isFinite(amount) ? amount : undefined;
}

/** Reads the amount of `name` in 100 g or 100 ml, from the newer layout or the older one. */
function readNutrient({ nutrition, nutriments }, name) {
  const { per, nutrients } = nutrition?.aggregated_set ?? {};
  const aggregatedValue = ['100g', '100ml'].includes(per) ? nutrients?.[name]?.value : undefined;
  return parseAmount(aggregatedValue ?? nutriments?.[`${name}_100g`]);
}

function readPer100g(product) {
  const energyKj = readNutrient(product, 'energy-kj') ?? readNutrient(product, 'energy');
  return {
    kcal: readNutrient(product, 'energy-kcal') ?? energyKj / KJ_PER_KCAL,
    protein: readNutrient(product, 'proteins'),
    carbs: readNutrient(product, 'carbohydrates'),
    fat: readNutrient(product, 'fat'),
  };
}

function isPlausible({ kcal, protein, carbs, fat }) {
  return (
    Math.min(kcal, protein, carbs, fat) >= 0 &&
    kcal <= MAX_KCAL_PER_100G &&
    Math.max(protein, carbs, fat) <= 100 &&
    protein + carbs + fat <= MAX_MACRO_TOTAL_G
  );
}

function readName(product) {
  const names = [
    product.product_name,
    product.product_name_en,
    product[`product_name_${product.lang}`],
  ];
  return names.map((name) => cleanText(name, MAX_NAME_LENGTH)).find(Boolean);
}

function readPortions(product) {
  const grams = round(parseAmount(product.serving_quantity), 1);
  return grams >= 1 && grams <= MAX_SERVING_GRAMS ? [{ label: '1 serving', grams }] : [];
}

/** Maps the number of people who scanned the product onto POPULARITY, logarithmically. */
function estimatePopularity(product) {
  const { min, max } = SCAN_COUNT_RANGE;
  const scanCount = clamp(parseAmount(product.unique_scans_n) ?? 0, min, max);
  const fraction = Math.log(scanCount / min) / Math.log(max / min);
  return POPULARITY.min + fraction * (POPULARITY.max - POPULARITY.min);
}

/** Returns `{ food }` for an Open Food Facts `product`, or `{ skipReason }`. */
export function parseProduct(product) {
  const barcode = String(product?.code);
  if (!BARCODE_PATTERN.test(barcode)) return { skipReason: 'invalid_barcode' };
  const name = readName(product);
  if (!name) return { skipReason: 'missing_name' };
  const per100g = mapValues(readPer100g(product), (amount) => round(amount, 2));
  if (!Object.values(per100g).every(Number.isFinite)) return { skipReason: 'missing_nutrients' };
  if (!isPlausible(per100g)) return { skipReason: 'implausible_nutrients' };

  const [brand] = cleanText(product.brands, MAX_BRAND_LENGTH).split(',');
  return {
    food: {
      id: toGtin(barcode),
      source: 'open_food_facts',
      barcode,
      name,
      brand: brand.trim() || null,
      per100g,
      portions: readPortions(product),
      popularity: estimatePopularity(product),
    },
  };
}
