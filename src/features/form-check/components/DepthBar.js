import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { applyOpacity, colors, radius } from '../../../shared/theme';
import { LIFTS } from '../utils/lifts';
import { isShortRep } from '../utils/summarizeSet';

const MAX_DISPLAYED_PCT = 118;

const convertToHeight = (romPct) => `${(100 * romPct) / MAX_DISPLAYED_PCT}%`;

function selectLiveRomPct({ status, progress }) {
  return status === 'counting' ? clamp(Math.round(100 * progress), 0, MAX_DISPLAYED_PCT) : null;
}

/** Fills in the direction of the lift's first movement. The tick marks the standard. */
export function DepthBar({ store, liftId }) {
  const romPct = useStore(store, selectLiveRomPct);
  if (romPct === null) return null;

  const edge = LIFTS[liftId].startPosition;
  const backgroundColor = isShortRep({ romPct }) ? colors.textPrimary : colors.green;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { [edge]: 0, height: convertToHeight(romPct), backgroundColor }]}
      />
      <View style={[styles.tick, { [edge]: convertToHeight(100) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    alignSelf: 'flex-end',
    width: 16,
    maxHeight: 280,
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.background, 0.7),
  },
  fill: { position: 'absolute', width: 16, minHeight: 16, borderRadius: radius.full },
  tick: {
    position: 'absolute',
    left: -7,
    right: -7,
    height: 2,
    backgroundColor: colors.textPrimary,
  },
});
