import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { normalizeSearchText } from '../../../shared/utils/normalizeSearchText';
import { listAttentionReasons, REASON_TYPES } from './attention';

function matchesQuery({ name, inviteEmail }, query) {
  const searchedText = normalizeSearchText(`${name} ${inviteEmail}`);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** Sorts by the most urgent reason, then by each further reason, then by name. */
function sortRows(rows) {
  const reasonKeys = REASON_TYPES.map(
    (type) => (row) => !row.reasons.some((reason) => reason.type === type),
  );
  return sortBy(rows, [...reasonKeys, ({ client }) => normalizeSearchText(client.name)]);
}

function buildSection(title, rows) {
  return rows.length > 0
    ? [{ type: 'header', key: title, title, count: rows.length }, ...rows]
    : [];
}

/** Returns the list's rows for the `clients` that match `query`: headers, clients and invites. */
export function buildClientRows(clients, { query, today }) {
  const rows = clients
    .filter((client) => matchesQuery(client, query))
    .map((client) => ({
      type: client.status === 'pending' ? 'invite' : 'client',
      key: client.linkId,
      client,
      reasons: listAttentionReasons(client, today),
    }));
  const [inviteRows, clientRows] = partition(sortRows(rows), { type: 'invite' });
  const [urgentRows, otherRows] = partition(clientRows, ({ reasons }) => reasons.length > 0);
  const [plannedRows, unplannedRows] = partition(
    otherRows,
    ({ client }) => client.program?.remainingDayCount > 0,
  );

  return [
    ...buildSection('Needs attention', urgentRows),
    ...buildSection('Needs a program', unplannedRows),
    ...buildSection('On track', plannedRows),
    ...buildSection('Invited', inviteRows),
  ];
}
