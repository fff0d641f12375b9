import type { Container, ContainerAction } from '@media-control/services/model/container-host';
import ContainerIcon from 'lucide-react-native/icons/container';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button, type ButtonAction, type ButtonVariant } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

import { describeStatus, getContainerStatus, getLifecycleActions, STATUS_TONES } from '../container-status';
import { SummaryCard } from './summary-card';

const BUTTON_VARIANTS: Partial<Record<ContainerAction, ButtonVariant>> = {
  start: 'primary',
  restart: 'secondary',
  stop: 'destructive',
};

interface StatusCardProps {
  container: Container;
  getButtonAction: (action: ContainerAction) => ButtonAction;
}

export function StatusCard({ container, getButtonAction }: StatusCardProps): ReactNode {
  const i18n = useI18n();
  const isNarrow = useIsNarrow();
  const formatDetails = useDetailFormatter();
  const status = getContainerStatus(container);
  const title = i18n.formatMessage(`containers.status.${status}`);
  const description = describeStatus(container, i18n, formatDetails);
  const actions = getLifecycleActions(container);

  return (
    <SummaryCard
      icon={ContainerIcon}
      tone={STATUS_TONES[status]}
      title={title}
      message={description === title ? undefined : description}
    >
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map((action) => {
            const { icon, ...buttonProps } = getButtonAction(action);
            return (
              <Button
                key={action}
                {...buttonProps}
                size="medium"
                variant={BUTTON_VARIANTS[action]}
                icon={isNarrow ? undefined : icon}
              />
            );
          })}
        </ButtonRow>
      )}
    </SummaryCard>
  );
}
