import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  IconButton,
  ListCard,
  ListRow,
  Screen,
  Skeleton,
  TabHeader,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { colors } from '../../../shared/theme';
import { formatRelativeDay } from '../../../shared/utils/days';
import { AssessmentsLink } from '../../assessments';
import { SupplementsLink } from '../../supplements';
import { BodyEntrySheet } from '../components/BodyEntrySheet';
import { MEASUREMENT_CARD_HEIGHT } from '../components/MeasurementCard';
import { MeasurementOverview } from '../components/MeasurementOverview';
import { MeasurementPicker } from '../components/MeasurementPicker';
import { useLatestReadings } from '../hooks/useLatestReadings';

function describeLastEntry(latestReadings, today) {
  const days = Object.values(latestReadings ?? {}).flatMap((reading) => reading?.day ?? []);
  return days.length > 0
    ? `Last entry ${formatRelativeDay(days.sort().at(-1), today)}`
    : 'Measurements';
}

export function BodyScreen({ navigation }) {
  const today = useToday();
  const { data: latestReadings } = useLatestReadings();
  const [field, setField] = useState('weightKg');
  const [newEntry, setNewEntry] = useState(null);

  function addEntry() {
    setNewEntry({
      date: today,
      weightKg: field === 'weightKg' ? latestReadings?.weightKg?.value : null,
    });
  }

  const header = (
    <TabHeader label={describeLastEntry(latestReadings, today)} title="Body">
      <IconButton icon={Plus} label="Add entry" isDisabled={!latestReadings} onPress={addEntry} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <MeasurementPicker field={field} onChange={setField} />
      {latestReadings ? (
        <MeasurementOverview
          field={field}
          latestReadings={latestReadings}
          onSelectField={setField}
          onAddEntry={addEntry}
        />
      ) : (
        <Skeleton heights={[MEASUREMENT_CARD_HEIGHT, 70]} />
      )}
      <ListCard>
        <AssessmentsLink />
        <SupplementsLink today={today} />
        <ListRow
          icon={List}
          iconColor={colors.teal}
          title="All entries"
          subtitle="Review, edit or delete"
          onPress={() => navigation.navigate('BodyEntries')}
        />
      </ListCard>
      {newEntry && <BodyEntrySheet entry={newEntry} onClose={() => setNewEntry(null)} />}
    </Screen>
  );
}
