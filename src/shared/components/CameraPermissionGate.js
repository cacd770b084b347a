import { useQuery } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { colors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/**
 * Renders its children once the camera is permitted, asking on first use. After a denial it shows
 * `explanation`, a Settings button and `alternativeAction`, and checks again on resume.
 */
export function CameraPermissionGate({ explanation, alternativeAction, children }) {
  const { permissions } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: permissions.getCameraStatus,
    gcTime: 0,
  });

  useEffect(() => {
    if (status === 'undetermined') permissions.requestCamera().then(() => refetch());
  }, [status, permissions, refetch]);

  if (status === 'granted') return children;
  if (status !== 'denied') return null;
  return (
    <EmptyState
      icon={CameraOff}
      color={colors.amber}
      title="Camera access is off"
      message={explanation}
    >
      <Button label="Open Settings" isCompact onPress={permissions.openSettings} />
      {alternativeAction}
    </EmptyState>
  );
}
