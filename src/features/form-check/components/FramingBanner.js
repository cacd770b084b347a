import Camera from 'lucide-react-native/icons/camera';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card, IconTile, Text } from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';
import { LIFT_GUIDES } from '../utils/liftGuides';

function getBanner(status, guide) {
  const warning = { color: colors.amber, title: 'Step back into frame' };
  return {
    starting: { icon: Camera, title: 'Starting the camera', message: guide.placement },
    dark: { ...warning, icon: Lightbulb, message: "It's too dark to count. Add some light" },
    outOfFrame: { ...warning, icon: Scan, message: guide.framing },
    outOfPosition: {
      icon: PersonStanding,
      color: colors.green,
      title: guide.startHint,
      message: "Counting starts when you're in position",
    },
  }[status];
}

/** Says why the counter is not counting. It covers its parent and grows upward. */
export function FramingBanner({ store, liftId }) {
  const status = useStore(store, (state) => state.status);
  if (status === 'counting') return null;

  const { icon, color, title, message } = getBanner(status, LIFT_GUIDES[liftId]);
  return (
    <Card role="alert" style={styles.banner}>
      <IconTile icon={icon} color={color} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {message}.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
