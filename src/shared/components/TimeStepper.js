import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import { formatTimeOfDay } from '../formatTimeOfDay';
import { spacing } from '../theme';
import { Row } from './layout';
import { RepeatButton } from './RepeatButton';
import { Text } from './Text';

const TIME_FORMAT = 'HH:mm';
const STEP_MINUTES = 15;

/** A row that steps `time` (HH:mm) by a quarter of an hour. */
export function TimeStepper({ label, time, onChange }) {
  const addMinutes = (minutes) =>
    onChange(moment.utc(time, TIME_FORMAT).add(minutes, 'minutes').format(TIME_FORMAT));
  return (
    <Row gap="sm" style={styles.row}>
      <Text variant="bodyStrong" isFlexible>
        {label}
      </Text>
      <RepeatButton
        label={`${label} earlier`}
        icon={Minus}
        onStep={() => addMinutes(-STEP_MINUTES)}
      />
      <Text variant="numberSmall" aria-live="polite">
        {formatTimeOfDay(moment.utc(time, TIME_FORMAT))}
      </Text>
      <RepeatButton label={`${label} later`} icon={Plus} onStep={() => addMinutes(STEP_MINUTES)} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
