import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';
import { Stack } from './layout';

/** Placeholder blocks with the `heights` of the cards that are loading. */
export function Skeleton({ heights, style }) {
  return (
    <Stack role="progressbar" aria-label="Loading" style={style}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card, backgroundColor: colors.card },
});
