import type { ManagedTitleDetail } from '@media-control/services/model/library-manager';
import type { ReactNode } from 'react';

import { qualityProfilesQuery } from '@/connections/queries/library-manager-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { playSelectionHaptic } from '@/ui/haptics';

import { useSetMonitored } from './use-set-monitored';

/** Each control shows the chosen value at once, and the server's again if the write fails. */
export function TitleSettings({ service, title }: { service: Service; title: ManagedTitleDetail }): ReactNode {
  const { itemId } = title;
  const { formatMessage } = useI18n();
  const profiles = useServiceQuery(qualityProfilesQuery, { service, parameters: {} }).data;
  const monitoring = useSetMonitored(service);
  const profileChange = useServiceAction({
    service,
    capability: 'libraryManager',
    write: (manager, qualityProfileId: number) => manager.setQualityProfile({ itemId, qualityProfileId }),
    onSuccess: playSelectionHaptic,
  });
  const isDisabled = monitoring.writeBlock !== undefined;

  return (
    <ListGroup>
      <SwitchRow
        title={formatMessage('manage.monitored')}
        subtitle={formatMessage('manage.monitored.hint')}
        value={monitoring.isPending || monitoring.isSuccess ? monitoring.variables.isMonitored : title.isMonitored}
        isDisabled={isDisabled}
        onValueChange={(isMonitored) => monitoring.mutate({ part: { kind: 'title', itemId }, isMonitored })}
      />
      {profiles && (
        <PickerRow
          title={formatMessage('manage.qualityProfile')}
          options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={profileChange.isPending || profileChange.isSuccess ? profileChange.variables : title.qualityProfileId}
          isDisabled={isDisabled}
          onChange={(qualityProfileId) => profileChange.mutate(qualityProfileId)}
        />
      )}
    </ListGroup>
  );
}
