import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Screen, SegmentedControl, Stack } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { ProgressOverview, useHistoryListProps } from '../../history';
import { useActiveProgramProgress } from '../../programs';
import { ProgramSection } from '../components/ProgramSection';
import { TrainHeader } from '../components/TrainHeader';
import { WeekActivityCard } from '../components/WeekActivityCard';

const SECTION_OPTIONS = [
  { value: 'program', label: 'Program' },
  { value: 'history', label: 'History' },
  { value: 'progress', label: 'Progress' },
];

export function TrainScreen() {
  const program = useActiveProgramProgress().data?.program;
  const [section, setSection] = useState('program');

  const historyListProps = useHistoryListProps();
  const header = <TrainHeader label={program?.title ?? 'Your training'} />;
  const overview = (
    <Stack>
      <WeekActivityCard plannedCount={program?.daysPerWeek} />
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
    </Stack>
  );

  const cards = (
    <Stack style={styles.cards}>
      {section === 'program' ? <ProgramSection /> : <ProgressOverview />}
    </Stack>
  );

  // One list serves every section, so that the overview stays mounted when the section changes.
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        ListHeaderComponent={overview}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
        ListFooterComponentStyle={styles.footer}
        {...(section === 'history' ? historyListProps : { data: [], ListFooterComponent: cards })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: { flexGrow: 1 },
  cards: { flexGrow: 1, marginTop: spacing.md },
});
