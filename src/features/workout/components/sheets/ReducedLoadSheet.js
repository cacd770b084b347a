import Moon from 'lucide-react-native/icons/moon';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ListCard,
  Row,
  Sheet,
  showToast,
  Skeleton,
  Text,
} from '../../../../shared/components';
import { colors, fonts, radius, sizes } from '../../../../shared/theme';
import { useWorkoutContext } from '../../hooks/useWorkoutContext';
import { comparePlans } from '../../utils/comparePlans';
import { MOBILITY_PLAN, reducePlan } from '../../utils/plans';

function ChangeRow({ change: { label, oldValue, value, unit } }) {
  return (
    <Row accessible style={styles.row}>
      <Text variant="bodyStrong" numberOfLines={1} isFlexible>
        {label}
      </Text>
      <Text variant="metric" style={styles.values}>
        {oldValue} →{' '}
        <Text variant="metric" style={[styles.values, styles.newValue]}>
          {unit ? `${value} ${unit}` : value}
        </Text>
      </Text>
    </Row>
  );
}

/** Offers a lighter version of `plan`. `onStart` receives the plan that the user chooses. */
export function ReducedLoadSheet({ plan, advice, onStart, onClose }) {
  const context = useWorkoutContext();
  const reducedPlan = reducePlan(plan);

  function chooseRest() {
    onClose();
    showToast({ message: `Rest well. ${plan.title} will be here when you're ready.` });
  }

  return (
    <Sheet
      label={`Readiness ${advice.score}`}
      labelColor={colors.amber}
      title="Go lighter today?"
      onClose={onClose}
    >
      <Text>{advice.reason} This keeps the habit and changes today only.</Text>
      {context ? (
        <ListCard style={styles.changes}>
          {comparePlans(plan, reducedPlan, context).map((change, index) => (
            <ChangeRow key={index} change={change} />
          ))}
        </ListCard>
      ) : (
        <Skeleton heights={[4 * sizes.touchTarget]} />
      )}
      <Button label="Start lighter" color={colors.amber} onPress={() => onStart(reducedPlan)} />
      {advice.shouldOfferRecovery && (
        <Row gap="sm">
          <Chip
            label="Mobility"
            icon={PersonStanding}
            onPress={() => onStart(MOBILITY_PLAN)}
            style={styles.recoveryOption}
          />
          <Chip label="Rest today" icon={Moon} onPress={chooseRest} style={styles.recoveryOption} />
        </Row>
      )}
      <Button label="Start as planned" variant="outline" onPress={() => onStart(plan)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  changes: { borderWidth: 0, borderRadius: radius.row, backgroundColor: colors.inset },
  row: { minHeight: sizes.touchTarget },
  values: { fontSize: 13 },
  newValue: { fontFamily: fonts.monoBold, color: colors.textPrimary },
  recoveryOption: { flex: 1 },
});
