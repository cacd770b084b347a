import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import {
  Button,
  DetailHeader,
  DiscardGuard,
  Row,
  Screen,
  Skeleton,
} from '../../../shared/components';
import { useLeaveAfterSave } from '../../../shared/hooks/useLeaveAfterSave';
import { useToday } from '../../../shared/hooks/useToday';
import { OvernightMeasurements } from '../components/OvernightMeasurements';
import { RatingSlider } from '../components/RatingSlider';
import { ScoreGauge } from '../components/ScoreGauge';
import { useCheckInForm } from '../hooks/useCheckInForm';
import { RATING_FIELDS } from '../utils/calculateReadiness';

export function CheckInScreen() {
  const { isPending, hasEdits, checkIn, score, health, editCheckIn, saveCheckIn } =
    useCheckInForm(useToday());
  const { isSaved, saveAndLeave } = useLeaveAfterSave(saveCheckIn);
  const header = <DetailHeader title="Morning check-in" backIcon={X} backLabel="Close" />;

  if (isPending) {
    return (
      <Screen header={header}>
        <Skeleton heights={RATING_FIELDS.map(() => 82)} />
      </Screen>
    );
  }

  const footer = (
    <Row>
      <ScoreGauge score={score} size="small" />
      <Button label="Save check-in" onPress={saveAndLeave} style={styles.saveButton} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      {RATING_FIELDS.map((field) => (
        <RatingSlider
          key={field}
          field={field}
          rating={checkIn[field]}
          onChange={(rating) => editCheckIn({ [field]: rating })}
        />
      ))}
      <OvernightMeasurements checkIn={checkIn} health={health} onChange={editCheckIn} />
      <DiscardGuard hasUnsavedInput={hasEdits && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
