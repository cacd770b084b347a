import { ReminderSetting, TimeStepper } from '../../../shared/components';
import { useReminderTime } from '../hooks/useReminderTime';

const DEFAULT_TIME = '07:30';

export function CheckInReminderSetting() {
  const { value: time, setValue: setTime } = useReminderTime();
  return (
    <ReminderSetting
      title="Check-in reminder"
      subtitle="Skipped once checked in"
      isOn={time !== null}
      onChange={(isOn) => setTime(isOn ? DEFAULT_TIME : null)}
    >
      <TimeStepper label="Time" time={time} onChange={setTime} />
    </ReminderSetting>
  );
}
