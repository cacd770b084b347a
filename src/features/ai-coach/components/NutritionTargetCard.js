import Target from 'lucide-react-native/icons/target';
import { Row, Text } from '../../../shared/components';
import { ChatCard } from '../../../shared/components/chat';
import { colors } from '../../../shared/theme';
import { formatNumber } from '../../../shared/utils/numbers';
import { NUTRIENTS, useSaveNutritionTarget } from '../../nutrition';
import { ProposalActions } from './ProposalActions';

export function NutritionTargetCard({ turn, canDismiss }) {
  const { previousTarget, target } = turn.proposal;
  const saveTarget = useSaveNutritionTarget();

  return (
    <ChatCard title="New daily targets" icon={Target} color={colors.amber}>
      {Object.entries(NUTRIENTS).map(([field, { label, unit, color }]) => (
        <Row key={field} gap="xs" align="baseline" justify="space-between" canWrap>
          <Text variant="captionStrong" color={color}>
            {label}
          </Text>
          <Text variant="metric">
            {formatNumber(previousTarget[field])} →{' '}
            <Text variant="numberSmall">{formatNumber(target[field])}</Text> {unit}
          </Text>
        </Row>
      ))}
      <ProposalActions turn={turn} canDismiss={canDismiss} applyChange={() => saveTarget(target)} />
    </ChatCard>
  );
}
