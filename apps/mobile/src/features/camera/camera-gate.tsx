import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { DarkScheme } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { useDevicePermission } from '../shell/use-device-permission';
import { PermissionGate } from '../workspaces/permission-gate';

/** Wraps a whole screen that takes photos. It makes it dark, and requires the role and the camera permission. */
export function CameraGate({ children }: { children: ReactNode }): ReactNode {
  return (
    <DarkScheme>
      <PermissionGate permission="edit_content">
        <CameraPermissionGate>{children}</CameraPermissionGate>
      </PermissionGate>
    </DarkScheme>
  );
}

function CameraPermissionGate({ children }: { children: ReactNode }): ReactNode {
  const { camera, openSettings } = useServices();
  const { permission, requestPermission } = useDevicePermission(camera);
  const request = useAction(requestPermission);
  const settings = useAction(openSettings);
  if (permission === 'granted') return children;
  return (
    <Screen>
      <Header navigation="close" />
      {permission === 'undetermined' && (
        <EmptyState
          icon={Camera}
          title="Photograph the site"
          message="Next, your phone asks for the camera, and for your location so that each photo records where it was taken."
        >
          <Button label="Continue" onPress={request.run} />
        </EmptyState>
      )}
      {permission === 'denied' && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="Camera access is off"
          message="The app needs the camera to photograph site conditions. Allow it in your phone’s settings."
        >
          <Button label="Open settings" onPress={settings.run} />
        </EmptyState>
      )}
    </Screen>
  );
}
