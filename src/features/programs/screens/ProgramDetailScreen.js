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

export function ProgramDetailScreen({ navigation, route }) {
  const { programId } = route.params;
  const { data: progress, isPending } = useProgramProgress(programId);
  const { activateProgram } = useProgramActions();
  if (!progress) return <ProgramFallbackScreen isPending={isPending} />;

  const { program, doneCount } = progress;
  const isActive = program.status === 'active';
  const header = (
    <DetailHeader>
      <ProgramMenu progress={progress} />
    </DetailHeader>
  );
  const footer = isActive ? (
    <Button
      label="Edit program"
      onPress={() => navigation.navigate('ProgramEditor', { programId })}
    />
  ) : (
    <Button label="Make active" onPress={() => activateProgram(program)} />
  );

  return (
    <Screen header={header} footer={footer}>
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
