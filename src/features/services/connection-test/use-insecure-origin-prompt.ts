import { difference } from 'es-toolkit/array/difference';
import { useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

import { type ConnectionSettings, listInsecureOrigins } from './connection-settings';

/**
 * Returns a function that asks once about each public plain-HTTP origin, and resolves to whether all are confirmed.
 * Those in `initialSettings` were confirmed when they were saved.
 */
export function useInsecureOriginPrompt(
  initialSettings: Pick<ConnectionSettings, 'addresses'>,
): (settings: Pick<ConnectionSettings, 'addresses'>) => Promise<boolean> {
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const [confirmedOrigins, setConfirmedOrigins] = useState(listInsecureOrigins(initialSettings));

  return async (settings) => {
    for (const origin of difference(listInsecureOrigins(settings), confirmedOrigins)) {
      const isConfirmed = await confirm({
        title: formatMessage('serviceTest.insecure.title'),
        message: formatMessage('serviceTest.insecure.message', { host: new URL(origin).host }),
        confirmLabel: formatMessage('serviceTest.insecure.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      setConfirmedOrigins((origins) => [...origins, origin]);
    }
    return true;
  };
}
