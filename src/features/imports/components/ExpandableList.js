import { useState } from 'react';
import { Button, ListCard, SectionHeader, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatNumber } from '../../../shared/utils/numbers';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

/** A titled list that shows more of `items` on request. Renders nothing without items. */
export function ExpandableList({ title, description, items, renderItem }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} detail={formatNumber(items.length)} />
      {description && <Text variant="caption">{description}</Text>}
      <ListCard>
        {items.slice(0, rowCount).map(renderItem)}
        {items.length > rowCount && (
          <Button
            label="Show more"
            variant="plain"
            color={colors.teal}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListCard>
    </>
  );
}
