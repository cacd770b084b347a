import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, DiscardGuard, IconButton, Row, Stack } from '../../../shared/components';
import { radius, sizes, spacing } from '../../../shared/theme';
import { usePreferences } from '../hooks/usePreferences';
import { useSpokenCount } from '../hooks/useSpokenCount';
import { createCounterStore } from '../utils/createCounterStore';
import { CameraFeed } from './CameraFeed';
import { DepthBar } from './DepthBar';
import { FramingBanner } from './FramingBanner';
import { LiveHeader } from './LiveHeader';
import { PreviewScrim } from './PreviewScrim';
import { RepBarsCard } from './RepBarsCard';
import { RepCount } from './RepCount';
import { SkeletonOverlay } from './SkeletonOverlay';

/** `onFinish(reps, failureCause?)` is called at Stop, and when the camera or a model fails. */
export function LiveView({ exercise, onFinish, onClose }) {
  const liftId = exercise.formCheckLift;
  const insets = useSafeAreaInsets();
  const { facing, isMuted, updatePreferences } = usePreferences();
  const [store] = useState(() => createCounterStore(liftId));
  const { target, processFrame } = store.getState();
  const repCount = useStore(store, ({ reps }) => reps.length);
  useSpokenCount(store, isMuted);

  return (
    <View style={styles.fill}>
      <CameraFeed
        target={target}
        facing={facing}
        onFrame={processFrame}
        onFailure={(cause) => onFinish(store.getState().reps, cause)}
      />
      <SkeletonOverlay store={store} liftId={liftId} />
      <PreviewScrim />
      <Stack style={[styles.controls, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <LiveHeader
          onClose={onClose}
          onSwitchCamera={() =>
            updatePreferences({ facing: facing === 'front' ? 'back' : 'front' })
          }
        />
        <RepCount count={repCount} exerciseName={exercise.name} />
        <View style={styles.stage}>
          <DepthBar store={store} liftId={liftId} />
        </View>
        <View>
          <RepBarsCard store={store} liftId={liftId} />
          <FramingBanner store={store} liftId={liftId} />
        </View>
        <Row gap="sm">
          <IconButton
            icon={isMuted ? VolumeX : Volume2}
            label={isMuted ? 'Unmute the count' : 'Mute the count'}
            onPress={() => updatePreferences({ isMuted: !isMuted })}
            style={styles.muteButton}
          />
          <Button
            label="Stop"
            onPress={() => onFinish(store.getState().reps)}
            style={styles.fill}
          />
        </Row>
      </Stack>
      <DiscardGuard
        hasUnsavedInput={repCount > 0}
        title="Discard this count?"
        message="Tap Stop instead to put the reps on your set."
        cancelLabel="Keep counting"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  stage: { flex: 1, justifyContent: 'center' },
  muteButton: { width: sizes.button, height: sizes.button, borderRadius: radius.card },
});
