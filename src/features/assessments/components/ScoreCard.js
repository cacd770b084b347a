import { useState } from 'react';
import { Card, Chip, Divider, ProgressBar, Row, Stack, Text } from '../../../shared/components';
import { formatSignedNumber } from '../../../shared/utils/numbers';
import { formatTakenAt } from '../formatTakenAt';
import { listComparableAssessments, listScoreRows } from '../utils/comparison';
import { RadarChart } from './RadarChart';
import { ShareRing } from './ShareRing';

const CHARTS = { radar: RadarChart, ring: ShareRing };

function ScoreBar({ row: { label, score, comparedScore, maxScore, note, color }, unit }) {
  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Text variant="bodyStrong" isFlexible>
          {label}
          {note && <Text variant="caption" color={color}>{`  ${note}`}</Text>}
        </Text>
        {comparedScore !== undefined && (
          <Text variant="metric">
            {score === comparedScore ? 'same' : formatSignedNumber(score - comparedScore)}
          </Text>
        )}
        <Text variant="numberSmall">{`${score}${unit}`}</Text>
      </Row>
      <ProgressBar label={label} progress={score / maxScore} color={color} />
    </Stack>
  );
}

/** The chart and scores of `assessment`, which can be compared with another of `assessments`. */
export function ScoreCard({ questionnaire, assessment, assessments, today }) {
  const [comparedId, setComparedId] = useState(null);
  const comparableAssessments = listComparableAssessments(assessment, assessments);
  const comparedResult = comparableAssessments.find(({ id }) => id === comparedId)?.result;
  const rows = listScoreRows(questionnaire, assessment.result, comparedResult);
  const Chart = CHARTS[questionnaire.chartType];

  return (
    <Card>
      {comparableAssessments.length > 0 && (
        <>
          <Text variant="label">Compare with</Text>
          <Row gap="sm" canWrap role="group" aria-label="Compare with">
            {comparableAssessments.map((other) => (
              <Chip
                key={other.id}
                label={formatTakenAt(other, today)}
                isSelected={other.id === comparedId}
                onPress={() => setComparedId(other.id === comparedId ? null : other.id)}
              />
            ))}
          </Row>
          <Divider />
        </>
      )}
      {Chart && <Chart rows={rows} color={questionnaire.color} />}
      {rows.map((row) => (
        <ScoreBar key={row.key} row={row} unit={questionnaire.scoreUnit} />
      ))}
    </Card>
  );
}
