import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { EmptyState, ErrorState } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useCatalogDownload } from '../hooks/useCatalog';

/** Shown in place of a catalog that this phone has not downloaded yet. */
export function CatalogDownloadState() {
  const { error, refetch } = useCatalogDownload();
  if (error) {
    return (
      <ErrorState
        title="Library not downloaded yet"
        error={error}
        message="Connect once to get the exercises. After that they work offline."
        onRetry={refetch}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudDownload}
      color={colors.teal}
      title="Downloading the library"
      message="This happens once. After that it works offline."
    />
  );
}
