import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRole } from '@/connections/use-role';
import { hasCapability, useServices } from '@/connections/use-services';
import { canOpenPath } from '@/features/shell/route-access';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { COLLECTIONS } from './collections';

/** Renders nothing on a wide window, whose sidebar lists the collections. */
export function CollectionLinks(): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();
  const services = useServices();
  const role = useRole();
  const isWide = useIsWide();
  const collections = COLLECTIONS.filter(
    ({ capability, path }) =>
      canOpenPath(role, `/${path}`) && services.some((service) => hasCapability(service, capability)),
  );

  if (isWide || collections.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {collections.map(({ path, icon, titleId }) => (
        <Pressable key={path} style={styles.link} onPress={() => router.push(`/${path}`)}>
          <Icon icon={icon} size={18} color="accent" />
          <Text variant="label">{formatMessage(titleId)}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm, paddingTop: theme.spacing.xs },
  link: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.backdrop,
    backgroundColor: theme.colors.surface,
  },
}));
