import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader, Skeleton } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { formatDay } from '../../../shared/utils/days';
import { formatCount } from '../../../shared/utils/numbers';
import { usePagedRecords } from '../../../storage';
import { useExercises } from '../../exercises';
import { useUnits } from '../../profile';
import { buildHistoryRows } from '../utils/historyRows';
import { NoSessionsState } from '../components/NoSessionsState';
import { SessionCard } from '../components/SessionCard';

// FlatList paints its first rows in one pass, where FlashList measures them first.
const INITIAL_ROW_COUNT = 6;

/** Returns the FlatList props that list past sessions by month. */
export function useHistoryListProps() {
  const units = useUnits();
  const { exercisesById } = useExercises();
  const { records: sessions, loadMore } = usePagedRecords('sessions');
  const rows = useMemo(() => buildHistoryRows(sessions ?? []), [sessions]);

  function renderRow({ item: row }) {
    if (row.type === 'session') {
      return <SessionCard session={row.session} exercisesById={exercisesById} units={units} />;
    }
    return (
      <View style={styles.section}>
        <SectionHeader
          title={formatDay(row.firstDay, 'MMMM YYYY')}
          detail={formatCount(row.sessionCount, 'workout')}
        />
      </View>
    );
  }

  const emptyContent = sessions ? (
    <NoSessionsState
      icon={CalendarDays}
      title="No workouts yet"
      message="Finished workouts appear here."
    />
  ) : (
    <Skeleton heights={[84, 84, 84]} style={styles.section} />
  );

  return {
    data: rows,
    renderItem: renderRow,
    ListEmptyComponent: emptyContent,
    onEndReached: sessions && loadMore,
    initialNumToRender: INITIAL_ROW_COUNT,
    maxToRenderPerBatch: INITIAL_ROW_COUNT,
  };
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
