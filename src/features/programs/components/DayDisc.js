import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { applyOpacity, colors, getDayAccent, radius } from '../../../shared/theme';

/** The number of a training day on its accent colour. */
export function DayDisc({ dayNumber, size = 44 }) {
  const accent = getDayAccent(dayNumber);
  const boxShadow = `0 2px 12px ${applyOpacity(accent, 0.3)}`;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: accent, boxShadow }]}>
      <Text variant="subheading" color={colors.background}>
        {dayNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
