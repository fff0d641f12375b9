import type { MissingSubtitle } from '@media-control/services/model/subtitle-manager';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { showToast } from '@/ui/components/feedback/show-toast';

import { describeSubtitle } from './describe-subtitle';

export function FetchButton({ service, subtitle }: { service: Service; subtitle: MissingSubtitle }): ReactNode {
  const i18n = useI18n();
  const { mutate, isPending, writeBlock } = useServiceAction({
    service,
    capability: 'subtitleManager',
    write: (manager) => manager.fetchSubtitle(subtitle),
    onSuccess: () =>
      showToast({
        kind: 'info',
        title: i18n.formatMessage('subtitles.requested.title', { service: service.name }),
        message: i18n.formatMessage('subtitles.requested.message'),
      }),
  });
  const name = joinDetails([subtitle.titleName, describeSubtitle(subtitle, i18n)]);

  return (
    <IconButton
      icon={ArrowDown}
      variant="raised"
      color="accent"
      label={i18n.formatMessage('subtitles.fetch', { name })}
      isLoading={isPending}
      isDisabled={isPending || writeBlock !== undefined}
      onPress={() => mutate()}
    />
  );
}
