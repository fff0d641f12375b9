import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';

interface ManagerPickerProps {
  serviceId: string;
  onChange: (serviceId: string) => void;
}

/** Chooses the request manager of a request or a rule. Renders nothing when there is only one. */
export function ManagerPicker({ serviceId, onChange }: ManagerPickerProps): ReactNode {
  const { formatMessage } = useI18n();
  const options = useServices('requestManager').map(({ id, name }) => ({ value: id, label: name }));

  return (
    options.length > 1 && (
      <ListGroup>
        <PickerRow
          title={formatMessage('requestSheet.manager')}
          options={options}
          value={serviceId}
          onChange={onChange}
        />
      </ListGroup>
    )
  );
}
