import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';

import { getProxyHeaders, type ProxySecrets } from '@/connections/service-secrets';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { ListRow } from '@/ui/components/lists/list-row';

interface ProxyRowProps {
  secrets: ProxySecrets;
  isExpanded: boolean;
  onPress: () => void;
}

/** Summarises the proxy settings, and shows or hides their fields. */
export function ProxyRow({ secrets, isExpanded, onPress }: ProxyRowProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <ListRow
      title={formatMessage('serviceForm.proxy')}
      value={formatMessage('serviceForm.proxy.count', { count: Object.keys(getProxyHeaders(secrets)).length })}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />}
      hasChevron={false}
      aria-expanded={isExpanded}
      onPress={onPress}
    />
  );
}
