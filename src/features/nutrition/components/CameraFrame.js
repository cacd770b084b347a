import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { applyOpacity, colors, radius, spacing } from '../../../shared/theme';

/** A rounded camera preview with a `hint`, and its children centred above. Other props go to CameraView. */
export function CameraFrame({ hint, children, ...cameraProps }) {
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.frame}>
      {isFocused && (
        <CameraView
          facing="back"
          onMountError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
          {...cameraProps}
        />
      )}
      {children}
      <View style={styles.hint}>
        <Text variant="captionStrong" align="center" aria-live="polite">
          {hasFailed ? "The camera couldn't start" : hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  hint: {
    position: 'absolute',
    bottom: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.background, 0.8),
  },
});
