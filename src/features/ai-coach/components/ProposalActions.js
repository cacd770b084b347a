import { StyleSheet } from 'react-native';
import { Badge, Button, Row } from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';
import { useSetProposalStatus } from '../hooks/useChatTurns';

const BADGES_BY_STATUS = {
  applied: { label: 'Applied', color: colors.green },
  dismissed: { label: 'Dismissed' },
};

/** The buttons or the outcome of a proposal. `applyChange` resolves to null when it fails. */
export function ProposalActions({ turn: { id, proposal }, canDismiss, applyChange }) {
  const { mutate: setStatus, isPending } = useSetProposalStatus(id);

  async function applyProposal() {
    if (await applyChange()) setStatus('applied');
  }

  if (proposal.status !== 'pending') {
    return (
      <Row style={styles.actions}>
        <Badge {...BADGES_BY_STATUS[proposal.status]} />
      </Row>
    );
  }

  const buttonProps = { isCompact: true, isDisabled: isPending, style: styles.button };
  return (
    <Row gap="sm" style={styles.actions}>
      {canDismiss && (
        <Button
          label="Dismiss"
          variant="outline"
          onPress={() => setStatus('dismissed')}
          {...buttonProps}
        />
      )}
      <Button label="Apply" color={colors.green} onPress={applyProposal} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.xs }, button: { flex: 1 } });
