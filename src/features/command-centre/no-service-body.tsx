import type { CapabilityName } from '@media-control/services/model/capabilities';
import type { ReactNode } from 'react';

import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { useI18n } from '@/i18n/use-i18n';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import type { CommandSection } from './command-section';

interface NoServiceBodyProps {
  section: Pick<CommandSection, 'icon' | 'noServiceId'> & { capability: CapabilityName };
}

export function NoServiceBody({ section: { capability, icon, noServiceId } }: NoServiceBodyProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <ScrollScreen>
      <NoServiceMessage
        capability={capability}
        icon={icon}
        title={formatMessage('command.noService')}
        message={formatMessage(noServiceId)}
      />
    </ScrollScreen>
  );
}
