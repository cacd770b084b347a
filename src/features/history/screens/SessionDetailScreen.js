import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { Button, DetailHeader, IconButton, Screen, Skeleton } from '../../../shared/components';
import { useRecordWriter } from '../../../storage';
import { CatalogDownloadState, useExercises } from '../../exercises';
import { DeletedSessionState, useExerciseSettings, useSession } from '../../sessions';
import { SessionContent } from '../components/SessionContent';
import { SessionSheets } from '../components/SessionSheets';

function PrimaryAction({ detail: { session, sets } }) {
  const navigation = useNavigation();
  const { saveRecord } = useRecordWriter();

  if (session.status === 'in_progress') {
    // Each set updates its session, so `updatedAt` is the time of the last one.
    const completedSession = { ...session, status: 'completed', endedAt: session.updatedAt };
    return (
      <Button label="Finish at last set" onPress={() => saveRecord('sessions', completedSession)} />
    );
  }
  return (
    <Button
      label="Repeat workout"
      icon={Repeat}
      isDisabled={sets.length === 0}
      onPress={() =>
        navigation.navigate('RepeatSession', { sessionId: session.id, date: session.date })
      }
    />
  );
}

export function SessionDetailScreen({ route }) {
  const { data: detail } = useSession(route.params);
  const { data: settingsById } = useExerciseSettings();
  const { exercisesById, hasCatalog, isPending } = useExercises();
  const [sheet, setSheet] = useState(null);

  if (detail === null) {
    return (
      <Screen header={<DetailHeader />}>
        <DeletedSessionState />
      </Screen>
    );
  }
  if (!detail || !settingsById || isPending) {
    return (
      <Screen header={<DetailHeader />}>
        <Skeleton heights={[60, 70, 54, 200, 200]} />
      </Screen>
    );
  }

  // An edit recalculates the volume, which depends on what each exercise's weight means.
  if (!hasCatalog) {
    return (
      <Screen header={<DetailHeader />}>
        <CatalogDownloadState />
      </Screen>
    );
  }

  const header = (
    <DetailHeader>
      {detail.session.status === 'completed' && (
        <IconButton
          icon={Pencil}
          label="Edit workout"
          onPress={() => setSheet({ name: 'session' })}
        />
      )}
    </DetailHeader>
  );
  const sharedProps = { detail, exercisesById, onOpenSheet: setSheet };
  return (
    <Screen header={header} footer={<PrimaryAction detail={detail} />}>
      <SessionContent settingsById={settingsById} {...sharedProps} />
      {sheet && <SessionSheets sheet={sheet} {...sharedProps} />}
    </Screen>
  );
}
