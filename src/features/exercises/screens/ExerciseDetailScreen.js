import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import {
  DetailHeader,
  EmptyState,
  Screen,
  SegmentedControl,
  Skeleton,
} from '../../../shared/components';
import { CatalogDownloadState } from '../components/CatalogDownloadState';
import { CATEGORY_STYLES } from '../components/categoryStyles';
import { CustomExerciseMenu } from '../components/CustomExerciseMenu';
import { ExerciseGuide } from '../components/ExerciseGuide';
import { ExerciseHeading } from '../components/ExerciseHeading';
import { ExerciseLog } from '../components/ExerciseLog';
import { useExercises } from '../hooks/useExercises';

const SECTION_OPTIONS = [
  { value: 'guide', label: 'How to' },
  { value: 'records', label: 'Records' },
  { value: 'history', label: 'History' },
];

function MissingExerciseState() {
  const { hasCatalog, isPending } = useExercises();
  if (isPending) return <Skeleton heights={[64, 44, 240, 200]} />;
  if (!hasCatalog) return <CatalogDownloadState />;
  return (
    <EmptyState
      icon={SearchX}
      title="Not in your library"
      message="This exercise hasn't reached your phone. Check again once you're online."
    />
  );
}

export function ExerciseDetailScreen({ route }) {
  const exercise = useExercises().exercisesById[route.params.exerciseId];
  const [section, setSection] = useState('guide');

  if (!exercise) {
    return (
      <Screen header={<DetailHeader />}>
        <MissingExerciseState />
      </Screen>
    );
  }

  const { color } = CATEGORY_STYLES[exercise.category];
  const header = (
    <DetailHeader>{exercise.isCustom && <CustomExerciseMenu exercise={exercise} />}</DetailHeader>
  );
  return (
    <Screen header={header}>
      <ExerciseHeading exercise={exercise} color={color} />
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'guide' ? (
        <ExerciseGuide exercise={exercise} color={color} />
      ) : (
        <ExerciseLog exercise={exercise} section={section} color={color} />
      )}
    </Screen>
  );
}
