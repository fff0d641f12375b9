import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button, type ButtonAction } from '@/ui/components/controls/button';

import { getUpdateAvailability } from '../container-entry';
import type { ContainerProps } from '../container-route';
import { SummaryCard } from './summary-card';

/** Offers the available update, or says why it must be applied elsewhere. */
export function UpdateCard({ service, entry, action }: ContainerProps & { action: ButtonAction }): ReactNode {
  const { formatMessage } = useI18n();
  const availability = getUpdateAvailability(entry);

  return (
    <SummaryCard
      icon={ArrowUp}
      tone="accent"
      title={formatMessage('containers.update.title')}
      message={formatMessage(`containers.update.${availability}`, { service: service.name })}
    >
      {availability === 'ready' && <Button size="medium" variant="tinted" {...action} />}
    </SummaryCard>
  );
}
