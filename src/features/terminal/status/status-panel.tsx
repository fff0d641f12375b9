import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { useWriteBlock } from '@/connections/use-service-mutation';
import { useConnectionSummary } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { TextButton } from '@/ui/components/controls/text-button';
import { Spinner } from '@/ui/components/feedback/spinner';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Text } from '@/ui/components/text';

import type { TerminalSession } from '../session/terminal-session';
import { DisconnectionMessage } from './disconnection-message';
import { ChangedHostKeyMessage } from './host-key-prompts';
import { SignInPrompt } from './sign-in-prompt';

interface StatusPanelProps {
  service: Service;
  session: TerminalSession;
}

function ConnectingMessage({ service, onCancel }: { service: Service; onCancel?: () => void }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View style={styles.connecting}>
      <Spinner />
      <Text color="textSecondary" align="center">
        {formatMessage('terminal.connectingTo', { service: service.name })}
      </Text>
      {onCancel && <TextButton label={formatMessage('common.cancel')} onPress={onCancel} />}
    </View>
  );
}

/** Says what keeps the connection from starting. */
function WaitingMessage({ service }: { service: Service }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const error = useConnectionSummary(service.id)?.error;
  const writeBlock = useWriteBlock(service.id);
  const renewAction = {
    label: formatMessage('writeBlock.renew'),
    onPress: () => router.push('/paywall?feature=services'),
  };

  if (error) {
    return <ServiceErrorMessage service={service} error={error} />;
  }
  if (writeBlock) {
    return (
      <StateMessage
        icon={Lock}
        title={formatMessage('terminal.locked')}
        message={formatMessage(`writeBlock.${writeBlock}`, { service: service.name })}
        action={writeBlock === 'subscriptionLapsed' ? renewAction : undefined}
      />
    );
  }
  return <ConnectingMessage service={service} />;
}

function StatusContent({ service, session }: StatusPanelProps): ReactNode {
  const shell = useStore(session.store, (state) => state.shell);
  const { disconnect, requestReconnection } = session;

  switch (shell.status) {
    case 'waiting':
      return <WaitingMessage service={service} />;
    case 'connecting':
      return <ConnectingMessage service={service} onCancel={disconnect} />;
    case 'hostKeyUnknown':
    case 'challenged':
      return <SignInPrompt serviceName={service.name} session={session} />;
    case 'hostKeyChanged':
      return <ChangedHostKeyMessage service={service} keys={shell} onRetry={requestReconnection} />;
    case 'disconnected':
      return (
        <DisconnectionMessage
          layout="screen"
          service={service}
          reason={shell.reason}
          onReconnect={requestReconnection}
        />
      );
    case 'connected':
      return null;
  }
}

/** Covers the terminal until a shell is open. Once a shell has ended, it leaves that shell's output in view. */
export function StatusPanel({ service, session }: StatusPanelProps): ReactNode {
  const shell = useStore(session.store, (state) => state.shell);

  if (shell.status === 'connected') {
    return null;
  }
  if (shell.status === 'disconnected' && shell.wasConnected) {
    return (
      <View role="alert" style={styles.content}>
        <DisconnectionMessage
          layout="notice"
          service={service}
          reason={shell.reason}
          onReconnect={session.requestReconnection}
        />
      </View>
    );
  }
  return (
    <View style={styles.cover}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <View style={styles.content}>
          <StatusContent service={service} session={session} />
        </View>
      </ScrollView>
    </View>
  );
}

const MAX_CONTENT_WIDTH = 480;

const styles = StyleSheet.create((theme) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: theme.colors.background },
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: theme.spacing.lg },
  connecting: { alignItems: 'center', gap: theme.spacing.md, minHeight: 120 },
}));
