import { useNavigation } from '@react-navigation/native';
import {
  Badge,
  Button,
  Card,
  DetailHeader,
  MedicalAdviceNotice,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { ProgramFallbackScreen } from '../components/ProgramFallbackScreen';
import { ProgramMenu } from '../components/ProgramMenu';
import { ProgramWeeks } from '../components/ProgramWeeks';
import { useProgramActions } from '../hooks/useProgramActions';
import { useProgramProgress } from '../hooks/usePrograms';
import { formatSchedule } from '../utils/formatting';

function PrimaryAction({ progress: { program, nextDay } }) {
  const navigation = useNavigation();
  const { activateProgram, restartProgram } = useProgramActions();

  if (!nextDay) return <Button label="Run it again" onPress={() => restartProgram(program)} />;
  if (program.status !== 'active') {
    return <Button label="Make active" onPress={() => activateProgram(program)} />;
  }
  return (
    <Button
      label="Edit program"
      onPress={() => navigation.navigate('ProgramEditor', { programId: program.id })}
    />
  );
}

export function ProgramDetailScreen({ route }) {
  const { data: progress, isPending } = useProgramProgress(route.params.programId);
  if (!progress) return <ProgramFallbackScreen isPending={isPending} />;

  const { program, doneCount } = progress;
  const isActive = program.status === 'active';
  const header = (
    <DetailHeader>
      <ProgramMenu progress={progress} />
    </DetailHeader>
  );

  return (
    <Screen header={header} footer={<PrimaryAction progress={progress} />}>
      <Stack gap="xs">
        <Text variant="headline" role="heading">
          {program.title}
        </Text>
        <Text variant="metric">{formatSchedule(program)}</Text>
      </Stack>
      <Card>
        <Row>
          <Text variant="bodyStrong" isFlexible>
            {doneCount} of {formatCount(program.days.length, 'workout')} done
          </Text>
          {isActive ? <Badge label="Active" color={colors.green} /> : <Badge label="Not active" />}
        </Row>
        <ProgressBar
          label="Workouts done"
          progress={doneCount / program.days.length}
          color={colors.green}
        />
      </Card>
      <ProgramWeeks progress={progress} />
      {program.source === 'ai' && <MedicalAdviceNotice />}
    </Screen>
  );
}
