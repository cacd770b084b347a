import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { Text } from '../Text';

const TAIL_RADIUS = 6;

/** A message's `text`, or its children. `hasTail` marks the last message of a group. */
export function ChatBubble({ text, isOwn, hasTail, children }) {
  const tailStyle = isOwn ? styles.ownTail : styles.otherTail;
  return (
    <View style={[styles.bubble, isOwn && styles.own, hasTail && tailStyle]}>
      {children ?? (
        <Text selectable color={isOwn ? colors.background : colors.textPrimary}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  own: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  otherTail: { borderBottomLeftRadius: TAIL_RADIUS },
});
