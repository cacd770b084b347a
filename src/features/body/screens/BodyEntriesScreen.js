import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  DetailHeader,
  EmptyState,
  ListCard,
  ListRow,
  Row,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { colors, spacing } from '../../../shared/theme';
import { formatRelativeDay } from '../../../shared/utils/days';
import { formatQuantity } from '../../../shared/utils/units';
import { usePagedRecords } from '../../../storage';
import { useUnits } from '../../profile';
import { BodyEntrySheet } from '../components/BodyEntrySheet';
import { getMeasurementUnit, listMeasuredFields, MEASUREMENTS } from '../utils/measurements';

function BodyEntryList({ onSelect }) {
  const today = useToday();
  const units = useUnits();
  const { records: entries, loadMore } = usePagedRecords('bodyEntries');

  function renderEntry({ item: entry }) {
    const formatField = (field) => formatQuantity(entry[field], getMeasurementUnit(field, units));
    const otherFields = listMeasuredFields(entry).filter((field) => field !== 'weightKg');
    return (
      <ListCard onPress={() => onSelect(entry)} style={styles.entry}>
        <ListRow
          title={formatRelativeDay(entry.date, today)}
          value={entry.weightKg === null ? undefined : formatField('weightKg')}
          accessory={<ChevronRight size={20} color={colors.textTertiary} />}
        />
        {otherFields.length > 0 && (
          <Row canWrap style={styles.readings}>
            {otherFields.map((field) => (
              <Stack key={field} gap="none" style={styles.reading}>
                <Text variant="caption">{MEASUREMENTS[field].label}</Text>
                <Text variant="metric" color={colors.textPrimary}>
                  {formatField(field)}
                </Text>
              </Stack>
            ))}
          </Row>
        )}
      </ListCard>
    );
  }

  if (!entries) return <Skeleton heights={[44, 44, 44, 44]} style={styles.list} />;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={Scale}
        color={colors.teal}
        title="No entries yet"
        message="Your weigh-ins and measurements appear here."
      >
        <Button label="Add entry" isCompact onPress={() => onSelect({ date: today })} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={renderEntry}
      onEndReached={loadMore}
      contentContainerStyle={styles.list}
    />
  );
}

export function BodyEntriesScreen() {
  const [selectedEntry, setSelectedEntry] = useState(null);
  return (
    <Screen header={<DetailHeader title="All entries" />} isScrollable={false}>
      <BodyEntryList onSelect={setSelectedEntry} />
      {selectedEntry && (
        <BodyEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  entry: { marginBottom: spacing.sm },
  readings: { paddingVertical: spacing.md },
  reading: { minWidth: 68 },
});
