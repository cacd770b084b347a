import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Card, Notice, Row, Stack, Text } from '../../../shared/components';
import { formatTakenAt } from '../formatTakenAt';
import { ScoreCard } from './ScoreCard';

export function ResultDetails({ questionnaire, assessment, assessments, today }) {
  const {
    title,
    explanation,
    suggestions,
    color = questionnaire.color,
  } = questionnaire.describeResult(assessment.result);

  return (
    <>
      <Card tint={color}>
        <Stack gap="xs">
          <Text variant="label">{formatTakenAt(assessment, today)}</Text>
          <Text variant="headline" role="heading" color={color}>
            {title}
          </Text>
          <Text>{explanation}</Text>
        </Stack>
      </Card>
      <Notice message={questionnaire.caution} />
      <ScoreCard
        questionnaire={questionnaire}
        assessment={assessment}
        assessments={assessments}
        today={today}
      />
      <Card>
        <Text variant="label">Suggestions</Text>
        {suggestions.map((suggestion) => (
          <Row key={suggestion} align="flex-start">
            <Lightbulb size={18} color={color} />
            <Text isFlexible>{suggestion}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
