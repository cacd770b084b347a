import { Button, Sheet, Text } from '../../../../shared/components';
import { useServices } from '../../../../shared/hooks/useServices';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

const MESSAGES_BY_STATUS = {
  granted: 'Alerts are on. Tercet tells you when a rest ends, even with the screen off.',
  undetermined: 'Get an alert when a rest ends, even with the screen off.',
  denied: 'Notifications are off for Tercet. The timer still vibrates while the app is open.',
};

export function RestAlertsSheet({ onClose }) {
  const { notifications, permissions, crashReporter } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  return (
    <Sheet title="Rest alerts" onClose={onClose}>
      <Text>{MESSAGES_BY_STATUS[status]}</Text>
      {status === 'undetermined' && <Button label="Turn on alerts" onPress={requestPermission} />}
      {status === 'denied' && <Button label="Open Settings" onPress={permissions.openSettings} />}
      {status === 'granted' && notifications.hasExactAlarmSetting() && (
        <>
          <Text>Android can deliver them late unless Tercet may set alarms and reminders.</Text>
          <Button
            label="Open alarm settings"
            onPress={() => notifications.openExactAlarmSettings().catch(crashReporter.reportError)}
          />
        </>
      )}
    </Sheet>
  );
}
