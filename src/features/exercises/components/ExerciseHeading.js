import { Badge, Row, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { EXPERIENCE_OPTIONS } from '../../profile';
import { CATEGORY_LABELS } from '../utils/labels';

export function ExerciseHeading({ exercise, color }) {
  const difficultyOption = EXPERIENCE_OPTIONS.find(({ value }) => value === exercise.difficulty);
  return (
    <Stack gap="sm">
      <Text variant="headline" role="heading">
        {exercise.name}
      </Text>
      <Row gap="xs" canWrap>
        <Badge label={CATEGORY_LABELS[exercise.category]} color={color} />
        {difficultyOption && <Badge label={difficultyOption.label} />}
        {exercise.isCustom && <Badge label={exercise.isArchived ? 'Removed' : 'Your exercise'} />}
        {exercise.formCheckEligible && <Badge label="Form check" color={colors.violet} />}
      </Row>
    </Stack>
  );
}
