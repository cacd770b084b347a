import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Touchable } from '../../../../shared/components';
import { colors, radius, spacing } from '../../../../shared/theme';
import { CameraFrame } from '../CameraFrame';

/** The preview with its shutter. `onCapture` receives a function that resolves to the photo's URI. */
export function MealCamera({ isBusy, onCapture, onPick }) {
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  const takePhoto = async () => (await cameraRef.current.takePictureAsync()).uri;

  return (
    <>
      <CameraFrame
        ref={cameraRef}
        hint={isBusy ? 'Preparing the photo…' : 'Fit the whole plate in view'}
        onCameraReady={() => setIsReady(true)}
      />
      <Row justify="center" style={styles.controls}>
        <IconButton
          icon={Images}
          label="Choose a photo"
          isDisabled={isBusy}
          onPress={onPick}
          style={styles.library}
        />
        <Touchable
          label="Take photo"
          haptic="impact"
          isDisabled={isBusy || !isReady}
          onPress={() => onCapture(takePhoto)}
          style={styles.shutter}
        >
          <View style={styles.shutterFill} />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: spacing.sm },
  library: { position: 'absolute', left: spacing.xl, width: 52, height: 52 },
  shutter: {
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.textPrimary,
  },
  shutterFill: {
    width: 60,
    height: 60,
    borderRadius: radius.full,
    backgroundColor: colors.textPrimary,
  },
});
