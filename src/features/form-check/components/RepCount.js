import { useWindowDimensions } from 'react-native';
import { Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';

// The digits are about 17 mm high on a 6-inch phone, which is legible from three metres.
const FONT_SIZE_PER_WINDOW_HEIGHT = 0.17;

export function RepCount({ count, exerciseName }) {
  const fontSize = Math.round(useWindowDimensions().height * FONT_SIZE_PER_WINDOW_HEIGHT);
  return (
    <Stack gap="none" accessible role="status" aria-label={formatCount(count, 'rep')}>
      <Text
        variant="title"
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: 1.1 * fontSize }}
      >
        {count}
      </Text>
      <Text variant="label" color={colors.textPrimary} align="center" numberOfLines={1}>
        {count === 1 ? 'Rep' : 'Reps'} · {exerciseName}
      </Text>
    </Stack>
  );
}
