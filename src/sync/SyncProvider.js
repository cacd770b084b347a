import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useApi } from '../api';
import { useServices } from '../shared/hooks/useServices';
import { useRecordStore } from '../storage';
import { createSyncEngine } from './createSyncEngine';

const SyncContext = createContext(null);

/** Keeps the record store in sync, and syncs at once on reconnection and on resume. */
export function SyncProvider({ children }) {
  const recordStore = useRecordStore();
  const apiClient = useApi();
  const { reportError } = useServices().crashReporter;
  const engine = useMemo(
    () => createSyncEngine({ recordStore, apiClient, reportError }),
    [recordStore, apiClient, reportError],
  );

  useEffect(() => engine.startSyncing(), [engine]);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && engine.syncNow()), [engine]);
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && engine.syncNow()), [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

/** Returns a function that uploads the outbox, downloads changes, and resolves to its success. */
export function useSyncNow() {
  return useContext(SyncContext).syncNow;
}

/**
 * Returns `selector(status)`, where the status is
 * `{ pendingCount, failedCount, isSyncing, error, downloadProgress, hasDownloadedHistory }`.
 */
export function useSyncStatus(selector) {
  return useStore(useContext(SyncContext).statusStore, selector);
}
