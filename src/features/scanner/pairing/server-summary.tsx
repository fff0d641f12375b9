import { isPlainHttpUrl } from '@media-control/services/http/service-url';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ServiceAddress } from '@/database/schema/services';
import { ServiceLogo } from '@/features/services/service-logo';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Badge } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';

const TILE_SIZE = 56;

function SecurityBadge({ address: { url, fingerprint } }: { address: ServiceAddress }): ReactNode {
  const { formatMessage } = useI18n();

  return isPlainHttpUrl(url) ? (
    <Badge tone="warning" icon={LockOpen} label={formatMessage('pairing.security.none')} />
  ) : (
    <Badge tone="success" icon={Lock} label={formatMessage(`pairing.security.${fingerprint ? 'pinned' : 'trusted'}`)} />
  );
}

export function ServerSummary({ address, isConnected }: { address: ServiceAddress; isConnected: boolean }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View accessible style={styles.summary}>
      <View style={styles.devices}>
        <IconTile icon={Smartphone} size={TILE_SIZE} />
        <Icon icon={Ellipsis} size={28} color={isConnected ? 'accent' : 'textSecondary'} />
        <ServiceLogo type="companion" size={TILE_SIZE} />
      </View>
      <Text variant="heading" align="center">
        {new URL(address.url).host}
      </Text>
      {isConnected ? <SecurityBadge address={address} /> : <Badge label={formatMessage('pairing.connecting')} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { alignItems: 'center', gap: theme.spacing.sm, paddingVertical: theme.spacing.xs },
  devices: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, paddingBottom: theme.spacing.xs },
}));
