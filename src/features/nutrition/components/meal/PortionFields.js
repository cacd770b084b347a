import uniqBy from 'lodash/uniqBy';
import { useController } from 'react-hook-form';
import { Chip, Row, Stepper } from '../../../../shared/components';
import { useProfile } from '../../../profile';
import {
  getAmountLimit,
  getMealBasis,
  GRAM_PORTION,
  isGramPortion,
  parseAmount,
} from '../../utils/mealSchema';
import { formatGrams, scaleNutrients } from '../../utils/nutrients';
import { NutrientTiles } from '../NutrientTiles';

const OUNCE_PORTION = { label: '1 oz', grams: 28.35 };
const GRAM_STEP = 10;
const PORTION_STEP = 0.5;

function listPortions(meal, units) {
  const unitPortions = units === 'imperial' ? [OUNCE_PORTION] : [];
  return uniqBy([GRAM_PORTION, ...(meal.portions ?? []), ...unitPortions], 'label');
}

/** The amount of `meal` in grams or a household portion, with its live nutrients. */
export function PortionFields({ control, meal }) {
  const portions = listPortions(meal, useProfile().units);
  const { value: amount, onChange: setAmount } = useController({ control, name: 'amount' }).field;
  const { field: portionField, formState } = useController({ control, name: 'portion' });
  const { value: portion, onChange: setPortion } = portionField;
  const basis = getMealBasis(meal);
  const { grams, errorMessage } = parseAmount(basis, { amount, portion });
  const isTypingAmount = amount === '' && !formState.isSubmitted;

  function selectPortion(selectedPortion) {
    setPortion(selectedPortion);
    setAmount(isGramPortion(selectedPortion) ? String(grams ?? meal.grams) : '1');
  }

  return (
    <>
      <NutrientTiles nutrients={grams ? scaleNutrients(basis, grams) : null} />
      <Stepper
        label="Amount"
        text={amount}
        onChangeText={setAmount}
        unit={isGramPortion(portion) ? 'g' : `× ${portion.label}`}
        step={isGramPortion(portion) ? GRAM_STEP : PORTION_STEP}
        min={isGramPortion(portion) ? GRAM_PORTION.grams : PORTION_STEP}
        max={getAmountLimit(basis, portion).max}
        errorMessage={isTypingAmount ? null : errorMessage}
      />
      {portions.length > 1 && (
        <Row gap="sm" canWrap role="radiogroup" aria-label="Unit">
          {portions.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={
                isGramPortion(option) ? 'Grams' : `${option.label} · ${formatGrams(option.grams)}`
              }
              isSelected={option.label === portion.label}
              onPress={() => selectPortion(option)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
