import { ReminderSetting, TimeStepper } from '../../../shared/components';
import { useReminderSettings } from '../hooks/useReminderSettings';
import { TIME_LABELS, TIMES_OF_DAY } from '../utils/options';

/** The reminder switch, with a clock time for each time of day that one of `items` uses. */
export function SupplementReminderSetting({ items }) {
  const { value: settings, setValue: setSettings } = useReminderSettings();
  const usedTimes = TIMES_OF_DAY.filter((time) => items.some(({ times }) => times.includes(time)));

  function setClockTime(time, clockTime) {
    setSettings({ ...settings, clockTimes: { ...settings.clockTimes, [time]: clockTime } });
  }

  return (
    <ReminderSetting
      title="Reminders"
      subtitle="Skipped once ticked off"
      isOn={settings.isEnabled}
      onChange={(isEnabled) => setSettings({ ...settings, isEnabled })}
    >
      {usedTimes.map((time) => (
        <TimeStepper
          key={time}
          label={TIME_LABELS[time]}
          time={settings.clockTimes[time]}
          onChange={(clockTime) => setClockTime(time, clockTime)}
        />
      ))}
    </ReminderSetting>
  );
}
