import { ListCard, ListRow, SectionHeader } from '../../../shared/components';
import { formatDose, TIME_LABELS } from '../utils/options';

/** A titled list of supplement `items`, or nothing when there are none. */
export function ItemList({ title, items, onSelect }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.id}
            label={`Edit ${item.name}`}
            title={item.name}
            subtitle={`${formatDose(item)} · ${item.times.map((time) => TIME_LABELS[time]).join(', ')}`}
            onPress={() => onSelect(item)}
          />
        ))}
      </ListCard>
    </>
  );
}
