import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, Sheet, showToast, Stack, Text } from '../../../../shared/components';
import { colors, radius, spacing } from '../../../../shared/theme';
import { useResendInvite } from '../../hooks/useInvites';
import { useEndLink } from '../../hooks/useLinks';
import { SEND_INVITE_MESSAGES } from '../../utils/errorMessages';
import { formatExpiry } from '../../utils/formatting';

export function PendingInviteSheet({
  invite: { linkId, inviteEmail, inviteCode, expiresAt },
  onClose,
}) {
  const expiryText = formatExpiry(expiresAt);
  const resending = useResendInvite(linkId, { onSent: onClose });
  const cancellation = useEndLink(linkId, {
    onEnded() {
      onClose();
      showToast({ message: 'Invite cancelled' });
    },
  });

  return (
    <Sheet title="Pending invite" onClose={onClose}>
      <Text>Sent to {inviteEmail}</Text>
      <Stack gap="xs" style={styles.codeFrame}>
        {expiryText && (
          <Text variant="number" align="center" selectable style={styles.code}>
            {inviteCode}
          </Text>
        )}
        <Text variant="caption" align="center">
          {expiryText ?? 'The code has expired. Resend the invite for a new one.'}
        </Text>
      </Stack>
      <ErrorNotice
        error={resending.error ?? cancellation.error}
        messagesByCode={SEND_INVITE_MESSAGES}
      />
      <Button label="Resend invite" isLoading={resending.isPending} onPress={resending.mutate} />
      <Button
        label="Cancel invite"
        variant="plain"
        color={colors.red}
        isLoading={cancellation.isPending}
        onPress={cancellation.mutate}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeFrame: { padding: spacing.lg, borderRadius: radius.row, backgroundColor: colors.inset },
  code: { letterSpacing: 3 },
});
