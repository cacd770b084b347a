import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet } from 'react-native';
import { Button, Card, IconTile, Row, Skeleton, Stack, Text } from '../../../shared/components';
import { colors, getDayAccent, spacing } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import {
  formatWeekLabel,
  getTrainingState,
  useActiveProgramProgress,
  useProgramActions,
  useWeekSessions,
} from '../../programs';
import { StartWorkoutButton } from '../../workout';
import { NextDaySummary } from './NextDaySummary';
import { SessionLink } from './SessionLink';

function EmptyWorkoutButton() {
  return (
    <StartWorkoutButton
      label="Start empty workout"
      variant="plain"
      color={colors.textSecondary}
      style={styles.emptyWorkoutButton}
    />
  );
}

function DesignProgramButton({ variant }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Design a program"
      variant={variant}
      isCompact
      onPress={() => navigation.navigate('ProgramDesigner')}
    />
  );
}

/** The frame of every state in which no workout is due. `session` is today's, if there is one. */
function StatusCard({ icon, color, isDashed, title, message, session, children }) {
  return (
    <Card tint={isDashed ? undefined : color} isDashed={isDashed}>
      <Row>
        <IconTile icon={icon} color={color} size={48} />
        <Stack gap="none" isFlexible>
          <Text variant="subheading">{title}</Text>
          <Text>{message}</Text>
        </Stack>
      </Row>
      {session && <SessionLink session={session} />}
      {children}
      <EmptyWorkoutButton />
    </Card>
  );
}

function ReadyCard({ progress }) {
  const { program, nextDay } = progress;
  const accent = getDayAccent(nextDay.day);
  return (
    <Card tint={accent}>
      <NextDaySummary progress={progress} label={formatWeekLabel(program, nextDay.week)} />
      <StartWorkoutButton program={program} day={nextDay} icon={Play} color={accent} isCompact />
      <EmptyWorkoutButton />
    </Card>
  );
}

function NoProgramCard({ session }) {
  return (
    <StatusCard
      icon={Dumbbell}
      color={colors.red}
      isDashed
      title="No plan yet"
      message="Get one built around your goal and equipment."
      session={session}
    >
      <DesignProgramButton variant="outline" />
    </StatusCard>
  );
}

function TrainedTodayCard({ progress, session }) {
  return (
    <StatusCard
      icon={Check}
      color={colors.green}
      title="Trained today"
      message="Now eat well and rest."
      session={session}
    >
      <NextDaySummary progress={progress} label="Up next" titleVariant="subheading" />
    </StatusCard>
  );
}

function WeekCompleteCard({ progress, session }) {
  const { program, nextDay } = progress;
  return (
    <StatusCard
      icon={CalendarCheck}
      color={colors.green}
      title={`Week ${nextDay.week - 1} complete`}
      message="Rest up, or carry on when you feel ready."
      session={session}
    >
      <NextDaySummary
        progress={progress}
        label={formatWeekLabel(program, nextDay.week)}
        titleVariant="subheading"
      />
      {!session && <StartWorkoutButton program={program} day={nextDay} icon={Play} isCompact />}
    </StatusCard>
  );
}

function ProgramCompleteCard({ progress: { program, doneCount }, session }) {
  const { restartProgram } = useProgramActions();
  return (
    <StatusCard
      icon={Trophy}
      color={colors.amber}
      title="Program complete"
      message={`You did ${formatCount(doneCount, 'workout')} of ${program.title}.`}
      session={session}
    >
      <DesignProgramButton />
      <Button
        label="Run it again"
        variant="outline"
        isCompact
        onPress={() => restartProgram(program)}
      />
    </StatusCard>
  );
}

const CARDS_BY_STATE = {
  ready: ReadyCard,
  no_program: NoProgramCard,
  trained_today: TrainedTodayCard,
  week_complete: WeekCompleteCard,
  program_complete: ProgramCompleteCard,
};

export function TrainingCard({ today }) {
  const { data: progress, isPending } = useActiveProgramProgress();
  const { data: weekSessions } = useWeekSessions(today);
  if (isPending || !weekSessions) return <Skeleton heights={[192]} />;

  const StateCard = CARDS_BY_STATE[getTrainingState(progress, weekSessions, today)];
  return (
    <StateCard progress={progress} session={weekSessions.findLast(({ date }) => date === today)} />
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's gap and padding.
  emptyWorkoutButton: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
