import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';
import { ListRow } from './ListRow';

/** A ListRow that is one switch, so its whole width is the touch target. */
export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      label={props.title}
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.green },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.textPrimary },
});
