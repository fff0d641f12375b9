import { useRouter } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { ScanCodeRow } from '@/features/scanner/scan-code-row';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';

import { PERMISSION_STYLES } from './permission-styles';
import { permissionsQuery } from './queries';

/** The part of a companion's Edit Service form that takes the place of the sign-in fields. */
export function PairingSection({ service }: { service: Service }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { data, error } = useServiceQuery(permissionsQuery, { service, parameters: {} });
  const permissions = error ? undefined : data;

  return (
    <>
      <ListGroup>
        {permissions?.includes('discovery') && (
          <ListRow
            leading={<IconTile icon={Radar} tone="accent" size={40} />}
            title={formatMessage('discovery.title')}
            subtitle={formatMessage('discovery.description')}
            onPress={() => router.replace({ pathname: '/scanner/import', params: { serviceId: service.id } })}
          />
        )}
        <ScanCodeRow subtitle={formatMessage('pairing.again')} onPress={() => router.replace('/scanner')} />
      </ListGroup>
      {permissions && (
        <Section title={formatMessage('pairing.permissions')}>
          <Card>
            <View style={styles.badges}>
              {permissions.map((permission) => (
                <Badge
                  key={permission}
                  icon={PERMISSION_STYLES[permission].icon}
                  label={formatMessage(`pairing.permission.${permission}.title`)}
                />
              ))}
            </View>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
}));
