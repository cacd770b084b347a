import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Row } from '../layout';
import { Text } from '../Text';

// The largest message width that chat-ui allows.
const MAX_MESSAGE_WIDTH = 440;

/** A full-width message under an icon and a `title` in `color`. Other props pass to Card. */
export function ChatCard({ title, icon: Icon, color, children, ...props }) {
  return (
    <Card tint={color} style={styles.card} {...props}>
      <Row gap="sm">
        <Icon size={16} color={color} />
        <Text variant="label" color={color} isFlexible>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: MAX_MESSAGE_WIDTH, maxWidth: '100%', gap: spacing.sm, padding: spacing.md + 2 },
});
