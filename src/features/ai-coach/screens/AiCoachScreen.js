import { Screen } from '../../../shared/components';
import { useTier } from '../../subscription';
import { CoachChat } from '../components/CoachChat';
import { CoachHeader } from '../components/CoachHeader';
import { CoachLockedState } from '../components/CoachLockedState';

export function AiCoachScreen() {
  const { isPro, isPending } = useTier();
  if (isPro) return <CoachChat />;
  return <Screen header={<CoachHeader />}>{!isPending && <CoachLockedState />}</Screen>;
}
