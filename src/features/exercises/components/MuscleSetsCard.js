import { useWindowDimensions } from 'react-native';
import { Card, ProgressBar, Row, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatNumber } from '../../../shared/utils/numbers';
import { countSetsByMuscle } from '../utils/countSetsByMuscle';
import { MUSCLE_LABELS } from '../utils/labels';
import { MuscleMap } from './MuscleMap';

const MAP_WIDTH_FRACTION = 0.42;
const MAIN_MUSCLE_SET_FRACTION = 0.5;

/** The muscle map beside the sets of the most trained muscles. `items`: `{ exercise, setCount }`. */
export function MuscleSetsCard({ items, color = colors.red, maxMuscleCount = 5 }) {
  const { width } = useWindowDimensions();
  const muscleSets = countSetsByMuscle(items);
  if (muscleSets.length === 0) return null;

  const maxSetCount = muscleSets[0].setCount;
  const mainMuscleSets = muscleSets.filter(
    ({ setCount }) => setCount > maxSetCount * MAIN_MUSCLE_SET_FRACTION,
  );

  return (
    <Card>
      <Row>
        <MuscleMap
          primaryMuscles={mainMuscleSets.map(({ muscle }) => muscle)}
          secondaryMuscles={muscleSets.map(({ muscle }) => muscle)}
          color={color}
          height={width * MAP_WIDTH_FRACTION}
        />
        <Stack gap="sm" isFlexible>
          {muscleSets.slice(0, maxMuscleCount).map(({ muscle, setCount }) => (
            <Stack key={muscle} gap="xs">
              <Row gap="xs">
                <Text variant="caption" color={colors.textSecondary} numberOfLines={1} isFlexible>
                  {MUSCLE_LABELS[muscle]}
                </Text>
                <Text variant="metric">{formatNumber(setCount, 1)}</Text>
              </Row>
              <ProgressBar
                label={`${MUSCLE_LABELS[muscle]} sets`}
                progress={setCount / maxSetCount}
                color={color}
              />
            </Stack>
          ))}
        </Stack>
      </Row>
      <Text variant="caption">Sets per muscle. Assisting counts as half.</Text>
    </Card>
  );
}
