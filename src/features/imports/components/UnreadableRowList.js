import { ListRow } from '../../../shared/components';
import { describeUnreadableRow } from '../utils/errorMessages';
import { ExpandableList } from './ExpandableList';

function renderRow(row) {
  return (
    <ListRow key={row.line} title={`Line ${row.line}`} subtitle={describeUnreadableRow(row)} />
  );
}

export function UnreadableRowList({ rows }) {
  return <ExpandableList title="Rows left out" items={rows} renderItem={renderRow} />;
}
