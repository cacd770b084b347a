import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  ListRow,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../../../shared/components';
import { colors, getDayAccent } from '../../../../shared/theme';
import { useAccount } from '../../../auth';
import { DayDisc, formatWeekLabel, listWeekDays } from '../../../programs';
import { useClientProgram } from '../../hooks/useClientProgram';
import { QueryFallback } from '../QueryFallback';

function DayStatusRow({ day, status }) {
  return (
    <Row accessible role="group" aria-label={`${day.title}, ${status}`}>
      <DayDisc dayNumber={day.day} size={30} />
      <Text variant="bodyStrong" numberOfLines={1} isFlexible>
        {day.title}
      </Text>
      {status === 'done' && <CircleCheck size={20} color={colors.green} />}
      {status === 'next' && <Badge label="Next" color={getDayAccent(day.day)} />}
      {status === 'skipped' && <Badge label="Skipped" />}
    </Row>
  );
}

function ProgressSummary({ progress: { program, nextDay, doneCount, statusByDayId } }) {
  return (
    <>
      <Stack gap="xs">
        <Row>
          <Text variant="label" isFlexible>
            {nextDay ? formatWeekLabel(program, nextDay.week) : 'Finished'}
          </Text>
          <Text variant="metric">
            {doneCount} of {program.days.length} done
          </Text>
        </Row>
        <Text variant="heading">{program.title}</Text>
      </Stack>
      <ProgressBar
        label="Workouts done"
        progress={doneCount / program.days.length}
        color={colors.green}
      />
      {listWeekDays(program.days, nextDay?.week).map((day) => (
        <DayStatusRow key={day.id} day={day} status={statusByDayId[day.id]} />
      ))}
    </>
  );
}

export function ClientProgramCard({ linkId }) {
  const { navigate } = useNavigation();
  const { userId } = useAccount();
  const { query, progress } = useClientProgram(linkId);

  if (!query.data)
    return <QueryFallback query={query} title="Couldn't load the program" heights={[320]} />;

  const canEdit = progress?.program.assignedById === userId && Boolean(progress.nextDay);
  return (
    <Card isDashed={!progress}>
      {progress ? (
        <ProgressSummary progress={progress} />
      ) : (
        <ListRow
          icon={ClipboardList}
          iconColor={colors.red}
          title="No active program"
          subtitle="Give them one of yours to get started."
          style={styles.emptyRow}
        />
      )}
      <Button
        label={canEdit ? 'Edit remaining days' : 'Assign a program'}
        variant="outline"
        isCompact
        onPress={() => navigate(canEdit ? 'ClientProgramEditor' : 'AssignProgram', { linkId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ emptyRow: { minHeight: 0, paddingVertical: 0 } });
