import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useActiveProfile } from '@/connections/use-active-profile';
import { useI18n } from '@/i18n/use-i18n';
import { ActionRow } from '@/ui/components/lists/action-row';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { SplitView } from '@/ui/navigation/split-view';

import { ProfileCard } from './profile-card';
import { ProfilePane } from './profile-pane';
import { SampleProfileCard } from './sample-profile-card';
import { useOwnProfiles } from './use-profiles';

export function ProfilesScreen(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const profiles = useOwnProfiles();
  const activeProfile = useActiveProfile();
  const hasDetailPane = useHasDetailPane();

  return (
    <>
      <ScreenHeader title={formatMessage('profiles.title')} />
      <SplitView pane={hasDetailPane && activeProfile && <ProfilePane activeProfile={activeProfile} />}>
        <ScrollScreen width="full">
          {activeProfile?.isSample && <SampleProfileCard />}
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
      </SplitView>
    </>
  );
}
