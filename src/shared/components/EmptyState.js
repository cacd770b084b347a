import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { IconTile } from './IconTile';
import { Stack } from './layout';
import { Text } from './Text';

/** An icon, a title and a sentence. The children are the next actions. */
export function EmptyState({ icon, color, title, message, children }) {
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} color={color} size={60} />
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 296,
    paddingVertical: spacing.xl,
  },
  actions: { width: '100%', maxWidth: 280 },
});
