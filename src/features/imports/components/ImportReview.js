import { useState } from 'react';
import { Button, ErrorNotice, Screen } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';
import { useExercises } from '../../exercises';
import { useImportFile } from '../hooks/useImportRequests';
import { applyMappings, replaceMapping } from '../utils/applyMappings';
import { describeImport } from '../utils/descriptions';
import { ExerciseMatches } from './ExerciseMatches';
import { ImportOutcome } from './ImportOutcome';
import { ImportSetting } from './ImportSetting';
import { ReportSummary } from './ReportSummary';
import { UnreadableRowList } from './UnreadableRowList';

/** Shows the dry-run `preview` of `file`, and imports it. A failed import keeps the choices made. */
export function ImportReview({ header, file, preview, formatFields, onChangeFormat, onDone }) {
  const { data: report, isFetching } = preview;
  const { exercisesById } = useExercises();
  const [exerciseMappings, setExerciseMappings] = useState([]);
  const [dumbbellWeight, setDumbbellWeight] = useState('single');
  const importMutation = useImportFile(file);

  if (importMutation.isPending || importMutation.isSuccess) {
    return (
      <ImportOutcome
        mutation={importMutation}
        pendingTitle="Importing your workouts"
        successTitle="Your history is in"
        describeResult={describeImport}
        onDone={onDone}
      />
    );
  }

  const fileExercises = applyMappings(report.exercises, exerciseMappings, exercisesById);
  const footer = (
    <>
      <ErrorNotice error={importMutation.error} />
      <Button
        label={`Import ${formatCount(report.sessionCount, 'workout')}`}
        isLoading={isFetching}
        onPress={() => importMutation.mutate({ ...formatFields, dumbbellWeight, exerciseMappings })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ReportSummary report={report} />
      {Object.entries(report.assumedUnits).map(([field, unit]) => (
        <ImportSetting
          key={field}
          field={field}
          value={formatFields[field] ?? unit}
          onChange={(value) => onChangeFormat(field, value)}
        />
      ))}
      {fileExercises.some(({ loadType }) => loadType === 'per_dumbbell') && (
        <ImportSetting field="dumbbellWeight" value={dumbbellWeight} onChange={setDumbbellWeight} />
      )}
      <UnreadableRowList rows={report.unreadableRows} />
      <ExerciseMatches
        fileExercises={fileExercises}
        onRemap={(mapping) => setExerciseMappings(replaceMapping(exerciseMappings, mapping))}
      />
    </Screen>
  );
}
