import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import {
  Button,
  Card,
  DetailHeader,
  Notice,
  PageHeading,
  Screen,
  Text,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatDay } from '../../../shared/utils/days';
import { useUnits } from '../../profile';
import { useExercisesById } from '../../programs';
import { SessionExerciseList, SessionStats } from '../../sessions';
import { ClientGate } from '../components/client-detail/ClientGate';
import { FeedbackSheet } from '../components/client-detail/FeedbackSheet';
import { QueryFallback } from '../components/QueryFallback';
import { useLinkData } from '../hooks/useLinkData';

function SessionReport({ detail: { session, sets, customExercises } }) {
  const units = useUnits();
  const exercisesById = useExercisesById(customExercises);

  return (
    <>
      <PageHeading title={session.title} message={formatDay(session.date, 'dddd, D MMMM YYYY')} />
      {session.status === 'in_progress' && <Notice message="This workout is still in progress." />}
      {session.isReducedLoad && (
        <Notice
          color={colors.amber}
          message="This was a lighter session, for a deload week or low readiness."
        />
      )}
      <SessionStats session={session} units={units} />
      {Boolean(session.notes) && (
        <Card>
          <Text>{session.notes}</Text>
        </Card>
      )}
      <SessionExerciseList sets={sets} exercisesById={exercisesById} units={units} />
    </>
  );
}

function ClientSession({ client: { linkId, name }, sessionId }) {
  const query = useLinkData(linkId, `sessions/${sessionId}`);
  const [isWritingFeedback, setIsWritingFeedback] = useState(false);
  const header = <DetailHeader title={name} />;

  if (!query.data || query.error?.status === 404) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={query}
          title="Couldn't load this workout"
          heights={[80, 70, 200, 200]}
        />
      </Screen>
    );
  }

  const footer = (
    <Button label="Give feedback" icon={MessageCircle} onPress={() => setIsWritingFeedback(true)} />
  );
  return (
    <Screen header={header} footer={footer}>
      <SessionReport detail={query.data} />
      {isWritingFeedback && (
        <FeedbackSheet
          linkId={linkId}
          session={query.data.session}
          onClose={() => setIsWritingFeedback(false)}
        />
      )}
    </Screen>
  );
}

export function ClientSessionScreen({ route }) {
  return <ClientGate component={ClientSession} {...route.params} />;
}
