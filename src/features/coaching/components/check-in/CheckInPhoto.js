import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Sheet, Touchable } from '../../../../shared/components';
import { colors, radius } from '../../../../shared/theme';
import { useLinkPhoto } from '../../hooks/useLinkData';
import { QueryFallback } from '../QueryFallback';

/** A thumbnail that opens the whole photo. */
export function CheckInPhoto({ linkId, photoKey }) {
  const query = useLinkPhoto(linkId, photoKey);
  const [isOpen, setIsOpen] = useState(false);
  const source = query.data && { uri: query.data };

  return (
    <>
      <Touchable label="View photo" onPress={() => setIsOpen(true)} style={styles.thumbnail}>
        {source ? (
          <Image source={source} style={StyleSheet.absoluteFill} />
        ) : (
          <ImageIcon size={20} color={colors.textTertiary} />
        )}
      </Touchable>
      {isOpen && (
        <Sheet title="Check-in photo" onClose={() => setIsOpen(false)}>
          {source ? (
            <Image
              source={source}
              accessible
              aria-label="Progress photo"
              resizeMode="contain"
              style={styles.photo}
            />
          ) : (
            <QueryFallback query={query} title="Couldn't load the photo" heights={[320]} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
    backgroundColor: colors.selected,
    overflow: 'hidden',
  },
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.card },
});
