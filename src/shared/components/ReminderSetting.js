import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useServices } from '../hooks/useServices';
import { colors } from '../theme';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { SwitchRow } from './SwitchRow';

/** A switch that turns on only with notification permission. Its children show while it is on. */
export function ReminderSetting({ isOn, onChange, children, ...props }) {
  const { notifications, permissions } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function handleChange(shouldEnable) {
    const isAllowed = !shouldEnable || (await notifications.requestPermission()) === 'granted';
    setIsDenied(!isAllowed);
    if (isAllowed) onChange(shouldEnable);
  }

  return (
    <ListCard>
      <SwitchRow
        icon={Bell}
        iconColor={colors.amber}
        isOn={isOn}
        onChange={handleChange}
        {...props}
      />
      {isDenied && (
        <ListRow
          title="Open Settings"
          titleColor={colors.amber}
          subtitle="Notifications are off for Tercet. Allow them, then try again."
          onPress={permissions.openSettings}
        />
      )}
      {isOn && children}
    </ListCard>
  );
}
