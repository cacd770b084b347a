import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text, Touchable } from '../../../shared/components';
import { useServices } from '../../../shared/hooks/useServices';
import { applyOpacity, colors, radius, sizes, spacing } from '../../../shared/theme';
import { useLocalValue } from '../../../storage';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Offers the notification permission during a rest and then, once, Android's exact alarms. */
export const RestAlertPrompt = memo(function RestAlertPrompt({ isResting }) {
  const { notifications, crashReporter } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  const {
    value: isDismissed,
    isPending,
    setValue: setIsDismissed,
  } = useLocalValue('isRestAlertPromptDismissed');

  function openExactAlarmSettings() {
    setIsDismissed(true);
    notifications.openExactAlarmSettings().catch(crashReporter.reportError);
  }

  const prompts = {
    undetermined: { label: 'Alert me when rest ends', onPress: requestPermission },
    granted: notifications.hasExactAlarmSetting() && {
      label: 'Allow alarms, so alerts are on time',
      onPress: openExactAlarmSettings,
    },
  };
  const prompt = prompts[status];
  if (!isResting || !prompt || isPending || isDismissed) return null;

  return (
    <Row gap="none" style={styles.prompt}>
      <Touchable {...prompt} style={styles.action}>
        <BellRing size={18} color={colors.teal} />
        <Text variant="captionStrong" color={colors.teal} isFlexible>
          {prompt.label}
        </Text>
      </Touchable>
      <IconButton
        icon={X}
        label="Not now"
        color={colors.textTertiary}
        isPlain
        onPress={() => setIsDismissed(true)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  prompt: { borderRadius: radius.row, backgroundColor: applyOpacity(colors.teal, 0.1) },
  action: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.md + 2,
  },
});
