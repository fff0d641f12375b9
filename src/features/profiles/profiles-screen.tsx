import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ActionRow } from '@/ui/components/lists/action-row';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { ProfileCard } from './profile-card';
import { useOwnProfiles } from './use-profiles';

export function ProfilesScreen(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const profiles = useOwnProfiles();

  return (
    <>
      <ScreenHeader title={formatMessage('profiles.title')} />
      <ScrollScreen>
        {profiles?.map((profile) => (
          <ProfileCard key={profile.id} profile={profile} />
        ))}
        <ListGroup>
          <ActionRow
            hasTile
            icon={Plus}
            title={formatMessage('profiles.add')}
            onPress={() => router.push('/profiles/edit')}
          />
        </ListGroup>
        <Footnote>{formatMessage('profiles.note')}</Footnote>
      </ScrollScreen>
    </>
  );
}
