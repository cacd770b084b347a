import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Stack } from './layout';
import { Text } from './Text';

/** The large question or title at the top of a form, with one sentence beneath. */
export function PageHeading({ title, message }) {
  return (
    <Stack gap="sm" style={styles.heading}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {Boolean(message) && <Text>{message}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.md } });
