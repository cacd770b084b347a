import BatteryLow from 'lucide-react-native/icons/battery-low';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../../shared/components';
import { applyOpacity, colors, radius, spacing } from '../../../../shared/theme';

const STYLES_BY_TYPE = {
  unreadMessage: { Icon: MessageCircle, color: colors.blue },
  newCheckIn: { Icon: ClipboardCheck, color: colors.teal },
  lowReadiness: { Icon: BatteryLow, color: colors.amber },
  missedSessions: { Icon: CalendarX, color: colors.red },
};

export function AttentionReasons({ reasons }) {
  if (reasons.length === 0) return null;
  return (
    <Row gap="xs" canWrap>
      {reasons.map(({ type, label }) => {
        const { Icon, color } = STYLES_BY_TYPE[type];
        return (
          <Row key={type} style={[styles.reason, { backgroundColor: applyOpacity(color, 0.12) }]}>
            <Icon size={14} color={color} />
            <Text variant="captionStrong" color={color}>
              {label}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  reason: {
    gap: 6,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
});
