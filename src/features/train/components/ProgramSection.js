import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Layers from 'lucide-react-native/icons/layers';
import { ListCard, ListRow, Skeleton } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { CoachInboxLink } from '../../coaching';
import { NoProgramState, ProgramWeeks, useActiveProgramProgress } from '../../programs';
import { StartWorkoutButton } from '../../workout';

export function ProgramSection() {
  const navigation = useNavigation();
  const { data: progress, isPending } = useActiveProgramProgress();

  if (isPending) return <Skeleton heights={[95, 95, 95, 95]} />;

  return (
    <>
      {progress ? (
        <ProgramWeeks progress={progress} />
      ) : (
        <ListCard isDashed>
          <NoProgramState title="No active program" />
        </ListCard>
      )}
      <StartWorkoutButton
        label="Start empty workout"
        variant="outline"
        color={colors.textPrimary}
        isCompact
      />
      <CoachInboxLink />
      <ListCard>
        {progress && (
          <ListRow
            icon={ClipboardList}
            iconColor={colors.green}
            title="Manage program"
            subtitle="Edit, restart or archive"
            onPress={() => navigation.navigate('ProgramDetail', { programId: progress.program.id })}
          />
        )}
        <ListRow
          icon={Layers}
          iconColor={colors.blue}
          title="All programs"
          subtitle="Switch to a saved one"
          onPress={() => navigation.navigate('Programs')}
        />
      </ListCard>
    </>
  );
}
