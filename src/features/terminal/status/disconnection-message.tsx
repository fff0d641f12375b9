import { useIsFocused, useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { useLiveAnnouncement } from '@/ui/announcements';
import { StateMessage } from '@/ui/components/feedback/state-message';
import type { IconComponent } from '@/ui/components/icon';
import type { Tone } from '@/ui/theme/themes';

import type { DisconnectReason } from '../session/session-state';

const STYLES_BY_REASON: Record<DisconnectReason, { icon: IconComponent; tone: Tone; needsSettings?: boolean }> = {
  exited: { icon: LogOut, tone: 'neutral' },
  closedByUser: { icon: Unplug, tone: 'neutral' },
  connectionLost: { icon: Unplug, tone: 'warning' },
  timeout: { icon: Hourglass, tone: 'warning' },
  unreachable: { icon: CloudOff, tone: 'neutral' },
  handshakeFailed: { icon: CircleAlert, tone: 'warning' },
  shellRefused: { icon: CircleAlert, tone: 'warning' },
  storageFailed: { icon: CircleAlert, tone: 'danger' },
  authenticationFailed: { icon: KeyRound, tone: 'danger', needsSettings: true },
  keyUnreadable: { icon: KeyRound, tone: 'danger', needsSettings: true },
};

interface DisconnectionMessageProps {
  layout: 'screen' | 'notice';
  service: Service;
  reason: DisconnectReason;
  onReconnect: () => void;
}

export function DisconnectionMessage({ layout, service, reason, onReconnect }: DisconnectionMessageProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { icon, tone, needsSettings } = STYLES_BY_REASON[reason];
  const title = formatMessage(`terminal.ended.${reason}.title`);
  useLiveAnnouncement(useIsFocused() ? title : undefined);
  const reconnectAction = { label: formatMessage('terminal.reconnect'), onPress: onReconnect };
  const settingsAction = {
    label: formatMessage('terminal.openSettings'),
    onPress: () => router.push(`/services/edit/${service.id}`),
  };

  return (
    <StateMessage
      layout={layout}
      icon={icon}
      tone={tone}
      title={title}
      message={formatMessage(`terminal.ended.${reason}.message`, { service: service.name, authKind: service.authKind })}
      action={needsSettings ? settingsAction : reconnectAction}
      secondaryAction={needsSettings ? reconnectAction : undefined}
    />
  );
}
