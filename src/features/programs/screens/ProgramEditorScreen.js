import { useState } from 'react';
import { ListCard, SwitchRow } from '../../../shared/components';
import { ProgramEditor } from '../components/ProgramEditor';
import { ProgramFallbackScreen } from '../components/ProgramFallbackScreen';
import { useProgramActions } from '../hooks/useProgramActions';
import { useActiveProgram, useProgramProgress } from '../hooks/usePrograms';

function NewProgramEditor({ isForClient }) {
  const { data: activeProgram } = useActiveProgram();
  const { saveProgram } = useProgramActions();
  const [shouldActivate, setShouldActivate] = useState(!isForClient);
  const activationText = activeProgram ? `Archives ${activeProgram.title}` : 'Shows it on Today';

  function saveNewProgram(program) {
    const status = shouldActivate ? 'active' : 'archived';
    return saveProgram(program, { status, createdAt: new Date().toISOString() });
  }

  return (
    <ProgramEditor onSave={saveNewProgram}>
      <ListCard>
        <SwitchRow
          title="Make it my active program"
          subtitle={shouldActivate ? activationText : 'Off: it waits in All programs'}
          isOn={shouldActivate}
          onChange={setShouldActivate}
        />
      </ListCard>
    </ProgramEditor>
  );
}

function StoredProgramEditor({ programId, week }) {
  const { data: progress, isPending } = useProgramProgress(programId);
  const { saveProgram } = useProgramActions();
  if (!progress) return <ProgramFallbackScreen isPending={isPending} />;

  const { program, nextDay, sessionsByDayId } = progress;
  return (
    <ProgramEditor
      program={program}
      lockedDayIds={Object.keys(sessionsByDayId)}
      initialWeek={week ?? nextDay?.week}
      // The status can change on another phone while the editor is open.
      onSave={(editedProgram) => saveProgram(editedProgram, { status: program.status })}
    />
  );
}

/** Edits the program `programId`, opening at `week`. Without that param it creates a program. */
export function ProgramEditorScreen({ route: { params } }) {
  if (params?.programId) return <StoredProgramEditor {...params} />;
  return <NewProgramEditor isForClient={params?.isForClient} />;
}
