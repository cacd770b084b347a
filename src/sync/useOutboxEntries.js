import { useEffect, useState } from 'react';
import { useRecordStore } from '../storage';
import { isDependentEntry } from '../storage/openOutbox';

/** Returns the writes that the server has not acknowledged, refused ones included. */
export function useOutboxEntries() {
  const recordStore = useRecordStore();
  const [entries, setEntries] = useState(recordStore.listOutboxEntries);
  useEffect(
    () => recordStore.addListener(() => setEntries(recordStore.listOutboxEntries())),
    [recordStore],
  );
  return entries;
}

/** Returns the refused outbox entries, without those that follow a refused parent. */
export function useFailedEntries() {
  const entries = useOutboxEntries().filter(({ failureCode }) => failureCode);
  return entries.filter(
    (entry) => !entries.some((parentEntry) => isDependentEntry(entry, parentEntry)),
  );
}
