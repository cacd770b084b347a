import { StyleSheet } from 'react-native';
import { Card, Ring, Row, Stack, Text } from '../../../../shared/components';
import { colors, spacing } from '../../../../shared/theme';
import { getWeekAdherence } from '../../utils/attention';
import { formatWeekAdherence, getInitials } from '../../utils/formatting';
import { AttentionReasons } from './AttentionReasons';
import { ReadinessSparkline } from './ReadinessSparkline';

export function ClientCard({ client, reasons, today, onPress }) {
  const adherence = getWeekAdherence(client, today);
  const { doneCount, plannedCount } = adherence;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <Ring
          progress={plannedCount ? doneCount / plannedCount : 0}
          size={48}
          strokeWidth={4}
          color={colors.green}
        >
          <Text variant="captionStrong" aria-hidden allowFontScaling={false}>
            {getInitials(client.name)}
          </Text>
        </Ring>
        <Stack gap="none" isFlexible>
          <Text variant="subheading" numberOfLines={1}>
            {client.name}
          </Text>
          <Text variant="metric">{formatWeekAdherence(adherence)}</Text>
        </Stack>
        <ReadinessSparkline scores={client.recentScores} today={today} />
      </Row>
      <AttentionReasons reasons={reasons} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
