import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRole } from '@/connections/use-role';
import type { Profile } from '@/database/schema/profiles';
import { useI18n } from '@/i18n/use-i18n';
import { createChoiceMenuItems } from '@/ui/components/controls/options';
import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';
import { useNativeViews } from '@/ui/native-views/native-views';
import { useSidebarWidth } from '@/ui/navigation/navigation-metrics';

import { getProfileName } from './profile-name';
import { useOwnProfiles, useSwitchProfile } from './use-profiles';

// Above this scale, one word can be wider than the sidebar.
const MAX_FONT_SCALE = 1.5;

/** The sidebar's heading. For the owner it opens the list of profiles. */
export function ProfileMenu({ activeProfile }: { activeProfile: Profile }): ReactNode {
  const router = useRouter();
  const { Menu } = useNativeViews();
  const { formatMessage } = useI18n();
  const isOwner = useRole() === 'owner';
  const profiles = useOwnProfiles() ?? [];
  const switchProfile = useSwitchProfile();
  const sidebarWidth = useSidebarWidth();

  const name = getProfileName(activeProfile, formatMessage);
  const heading = (
    <View style={styles.heading(sidebarWidth)}>
      <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
        {name}
      </Text>
      {isOwner && <Icon icon={ChevronDown} color="textSecondary" />}
    </View>
  );
  if (!isOwner) {
    return heading;
  }

  const options = profiles.map((profile) => ({ value: profile.id, label: getProfileName(profile, formatMessage) }));
  const items = [
    ...createChoiceMenuItems({ options, value: activeProfile.id, onChange: switchProfile }),
    { label: formatMessage('profiles.manage'), onSelect: () => router.navigate('/profiles') },
  ];
  return (
    <View style={styles.menu}>
      <Menu label={formatMessage('profiles.menu', { name })} items={items}>
        {heading}
      </Menu>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  menu: { alignItems: 'flex-start' },
  heading: (sidebarWidth: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: sidebarWidth - 2 * theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.lg,
  }),
  name: { flexShrink: 1 },
}));
