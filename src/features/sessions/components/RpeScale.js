import clamp from 'lodash/clamp';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, Touchable } from '../../../shared/components';
import { colors, fonts, radius, sizes, spacing } from '../../../shared/theme';
import { LIMITS } from '../../../shared/utils/limits';

const RPE_STEP = 0.5;
const INITIAL_RPE = 8;
const RPE_DESCRIPTIONS = new Map([
  [6, '4 reps left in the tank'],
  [6.5, '3 or 4 reps left'],
  [7, '3 reps left in the tank'],
  [7.5, '2 or 3 reps left'],
  [8, '2 reps left in the tank'],
  [8.5, '1 or 2 reps left'],
  [9, '1 rep left in the tank'],
  [9.5, 'Maybe 1 rep left'],
  [10, 'Nothing left'],
]);
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** An optional RPE. `targetRpe` is outlined but never selected, and a second tap clears. */
export function RpeScale({ rpe, targetRpe, onChange }) {
  const description = RPE_DESCRIPTIONS.get(rpe) ?? 'Optional';

  function adjustRpe({ nativeEvent }) {
    if (!rpe) return onChange(targetRpe ?? INITIAL_RPE);
    const nextRpe = rpe + (nativeEvent.actionName === 'increment' ? RPE_STEP : -RPE_STEP);
    return onChange(nextRpe < LIMITS.rpe.min ? null : clamp(nextRpe, LIMITS.rpe.max));
  }

  function renderStep(value) {
    const isSelected = value === rpe;
    return (
      <Touchable
        key={value}
        role="none"
        accessible={false}
        tabIndex={-1}
        haptic="selection"
        onPress={() => onChange(isSelected ? null : value)}
        style={[styles.step, value === targetRpe && styles.target, isSelected && styles.selected]}
      >
        <Text
          variant="metric"
          allowFontScaling={false}
          style={[Number.isInteger(value) && styles.wholeNumber, isSelected && styles.selectedText]}
        >
          {value}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="xs">
      <Row gap="sm" style={styles.heading}>
        <Text variant="label">Effort · RPE</Text>
        <Text variant="caption" align="right" numberOfLines={1} isFlexible>
          {description}
        </Text>
      </Row>
      <Row
        gap="none"
        accessible
        role="slider"
        aria-label="RPE"
        aria-valuemin={0}
        aria-valuemax={LIMITS.rpe.max}
        aria-valuenow={Math.floor(rpe ?? 0)}
        aria-valuetext={rpe ? `${rpe}, ${description}` : 'Not set'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustRpe}
        style={styles.track}
      >
        {[...RPE_DESCRIPTIONS.keys()].map(renderStep)}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  track: { borderRadius: radius.inset + 2, backgroundColor: colors.inset },
  step: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset + 2,
  },
  target: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textTertiary },
  selected: { borderWidth: 0, backgroundColor: colors.textPrimary },
  wholeNumber: { fontSize: 16, color: colors.textSecondary },
  selectedText: { fontFamily: fonts.monoBold, color: colors.background },
});
