import { useState } from 'react';
import { Screen, SegmentedControl, Stack } from '../../../shared/components';
import { HistoryList, ProgressOverview } from '../../history';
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

  if (section === 'history') {
    return (
      <Screen header={header} isScrollable={false}>
        <HistoryList header={overview} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {overview}
      {section === 'program' ? <ProgramSection /> : <ProgressOverview />}
    </Screen>
  );
}
