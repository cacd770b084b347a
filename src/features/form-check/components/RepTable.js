import { StyleSheet } from 'react-native';
import { Card, ProgressBar, Row, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatPercent, formatSeconds } from '../utils/formatMeasures';
import { getRangeColor } from '../utils/getRangeColor';
import { isShortRep } from '../utils/summarizeSet';

function Cell(props) {
  return <Text numberOfLines={1} adjustsFontSizeToFit style={styles.cell} {...props} />;
}

function RepRow({ rep, repNumber, rangeName }) {
  return (
    <Row gap="xs" accessible>
      <Cell variant="numberSmall" color={colors.textTertiary} style={styles.numberCell}>
        {repNumber}
      </Cell>
      <Stack gap="xs" isFlexible>
        <Row gap="sm">
          <Text variant="numberSmall">{formatPercent(rep.romPct)}</Text>
          {isShortRep(rep) && (
            <Text variant="captionStrong" color={colors.amber}>
              Short
            </Text>
          )}
        </Row>
        <ProgressBar
          label={`Rep ${repNumber} ${rangeName}`}
          progress={(rep.romPct ?? 0) / 100}
          color={getRangeColor(rep)}
        />
      </Stack>
      <Cell variant="metric" color={colors.textSecondary} align="right">
        {formatSeconds(rep.loweringSec)}
      </Cell>
      <Cell variant="metric" color={colors.textSecondary} align="right">
        {formatSeconds(rep.liftingSec)}
      </Cell>
    </Row>
  );
}

export function RepTable({ reps, rangeName }) {
  return (
    <Card>
      <Row gap="xs">
        <Cell variant="label" style={styles.numberCell}>
          Rep
        </Cell>
        <Text variant="label" isFlexible>
          {rangeName}
        </Text>
        <Cell variant="label" align="right">
          Down
        </Cell>
        <Cell variant="label" align="right">
          Up
        </Cell>
      </Row>
      {reps.map((rep, index) => (
        <RepRow key={index} rep={rep} repNumber={index + 1} rangeName={rangeName} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { width: 48 }, numberCell: { width: 36 } });
