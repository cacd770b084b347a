import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { formatNumber } from '../utils/numbers';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_HEIGHT = 14;

/** Rounds `value` up to two significant digits. */
function getAxisMaximum(value) {
  const step = Math.max(1, 10 ** (Math.floor(Math.log10(value)) - 1));
  return Math.ceil(value / step) * step;
}

/**
 * Bars for a few periods: `{ key, label, value, readout, color? }`. A tap shows a bar's `readout`
 * in place of `caption`. A labelled line marks `targetValue`, or else the top of the axis.
 */
export function BarChart({ bars, caption, color = colors.green, targetValue = 0, height = 120 }) {
  const [selectedKey, setSelectedKey] = useState(null);
  const selectedBar = bars.find(({ key }) => key === selectedKey);
  const axisMaximum = getAxisMaximum(Math.max(1, targetValue, ...bars.map(({ value }) => value)));
  const getHeight = (value) => (value / axisMaximum) * height;
  const lineValue = targetValue || axisMaximum;
  const lineTop = height - getHeight(lineValue);

  return (
    <Stack>
      <Text
        variant="metric"
        color={selectedBar && colors.textPrimary}
        numberOfLines={1}
        aria-live="polite"
      >
        {selectedBar?.readout ?? caption}
      </Text>
      <Row gap="sm" align="flex-start">
        <View style={[styles.axis, { height }]}>
          <Text
            variant="metric"
            style={[styles.axisLabel, { top: lineTop - AXIS_LABEL_HEIGHT / 2 }]}
          >
            {formatNumber(lineValue)}
          </Text>
          <Text variant="metric" style={styles.axisLabel}>
            0
          </Text>
        </View>
        <Row gap="none" align="flex-start" isFlexible>
          {bars.map((bar) => (
            <Touchable
              key={bar.key}
              label={bar.readout}
              haptic="selection"
              onPress={() => setSelectedKey(bar === selectedBar ? null : bar.key)}
              style={styles.column}
            >
              <View style={[styles.slot, { height }]}>
                <View
                  style={[
                    styles.bar,
                    {
                      height: Math.max(MIN_BAR_HEIGHT, getHeight(bar.value)),
                      backgroundColor: bar.value > 0 ? (bar.color ?? color) : colors.selected,
                    },
                    selectedBar && bar !== selectedBar && styles.dimmed,
                  ]}
                />
              </View>
              <Text variant="metric" align="center" style={[styles.axisLabel, styles.barLabel]}>
                {bar.label}
              </Text>
            </Touchable>
          ))}
          <View style={[styles.line, targetValue > 0 && styles.targetLine, { top: lineTop }]} />
        </Row>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  axisLabel: { fontSize: 11, lineHeight: AXIS_LABEL_HEIGHT },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  slot: { width: '68%', justifyContent: 'flex-end' },
  bar: { borderRadius: 6 },
  barLabel: { width: 60, pointerEvents: 'none' },
  dimmed: { opacity: 0.4 },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  targetLine: { backgroundColor: colors.textTertiary },
});
