import { useQuery } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { colors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/**
 * Renders its children once the camera is permitted, asking on first use. After a denial it shows
 * `explanation`, a Settings button and `alternativeAction`, and checks again on resume.
 *
 * @param props.deniedHeader For a gate outside a Screen: the denial gets one with this header.
 */
export function CameraPermissionGate({ explanation, alternativeAction, deniedHeader, children }) {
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

  const deniedState = (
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
  return deniedHeader ? <Screen header={deniedHeader}>{deniedState}</Screen> : deniedState;
}
