import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { DetailHeader, IconButton } from '../../../shared/components';
import { useWorkoutState } from '../hooks/useWorkoutStore';
import { ElapsedTime } from './ClockTexts';

export function WorkoutHeader({ onOpenMenu }) {
  const navigation = useNavigation();
  const title = useWorkoutState(({ workout }) => workout?.title);
  const startedAtMs = useWorkoutState(({ workout }) => workout?.startedAtMs);
  return (
    <DetailHeader
      title={title}
      metric={startedAtMs && <ElapsedTime startedAtMs={startedAtMs} />}
      backIcon={ChevronDown}
      backLabel="Minimise"
      onBack={navigation.popToTop}
    >
      {onOpenMenu && <IconButton icon={Ellipsis} label="Workout options" onPress={onOpenMenu} />}
    </DetailHeader>
  );
}
