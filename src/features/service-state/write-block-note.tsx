import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useWriteBlock } from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Footnote } from '@/ui/components/lists/footnote';

/** Says why the controls that act on `service` are disabled. Renders nothing while they are enabled. */
export function WriteBlockNote({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const writeBlock = useWriteBlock(service.id);
  return (
    writeBlock && (
      <Footnote icon={Lock}>{formatMessage(`writeBlock.${writeBlock}`, { service: service.name })}</Footnote>
    )
  );
}
