import { useLocalSearchParams, useRouter } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import type { FamilyMember } from '@/database/schema/family';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import type { Family } from '../setup/family';
import { FamilyLoader } from './family-loader';

export interface MemberProps {
  family: Family;
  member: FamilyMember;
}

/** The body of a screen about the member that the route's `memberId` parameter names. */
export function MemberLoader({ Content }: { Content: (props: MemberProps) => ReactNode }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();

  function renderMember(family: Family): ReactNode {
    const member = family.members.find(({ id }) => id === memberId);
    return member ? (
      <Content family={family} member={member} />
    ) : (
      <ScrollScreen>
        <StateMessage
          icon={UserX}
          title={formatMessage('family.member.missing.title')}
          message={formatMessage('family.member.missing.message')}
          action={{ label: formatMessage('family.showMembers'), onPress: () => router.dismissTo('/family') }}
        />
      </ScrollScreen>
    );
  }

  return <FamilyLoader>{renderMember}</FamilyLoader>;
}
