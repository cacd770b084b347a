import { ActivityIndicator } from 'react-native';
import { Ring, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useSyncStatus } from '../../../sync';

/** A spinner while the server works, then the progress of this phone's download. */
export function ImportProgress({ title, isDownloading }) {
  const downloadProgress = useSyncStatus((status) => status.downloadProgress);
  // The progress is still the previous download's 1 until the first page arrives.
  const hasProgress = isDownloading && downloadProgress < 1;

  return (
    <Stack gap="xl" align="center" justify="center" isFlexible aria-live="polite">
      <Ring progress={hasProgress ? downloadProgress : 0} size={160} color={colors.teal}>
        {hasProgress ? (
          <Text variant="numberLarge">{Math.floor(downloadProgress * 100)}%</Text>
        ) : (
          <ActivityIndicator aria-label={title} size="large" color={colors.teal} />
        )}
      </Ring>
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {isDownloading ? 'Updating this phone' : title}
        </Text>
        <Text align="center">Years of history can take a minute.</Text>
      </Stack>
    </Stack>
  );
}
