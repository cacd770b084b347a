import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { Chip, Row, SectionHeader, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useDoses } from '../hooks/useDoses';
import { countTakenDoses, groupDosesByTime } from '../utils/doses';

/** Today's doses as chips. Renders nothing when none is planned. */
export function SupplementChecklist({ today }) {
  const { doses, toggleDose } = useDoses(today);
  if (!doses?.length) return null;

  return (
    <>
      <SectionHeader title="Supplements" detail={`${countTakenDoses(doses)}/${doses.length}`} />
      <Row gap="sm" align="flex-start" canWrap>
        {groupDosesByTime(doses).map((group) => (
          <Stack key={group.label} gap="xs" style={styles.group}>
            <Text variant="caption" aria-hidden>
              {group.label}
            </Text>
            <Row gap="sm" canWrap>
              {group.doses.map((dose) => (
                <Chip
                  key={dose.id}
                  label={dose.name}
                  role="checkbox"
                  aria-label={`${dose.name}, ${dose.time}`}
                  aria-checked={dose.isTaken}
                  icon={dose.isTaken ? CircleCheck : Circle}
                  iconColor={dose.isTaken ? colors.green : colors.textTertiary}
                  onPress={() => toggleDose(dose)}
                />
              ))}
            </Row>
          </Stack>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ group: { maxWidth: '100%' } });
