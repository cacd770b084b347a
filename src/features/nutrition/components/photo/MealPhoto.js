import { useQuery } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet } from 'react-native';
import { useFileTransfer } from '../../../../api';
import { Stack, Text } from '../../../../shared/components';
import { colors, radius } from '../../../../shared/theme';
import { usePendingPhotos } from '../../hooks/usePendingPhotos';

function PhotoFrame({ queryKey, getUri, style }) {
  const { data: uri, isError } = useQuery({
    queryKey,
    queryFn: getUri,
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Stack gap="xs" align="center" justify="center" style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          aria-label="Photo of the meal"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ImageIcon size={28} color={colors.textTertiary} />
      )}
      {isError && <Text variant="caption">{"Couldn't load the photo"}</Text>}
    </Stack>
  );
}

/** A photo that is still on this phone. It fills the free height of its screen. */
export function PendingPhoto({ photoId }) {
  const { getPhotoUri } = usePendingPhotos();
  return (
    <PhotoFrame
      queryKey={['pendingPhotoUri', photoId]}
      getUri={() => getPhotoUri(photoId)}
      style={styles.pending}
    />
  );
}

/** The photo of a saved meal, from the server. */
export function SavedPhoto({ photoKey }) {
  const { downloadFile } = useFileTransfer();
  const downloadPhoto = () => downloadFile(`/media/${photoKey}`, { fileName: `${photoKey}.jpg` });
  return (
    <PhotoFrame
      queryKey={['savedPhotoUri', photoKey]}
      getUri={downloadPhoto}
      style={styles.saved}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.card,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  pending: { flexGrow: 1, minHeight: 140 },
  saved: { height: 140 },
});
