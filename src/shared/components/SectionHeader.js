import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Row } from './layout';
import { Text } from './Text';

/** A section label between cards, with an optional `detail` figure at its right. */
export function SectionHeader({ title, detail }) {
  return (
    <Row style={styles.header}>
      <Text variant="label" role="heading" aria-level={2} isFlexible>
        {title}
      </Text>
      {Boolean(detail) && <Text variant="metric">{detail}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.sm } });
