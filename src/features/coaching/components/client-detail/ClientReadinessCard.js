import keyBy from 'lodash/keyBy';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  ListCard,
  ListRow,
  Ring,
  Row,
  SegmentedControl,
  Stack,
  Text,
  TimeChart,
} from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { addDays, formatRelativeDay, listDays } from '../../../../shared/utils/days';
import { getReadinessBand, getStepName, RATINGS } from '../../../readiness';
import { useLinkData } from '../../hooks/useLinkData';
import { QueryFallback } from '../QueryFallback';

const SCORE_DOMAIN = { min: 0, max: 100 };
const RANGE_OPTIONS = [7, 28, 90].map((value) => ({ value, label: `${value} days` }));
const SERIES = ['line', 'dots'].map((type) => ({ key: 'score', color: colors.teal, type }));

function LatestReadiness({ checkIn, today }) {
  const { label, color } = getReadinessBand(checkIn.readiness);
  return (
    <>
      <Row>
        <Ring
          progress={checkIn.readiness / SCORE_DOMAIN.max}
          size={60}
          strokeWidth={6}
          color={color}
          isGauge
        >
          <Text variant="number">{checkIn.readiness}</Text>
        </Ring>
        <Stack gap="none" isFlexible>
          <Text variant="label">Readiness · {formatRelativeDay(checkIn.date, today)}</Text>
          <Text variant="heading" color={color}>
            {label}
          </Text>
        </Stack>
      </Row>
      <Row gap="xs" canWrap>
        {Object.entries(RATINGS).map(([field, rating]) => (
          <Stack key={field} gap="none" style={styles.rating}>
            <Text variant="caption">{rating.shortLabel ?? rating.label}</Text>
            <Text variant="captionStrong">{getStepName(field, checkIn[field])}</Text>
          </Stack>
        ))}
      </Row>
    </>
  );
}

function ReadinessTrend({ checkIns, today }) {
  const [dayCount, setDayCount] = useState(28);
  const checkInsByDay = keyBy(checkIns, 'date');
  const points = listDays(addDays(today, 1 - dayCount), today).map((day) => ({
    day,
    score: checkInsByDay[day]?.readiness ?? null,
  }));

  return (
    <>
      {points.some(({ score }) => score !== null) ? (
        <TimeChart
          label={`Readiness over ${dayCount} days`}
          caption="Daily score"
          points={points}
          series={SERIES}
          formatReadout={({ score }) => score ?? 'no score'}
          yDomain={SCORE_DOMAIN}
          height={150}
        />
      ) : (
        <Text align="center">No scores in the last {dayCount} days.</Text>
      )}
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </>
  );
}

export function ClientReadinessCard({ linkId, today }) {
  const query = useLinkData(linkId, 'readiness');
  const checkIns = query.data?.items;

  if (!checkIns)
    return <QueryFallback query={query} title="Couldn't load readiness" heights={[380]} />;
  if (checkIns.length === 0) {
    return (
      <ListCard isDashed>
        <ListRow
          icon={Sunrise}
          iconColor={colors.amber}
          title="No readiness yet"
          subtitle="It starts with their morning check-in."
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <LatestReadiness checkIn={checkIns[0]} today={today} />
      <ReadinessTrend checkIns={checkIns} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({ rating: { flexGrow: 1 } });
