import { uniq } from 'es-toolkit/array/uniq';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useActiveProfile } from '@/connections/use-active-profile';
import { ServiceLogo } from '@/features/services/service-logo';
import { useSyncStatus } from '@/features/sync/queries';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Card } from '@/ui/components/layout/card';
import { ListRow } from '@/ui/components/lists/list-row';
import { Avatar } from '@/ui/components/media/avatar';

import { getDeletionMessageId } from './deletion-message';
import { type OwnProfile, removeProfile } from './profile-management';
import { getProfileName } from './profile-name';
import { useProfileMutation, useSwitchProfile } from './use-profiles';

export function ProfileCard({ profile }: { profile: OwnProfile }): ReactNode {
  const router = useRouter();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const switchProfile = useSwitchProfile();
  const removal = useProfileMutation(removeProfile);
  const syncBackend = useSyncStatus()?.backend;
  const isActive = useActiveProfile()?.id === profile.id;
  const name = getProfileName(profile, formatMessage);
  const serviceCount = formatMessage('profiles.serviceCount', { count: profile.services.length });
  const serviceTypes = uniq(profile.services.map(({ type }) => type));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('profiles.delete.title', { name }),
      message: formatMessage(getDeletionMessageId(profile.services, syncBackend)),
      confirmLabel: formatMessage('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (isActive) {
      router.dismissAll();
    }
    removal.mutate(profile.id);
  }

  const menuItems = [
    {
      label: formatMessage('profiles.rename'),
      onSelect: () => router.push({ pathname: '/profiles/edit', params: { profileId: profile.id } }),
    },
    { label: formatMessage('common.delete'), isDestructive: true, onSelect: () => void confirmDeletion() },
  ];

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar name={name} size={40} tone={isActive ? 'accent' : 'neutral'} />}
        title={name}
        subtitle={isActive ? joinDetails([formatMessage('profiles.active'), serviceCount]) : serviceCount}
        hasChevron={false}
        isDisabled={removal.isPending}
        control={
          <MenuButton
            variant="plain"
            label={formatMessage('common.actionsFor', { name })}
            items={menuItems}
            isLoading={removal.isPending}
          />
        }
        onPress={isActive ? undefined : () => switchProfile(profile.id)}
      />
      {serviceTypes.length > 0 && (
        <View style={styles.logos}>
          {serviceTypes.map((type) => (
            <ServiceLogo key={type} type={type} size={28} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  logos: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm, padding: theme.spacing.lg, paddingTop: 0 },
}));
