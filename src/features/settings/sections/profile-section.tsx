import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveProfile } from '@/connections/use-active-profile';
import { getProfileName } from '@/features/profiles/profile-name';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Avatar } from '@/ui/components/media/avatar';

export function ProfileSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const profile = useActiveProfile();
  if (!profile) {
    return null;
  }

  const name = getProfileName(profile, formatMessage);
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={formatMessage('profiles.settingsRow')}
        onPress={() => router.push('/profiles')}
      />
    </ListGroup>
  );
}
