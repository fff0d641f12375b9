import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';

import { useCameraPermission } from './use-camera-permission';
import { Viewfinder } from './viewfinder';

interface CameraPanelProps {
  /** Whether the last scanned code was refused. */
  hasError: boolean;
  onScan: (text: string) => void;
}

/** The viewfinder, or the reason why there is none. */
export function CameraPanel({ hasError, onScan }: CameraPanelProps): ReactNode {
  const { camera } = useRuntime().platform;
  const { formatMessage } = useI18n();
  const permission = useCameraPermission();
  const [hasFailedToStart, setHasFailedToStart] = useState(false);

  if (permission === 'refused' || hasFailedToStart) {
    const settingsAction = {
      label: formatMessage('scanner.camera.openSettings'),
      onPress: () => void camera.openSettings(),
    };
    return (
      <StateMessage
        layout="card"
        icon={CameraOff}
        title={formatMessage(hasFailedToStart ? 'scanner.camera.unavailable' : 'scanner.camera.refused')}
        message={formatMessage('scanner.camera.pasteInstead')}
        action={hasFailedToStart ? undefined : settingsAction}
      />
    );
  }

  return (
    <Viewfinder hint={formatMessage('scanner.camera.hint')} hasError={hasError}>
      {permission === 'granted' && <camera.QrCodeView onScan={onScan} onError={() => setHasFailedToStart(true)} />}
    </Viewfinder>
  );
}
