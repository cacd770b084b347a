import { useEffect, useState } from 'react';
import { useRecordStore } from '../storage';
import { isDependentEntry } from '../storage/openOutbox';

function listFailedEntries(recordStore) {
  const entries = recordStore.listOutboxEntries().filter(({ failureCode }) => failureCode);
  return entries.filter(
    (entry) => !entries.some((parentEntry) => isDependentEntry(entry, parentEntry)),
  );
}

/** Returns the refused outbox entries, without those that follow a refused parent. */
export function useFailedEntries() {
  const recordStore = useRecordStore();
  const [entries, setEntries] = useState(() => listFailedEntries(recordStore));
  useEffect(
    () => recordStore.addListener(() => setEntries(listFailedEntries(recordStore))),
    [recordStore],
  );
  return entries;
}
