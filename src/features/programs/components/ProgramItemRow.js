import { StyleSheet } from 'react-native';
import { Stack, Text, Touchable } from '../../../shared/components';
import { sizes, spacing } from '../../../shared/theme';
import { useUnits } from '../../profile';
import { formatItemTargets } from '../utils/formatting';
import { isInSuperset } from '../utils/programItems';

/** The item at `index` of `items` with its targets. The children follow at the right. */
export function ProgramItemRow({ items, index, exercise, color, onPress, children }) {
  const units = useUnits();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="numberSmall" color={color} aria-hidden>
        {index + 1}
      </Text>
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {exercise.name}
        </Text>
        <Text variant="metric">{formatItemTargets(items[index], units)}</Text>
        {isInSuperset(items, index) && (
          <Text variant="captionStrong" color={color}>
            Superset
          </Text>
        )}
      </Stack>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});
