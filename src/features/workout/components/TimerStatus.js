import { Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { isTimerRunning } from '../utils/selectors';
import { RemainingTime } from './ClockTexts';

/** The timer in one line, for wherever its ring is not shown. */
export function TimerStatus({ timer }) {
  if (!isTimerRunning(timer)) {
    return (
      <Text variant="numberSmall" color={colors.green}>
        Rest over
      </Text>
    );
  }
  return (
    <Text variant="numberSmall">
      {timer.completion ? 'Go ' : 'Rest '}
      <RemainingTime timer={timer} />
    </Text>
  );
}
