import { Notice } from '../../../shared/components';
import { ProgramEditor, ProgramFallbackScreen } from '../../programs';
import { ClientGate } from '../components/client-detail/ClientGate';
import { useClientProgram, useSaveAssignedProgram } from '../hooks/useClientProgram';

function ClientProgramEditor({ client: { linkId, name } }) {
  const { query, progress } = useClientProgram(linkId);
  const saveProgram = useSaveAssignedProgram(linkId);

  // The editor copies its first program into the draft, so it waits for a fresh one.
  if (!query.isFetchedAfterMount) return <ProgramFallbackScreen isPending />;
  if (!progress) return <ProgramFallbackScreen />;
  return (
    <ProgramEditor
      program={progress.program}
      lockedDayIds={Object.keys(progress.sessionsByDayId)}
      foreignExercises={query.data.customExercises}
      initialWeek={progress.nextDay?.week}
      saveLabel="Save and send"
      onSave={saveProgram}
    >
      <Notice message={`This changes only the copy that ${name} has. Their progress stays.`} />
    </ProgramEditor>
  );
}

export function ClientProgramEditorScreen({ route }) {
  return <ClientGate component={ClientProgramEditor} {...route.params} />;
}
