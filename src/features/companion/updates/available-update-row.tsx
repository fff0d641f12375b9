import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { type ContainerEntry, getUpdateAvailability } from '@/features/containers/container-entry';
import { useContainerActions } from '@/features/containers/detail/use-container-actions';
import { formatImageName } from '@/features/containers/format-image-name';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { joinLabels } from '@/ui/components/join-labels';
import { ListRow } from '@/ui/components/lists/list-row';

/** Offers the container's update, or says why this device cannot apply it. */
export function AvailableUpdateRow({ service, entry }: { service: Service; entry: ContainerEntry }): ReactNode {
  const { name, image } = entry.container;
  const { formatMessage } = useI18n();
  const action = useContainerActions(service, entry.container)('update');
  const availability = getUpdateAvailability(entry);

  if (availability !== 'ready') {
    return (
      <ListRow title={name} subtitle={formatMessage(`containers.update.${availability}`, { service: service.name })} />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={formatImageName(image)}
      control={
        <Button
          {...action}
          icon={undefined}
          size="medium"
          variant="tinted"
          aria-label={joinLabels([action.label, name])}
        />
      }
    />
  );
}
