import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button, Card, Notice, Row, Stack, Text } from '../../../shared/components';
import { formatTimeOfDay } from '../../../shared/formatTimeOfDay';
import { colors } from '../../../shared/theme';
import { formatDay } from '../../../shared/utils/days';
import { useUnits } from '../../profile';
import {
  findSessionRecords,
  PersonalRecordCards,
  SessionExerciseList,
  SessionStats,
  useTrainingSummary,
} from '../../sessions';
import { buildFollowingSet } from '../utils/sessionEdits';
import { SessionBadges } from './SessionBadges';

function SessionHeading({ session }) {
  return (
    <Stack gap="xs">
      <Text variant="headline" role="heading">
        {session.title}
      </Text>
      <Row gap="sm" canWrap>
        <Text>
          {formatDay(session.date, 'ddd D MMM YYYY')} at {formatTimeOfDay(session.startedAt)}
        </Text>
        <SessionBadges session={session} />
      </Row>
    </Stack>
  );
}

export function SessionContent({ detail, exercisesById, settingsById, onOpenSheet }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { data: summariesById } = useTrainingSummary();
  const { session, sets } = detail;
  const records = summariesById ? findSessionRecords(detail, summariesById, exercisesById) : [];
  // The workout screen owns the sets of a session in progress.
  const isEditable = session.status === 'completed';
  const editProps = isEditable && {
    onSelectSet: (set) => onOpenSheet({ name: 'set', set }),
    onAddSet: (lastSet) => onOpenSheet({ name: 'set', set: buildFollowingSet(lastSet) }),
  };

  return (
    <>
      <SessionHeading session={session} />
      <SessionStats session={session} units={units} />
      {isEditable ? (
        <Card isDashed={!session.notes} onPress={() => onOpenSheet({ name: 'session' })}>
          <Text>{session.notes || 'Add notes'}</Text>
        </Card>
      ) : (
        <Notice message="This workout is still open. Finish it to edit it and to count it in your progress." />
      )}
      <SessionExerciseList
        sets={sets}
        exercisesById={exercisesById}
        settingsById={settingsById}
        units={units}
        records={records}
        onSelectExercise={({ id }) => navigation.navigate('ExerciseDetail', { exerciseId: id })}
        {...editProps}
      />
      <PersonalRecordCards records={records} units={units} settingsById={settingsById} />
      {isEditable && (
        <>
          <Button
            label="Add exercise"
            icon={Plus}
            variant="outline"
            isCompact
            onPress={() => onOpenSheet({ name: 'exercise' })}
          />
          <Button
            label="Delete workout"
            variant="plain"
            color={colors.red}
            onPress={() => onOpenSheet({ name: 'delete' })}
          />
        </>
      )}
    </>
  );
}
