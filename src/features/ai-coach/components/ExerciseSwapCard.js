import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Stack, Text } from '../../../shared/components';
import { ChatCard } from '../../../shared/components/chat';
import { colors } from '../../../shared/theme';
import { useExerciseSwap } from '../hooks/useExerciseSwap';
import { ProposalActions } from './ProposalActions';

export function ExerciseSwapCard({ turn, canDismiss }) {
  const { exercise, replacement, applySwap, isPending } = useExerciseSwap(turn.proposal);
  if (isPending) return null;

  return (
    <ChatCard title="Exercise swap" icon={ArrowLeftRight} color={colors.blue}>
      <Stack gap="none">
        <Text>{exercise.name} →</Text>
        <Text variant="subheading">{replacement.name}</Text>
      </Stack>
      <Text variant="caption">In all your remaining workouts.</Text>
      <ProposalActions turn={turn} canDismiss={canDismiss} applyChange={applySwap} />
    </ChatCard>
  );
}
