import { useToday } from '../../../shared/hooks/useToday';
import { getReadinessBand } from '../utils/bands';
import { describeMainCauses } from '../utils/explainReadiness';
import { useScoredCheckIns } from './useScoredCheckIns';

const MIN_TRAINING_SCORE = 25;

/** Returns `{ score, reason, shouldOfferRecovery }` when today's score is low, otherwise null. */
export function useTrainingAdvice() {
  const today = useToday();
  const checkIn = useScoredCheckIns(today).data?.find(({ date }) => date === today);
  if (!checkIn || getReadinessBand(checkIn.score).name !== 'low') return null;
  return {
    score: checkIn.score,
    reason: describeMainCauses(checkIn),
    shouldOfferRecovery: checkIn.score < MIN_TRAINING_SCORE,
  };
}
