import type { ManagedTitle } from '@media-control/services/model/library-manager';
import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import type { IconCircleProps } from '@/ui/components/controls/icon-circle';
import { MenuButton } from '@/ui/components/controls/menu-button';

import { getManageHref } from './managed-title-link';

interface ManageButtonProps extends Pick<IconCircleProps, 'variant'> {
  /** The title as each library manager holds it. */
  records: { service: Service; title: ManagedTitle }[];
}

/** Opens the manage sheet, after asking for the server when several hold the title. */
export function ManageButton({ records, variant }: ManageButtonProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const label = formatMessage('manage.open');
  const items = records.map(({ service, title }) => ({
    label: formatMessage('manage.onService', { service: service.name }),
    onSelect: () => router.push(getManageHref(title)),
  }));

  if (items.length > 1) {
    return <MenuButton label={label} variant={variant} items={items} />;
  }
  return items[0] && <IconButton icon={Ellipsis} label={label} variant={variant} onPress={items[0].onSelect} />;
}
