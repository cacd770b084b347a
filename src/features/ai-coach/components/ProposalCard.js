import { ExerciseSwapCard } from './ExerciseSwapCard';
import { NutritionTargetCard } from './NutritionTargetCard';

const CARDS_BY_TYPE = { nutrition_target: NutritionTargetCard, exercise_swap: ExerciseSwapCard };

/** The proposal of `turn`, as old and new values. `canDismiss` adds a second button. */
export function ProposalCard({ turn, canDismiss = false }) {
  const Card = CARDS_BY_TYPE[turn.proposal.type];
  return <Card turn={turn} canDismiss={canDismiss} />;
}
