import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import type { Family } from '../setup/family';
import { FamilyIntroduction } from './family-introduction';
import { useFamily } from './use-family';

/** The body of a screen that needs the family. Without one, it offers to create it. */
export function FamilyLoader({ children }: { children: (family: Family) => ReactNode }): ReactNode {
  const { formatMessage } = useI18n();
  const { data: family, isError, refetch } = useFamily();

  if (family !== undefined) {
    return family ? children(family) : <FamilyIntroduction />;
  }
  return (
    <ScrollScreen width="full">
      {isError ? (
        <StateMessage
          icon={Database}
          tone="danger"
          title={formatMessage('family.loadFailed')}
          message={formatMessage('settings.storageError.message')}
          action={{ label: formatMessage('common.retry'), onPress: () => void refetch() }}
        />
      ) : (
        <ListSkeleton leading="tile" rowCount={4} />
      )}
    </ScrollScreen>
  );
}
