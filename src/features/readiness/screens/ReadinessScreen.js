import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { DayPager, DetailHeader, IconButton, Screen, Text } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { addDays } from '../../../shared/utils/days';
import { useRecords } from '../../../storage';
import { DayReadiness } from '../components/DayReadiness';
import { PerformanceCard } from '../components/PerformanceCard';
import { TrendCard } from '../components/TrendCard';
import { useScoredCheckIns } from '../hooks/useScoredCheckIns';
import { calculateUsualRange, comparePerformance } from '../utils/readinessHistory';

const HISTORY_DAY_COUNT = 90;

export function ReadinessScreen({ navigation }) {
  const today = useToday();
  const [day, setDay] = useState(today);
  const { data: checkIns } = useScoredCheckIns(today, HISTORY_DAY_COUNT);
  const { data: sessions } = useRecords('sessions', { from: addDays(today, -HISTORY_DAY_COUNT) });
  const usualRange = checkIns && calculateUsualRange(checkIns);
  const openCheckIn = day === today ? () => navigation.navigate('CheckIn') : null;

  const header = (
    <DetailHeader title="Readiness">
      {openCheckIn && <IconButton icon={Pencil} label="Edit check-in" onPress={openCheckIn} />}
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <DayPager day={day} today={today} onChange={setDay} />
      <DayReadiness day={day} usualRange={usualRange} onCheckIn={openCheckIn} />
      {checkIns && sessions && (
        <>
          <TrendCard
            checkIns={checkIns}
            sessions={sessions}
            usualRange={usualRange}
            today={today}
          />
          <PerformanceCard comparison={comparePerformance(checkIns, sessions)} />
        </>
      )}
      <Text variant="caption" align="center">
        Readiness reflects how you feel. It is not a diagnosis.
      </Text>
    </Screen>
  );
}
