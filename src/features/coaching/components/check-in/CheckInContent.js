import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../../../shared/components';
import { colors, radius } from '../../../../shared/theme';
import { formatSignedNumber } from '../../../../shared/utils/numbers';
import { formatQuantity, fromMetric } from '../../../../shared/utils/units';
import { useUnits } from '../../../profile';
import { useIsPhotoPending } from '../../hooks/useCheckInPhotos';
import { ADHERENCE_LABELS } from '../../utils/formatting';
import { CheckInPhoto } from './CheckInPhoto';

function AdherenceMeter({ adherence }) {
  return (
    <Stack gap="xs">
      <Row gap="xs">
        {ADHERENCE_LABELS.map((label, index) => (
          <View key={label} style={[styles.segment, index < adherence && styles.filledSegment]} />
        ))}
      </Row>
      <Text variant="caption">
        {ADHERENCE_LABELS[adherence - 1]} · {adherence} of {ADHERENCE_LABELS.length}
      </Text>
    </Stack>
  );
}

/** The body of a card for a weekly `checkIn`. `previousCheckIn` adds the change in weight. */
export function CheckInContent({ checkIn, previousCheckIn }) {
  const { id, linkId, weightKg, adherence, notes, photoKey } = checkIn;
  const { weightUnit } = useUnits();
  const isPhotoPending = useIsPhotoPending(id);

  return (
    <>
      <Row align="flex-start">
        <Stack gap="sm" isFlexible>
          <Row gap="sm" align="baseline" canWrap>
            <Text variant="number">{formatQuantity(weightKg, weightUnit, 1)}</Text>
            {previousCheckIn && (
              <Text variant="metric">
                {formatSignedNumber(fromMetric(weightKg - previousCheckIn.weightKg, weightUnit), 1)}{' '}
                {weightUnit}
              </Text>
            )}
          </Row>
          <AdherenceMeter adherence={adherence} />
        </Stack>
        {Boolean(photoKey) && <CheckInPhoto linkId={linkId} photoKey={photoKey} />}
      </Row>
      {Boolean(notes) && <Text color={colors.textPrimary}>{notes}</Text>}
      {isPhotoPending && <Text variant="caption">Photo waiting to upload</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  filledSegment: { backgroundColor: colors.teal },
});
