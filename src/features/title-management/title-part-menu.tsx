import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import type { MenuItem } from '@/ui/native-views/native-views';

import { getReleaseSearchHref, type ReleaseSearchLink } from './managed-title-link';
import { useAutomaticSearch } from './use-automatic-search';
import { useSetMonitored } from './use-set-monitored';

interface TitlePartMenuProps extends Omit<ReleaseSearchLink, 'serviceId'> {
  /** The accessible name. */
  label: string;
  service: Service;
  isMonitored: boolean;
  /** Listed before the manager's actions. */
  leadingItems?: MenuItem[];
}

/** What one library manager can do with a season or an episode. */
export function TitlePartMenu({
  label,
  service,
  part,
  partName,
  isMonitored,
  leadingItems = [],
}: TitlePartMenuProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const monitoring = useSetMonitored(service);
  const automaticSearch = useAutomaticSearch(service);
  const isDisabled = monitoring.writeBlock !== undefined;

  const managerItems: MenuItem[] = [
    {
      label: formatMessage(isMonitored ? 'manage.stopMonitoring' : 'manage.startMonitoring'),
      isDisabled,
      onSelect: () => monitoring.mutate({ part, isMonitored: !isMonitored }),
    },
    { label: formatMessage('manage.automaticSearch'), isDisabled, onSelect: () => automaticSearch.mutate(part) },
    {
      label: formatMessage('manage.chooseRelease'),
      isDisabled,
      onSelect: () => router.push(getReleaseSearchHref({ serviceId: service.id, part, partName })),
    },
  ];

  return (
    <MenuButton
      label={label}
      variant="plain"
      isLoading={monitoring.isPending || automaticSearch.isPending}
      items={[...leadingItems, ...managerItems]}
    />
  );
}
