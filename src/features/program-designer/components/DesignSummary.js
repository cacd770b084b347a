import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Badge, Notice, Row, StatTile, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';

function describeRulesMethod({ preferenceText }) {
  const preferenceNote = preferenceText ? " Your written preferences weren't used." : '';
  return `Built from Tercet's training rules, without AI.${preferenceNote}`;
}

export function DesignSummary({ design }) {
  const { title, weeks, daysPerWeek, request, reasoning, method, isSample } = design;
  const healthReason = reasoning.find(({ topic }) => topic === 'health');
  return (
    <>
      <Row>
        <Text variant="headline" role="heading" isFlexible>
          {title}
        </Text>
        {isSample && <Badge label="Sample" color={colors.teal} />}
      </Row>
      <Row gap="sm">
        <StatTile value={weeks} label="Weeks" />
        <StatTile value={daysPerWeek} label="Days" />
        <StatTile value={`~${request.sessionMinutes}`} label="Minutes" />
      </Row>
      {healthReason && (
        <Notice role="alert" icon={Stethoscope} color={colors.amber} message={healthReason.text} />
      )}
      {method === 'rules' && <Notice message={describeRulesMethod(request)} />}
    </>
  );
}
