import { StyleSheet, View } from 'react-native';
import { Badge, Stack, Text, Touchable } from '../../../shared/components';
import { colors, radius, sizes, spacing } from '../../../shared/theme';
import { formatFormCheck, formatSet } from '../utils/formatting';

const MARKER_COLORS = { warm_up: colors.amber, drop: colors.violet, failure: colors.red };
const TYPE_NAMES = { warm_up: 'Warm-up set', drop: 'Drop set', failure: 'Failure set' };

/** One set with its `marker` from `getSetMarker`. `isMuted` is for a set that was not performed. */
export function SetRow({ set, marker, exercise, units, isRecord, isMuted, accessory, onPress }) {
  const Container = onPress ? Touchable : View;
  const setText = formatSet(set, exercise, units);
  const captions = [formatFormCheck(set), set.notes].filter(Boolean);
  const label = [
    `${TYPE_NAMES[set.type] ?? `Set ${marker}`}: ${setText}`,
    ...(isRecord ? ['record'] : []),
    ...captions,
  ].join(', ');

  return (
    <Container style={styles.row} {...(onPress && { label, onPress })}>
      <View style={styles.marker}>
        <Text variant="metric" color={MARKER_COLORS[set.type]} allowFontScaling={false}>
          {marker}
        </Text>
      </View>
      <Stack gap="none" isFlexible>
        <Text variant="numberSmall" color={isMuted ? colors.textTertiary : undefined}>
          {setText}
        </Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption">
            {caption}
          </Text>
        ))}
      </Stack>
      {isRecord && <Badge label="Record" color={colors.amber} />}
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingVertical: spacing.xs,
  },
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.selected,
  },
});
