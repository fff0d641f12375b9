import type { NetworkDevice } from '@media-control/services/model/network-controller';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { MessageId } from '@/i18n/catalog';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Text } from '@/ui/components/text';

import { getSignalQuality } from './describe-device';

interface Fact {
  labelId: MessageId;
  value?: string;
}

function listAddressFacts({ ipAddresses, macAddress, hostName }: NetworkDevice): Fact[] {
  return [
    ...ipAddresses.map((value): Fact => ({
      labelId: value.includes(':') ? 'network.fact.ipv6Address' : 'network.fact.ipAddress',
      value,
    })),
    { labelId: 'network.fact.macAddress', value: macAddress },
    { labelId: 'network.fact.hostName', value: hostName },
  ];
}

function listConnectionFacts(
  { siteName, networkName, uplinkName, signalDbm, keyExpiresAtMs }: NetworkDevice,
  { formatMessage, formatDate }: I18n,
): Fact[] {
  const signal =
    signalDbm === undefined
      ? undefined
      : formatMessage('network.signal', { quality: getSignalQuality(signalDbm), signalDbm });
  return [
    { labelId: 'network.fact.site', value: siteName },
    { labelId: 'network.fact.network', value: networkName },
    { labelId: 'network.fact.uplink', value: uplinkName },
    { labelId: 'network.fact.signal', value: signal },
    { labelId: 'network.fact.keyExpiry', value: keyExpiresAtMs === undefined ? undefined : formatDate(keyExpiresAtMs) },
  ];
}

function listProductFacts(
  { manufacturer, model, operatingSystem, hasUpdate }: NetworkDevice,
  { formatMessage }: I18n,
): Fact[] {
  return [
    { labelId: 'network.fact.manufacturer', value: manufacturer },
    { labelId: 'network.fact.model', value: model },
    { labelId: 'network.fact.operatingSystem', value: operatingSystem },
    { labelId: 'network.update', value: hasUpdate ? formatMessage('network.update.available') : undefined },
  ];
}

export function DeviceDetails({ device }: { device: NetworkDevice }): ReactNode {
  const i18n = useI18n();

  return (
    <>
      <FactGroup facts={listAddressFacts(device)} />
      <FactGroup facts={listConnectionFacts(device, i18n)} />
      <FactGroup facts={listProductFacts(device, i18n)} />
      {device.isPresenceEstimated && <Footnote>{i18n.formatMessage('network.presenceEstimated')}</Footnote>}
    </>
  );
}

/** Omits the facts that have no value. A value is selectable, so that the system can copy it. */
function FactGroup({ facts }: { facts: Fact[] }): ReactNode {
  const { formatMessage } = useI18n();
  const rows = facts
    .filter(({ value }) => value !== undefined)
    .map(({ labelId, value }, index) => (
      <ListRow
        key={index}
        title={formatMessage(labelId)}
        trailing={
          <Text selectable color="textSecondary" style={styles.value}>
            {value}
          </Text>
        }
      />
    ));

  return rows.length > 0 && <ListGroup>{rows}</ListGroup>;
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
