import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Card, ListCard, ListRow, Skeleton, Text } from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';
import { useDoses } from '../hooks/useDoses';
import { groupDosesByTime } from '../utils/doses';
import { formatDose } from '../utils/options';

/** The doses of `day` as checkboxes, grouped by time. */
export function DoseList({ day }) {
  const { doses, toggleDose } = useDoses(day);

  function renderDose(dose) {
    return (
      <ListRow
        key={dose.id}
        role="checkbox"
        label={`${dose.name}, ${formatDose(dose)}, ${dose.time}`}
        aria-checked={dose.isTaken}
        haptic="selection"
        title={dose.name}
        metric={formatDose(dose)}
        accessory={
          dose.isTaken ? (
            <CircleCheck size={26} color={colors.green} />
          ) : (
            <Circle size={26} color={colors.textTertiary} />
          )
        }
        onPress={() => toggleDose(dose)}
        style={styles.row}
      />
    );
  }

  if (!doses) return <Skeleton heights={[160]} />;
  if (doses.length === 0) {
    return (
      <Card isDashed>
        <Text align="center">Nothing planned for this day.</Text>
      </Card>
    );
  }
  return (
    <ListCard>
      {groupDosesByTime(doses).map((group) => (
        <View key={group.label} style={styles.group}>
          <Text variant="label">{group.label}</Text>
          {group.doses.map(renderDose)}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.sm },
});
