import {
  Button,
  ErrorState,
  ListCard,
  ListRow,
  SectionHeader,
  Skeleton,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { colors } from '../../../shared/theme';
import { formatRelativeDay, getLocalDay } from '../../../shared/utils/days';
import { formatCount } from '../../../shared/utils/numbers';
import { usePastImports } from '../hooks/useImportRequests';
import { describeDateRange, SOURCE_NAMES } from '../utils/descriptions';

export function PastImportList({ onUndo }) {
  const today = useToday();
  const { data: workoutImports, isPending, error, refetch } = usePastImports();

  function renderImport(workoutImport) {
    const { id, source, sessionCount, createdAt } = workoutImport;
    const title = `${formatCount(sessionCount, 'workout')} from ${SOURCE_NAMES[source]}`;
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={`${describeDateRange(workoutImport)}\nImported: ${formatRelativeDay(getLocalDay(createdAt), today)}`}
        accessory={
          <Button
            label="Undo"
            aria-label={`Undo ${title}`}
            variant="plain"
            color={colors.red}
            onPress={() => onUndo(workoutImport)}
          />
        }
      />
    );
  }

  if (isPending) return <Skeleton heights={[84]} />;
  if (!workoutImports)
    return <ErrorState title="Couldn't load past imports" error={error} onRetry={refetch} />;
  if (workoutImports.length === 0) return null;
  return (
    <>
      <SectionHeader title="Past imports" />
      <ListCard>{workoutImports.map(renderImport)}</ListCard>
    </>
  );
}
