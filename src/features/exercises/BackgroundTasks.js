import { useEffect, useState } from 'react';
import { useRecordStore } from '../../storage';
import { hasStoredCatalog, useCatalogDownload } from './hooks/useCatalog';

const REFRESH_DELAY_MS = 3000;

function CatalogDownload() {
  useCatalogDownload();
  return null;
}

/** Downloads a missing catalog at once. A stored one is not read until launch has settled. */
export function BackgroundTasks() {
  const { storage } = useRecordStore();
  const [shouldDownload, setShouldDownload] = useState(() => !hasStoredCatalog(storage));

  useEffect(() => {
    const timer = setTimeout(() => setShouldDownload(true), REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return shouldDownload ? <CatalogDownload /> : null;
}
