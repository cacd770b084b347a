import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions } from 'react-native';
import {
  Card,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatClock } from '../../../shared/utils/durations';
import { useExerciseSetting } from '../../sessions';
import { formatMuscles } from '../utils/labels';
import { formatEquipment } from './formatEquipment';
import { MuscleMap } from './MuscleMap';

const MAP_WIDTH_FRACTION = 0.46;

function Attribute({ label, labelColor, text }) {
  if (!text) return null;
  return (
    <Stack gap="none">
      <Text variant="label" color={labelColor}>
        {label}
      </Text>
      <Text variant="bodyStrong">{text}</Text>
    </Stack>
  );
}

function StepList({ instructions, color }) {
  const steps = instructions.split('\n').filter((step) => step.trim() !== '');
  if (steps.length === 0) return null;
  return (
    <>
      <SectionHeader title="Steps" />
      <Card>
        {steps.map((step, index) => (
          <Row key={index} align="flex-start">
            <Text variant="numberSmall" color={color}>
              {index + 1}
            </Text>
            <Text color={colors.textPrimary} isFlexible>
              {step}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function ExerciseGuide({ exercise, color }) {
  const { width } = useWindowDimensions();
  const { setting } = useExerciseSetting(exercise.id);
  const { primaryMuscles, secondaryMuscles, commonMistake } = exercise;

  return (
    <>
      <Card>
        <Row>
          <MuscleMap
            primaryMuscles={primaryMuscles}
            secondaryMuscles={secondaryMuscles}
            color={color}
            height={width * MAP_WIDTH_FRACTION}
          />
          <Stack isFlexible>
            <Attribute label="Works" labelColor={color} text={formatMuscles(primaryMuscles)} />
            <Attribute label="Also" text={formatMuscles(secondaryMuscles)} />
            <Attribute label="Needs" text={formatEquipment(exercise.equipment)} />
          </Stack>
        </Row>
      </Card>
      <StepList instructions={exercise.instructions} color={color} />
      {Boolean(commonMistake) && (
        <Card tint={colors.amber}>
          <Row gap="sm">
            <TriangleAlert size={16} color={colors.amber} />
            <Text variant="label" color={colors.amber}>
              Common mistake
            </Text>
          </Row>
          <Text color={colors.textPrimary}>{commonMistake}</Text>
        </Card>
      )}
      <ListCard>
        <ListRow
          title="Rest between sets"
          value={formatClock(setting.restSec ?? exercise.defaultRestSec)}
        />
        {Boolean(setting.note) && <ListRow title="Your note" subtitle={setting.note} />}
      </ListCard>
    </>
  );
}
