import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveProfile } from '@/connections/use-active-profile';
import { getProfileName } from '@/features/profiles/profile-name';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { useHasColumns } from '@/ui/components/layout/use-has-columns';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Avatar } from '@/ui/components/media/avatar';

export function ProfileSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const profile = useActiveProfile();
  const hasColumns = useHasColumns();
  if (!profile) {
    return null;
  }

  const name = getProfileName(profile, formatMessage);
  const card = (
    <ListGroup>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={formatMessage('profiles.settingsRow')}
        onPress={() => router.push('/profiles')}
      />
    </ListGroup>
  );
  // The heading aligns the card with the first card of the other column.
  return hasColumns ? <Section title={formatMessage('settings.profile')}>{card}</Section> : card;
}
