import type { RequestTarget } from '@media-control/services/model/request-manager';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';

import { createTargetChoice, findSelectedProfile, type TargetChoice } from './target-choice';

interface TargetPickersProps {
  targets: RequestTarget[];
  choice: TargetChoice | undefined;
  onChange: (choice: TargetChoice) => void;
}

/** The Server and Quality rows of a request or a rule. */
export function TargetPickers({ targets, choice, onChange }: TargetPickersProps): ReactNode {
  const { formatMessage } = useI18n();
  const target = targets.find(({ serverId }) => serverId === choice?.serverId);

  return (
    <ListGroup>
      <PickerRow
        title={formatMessage('requestSheet.server')}
        options={targets.map(({ serverId, name }) => ({ value: serverId, label: name }))}
        value={target?.serverId}
        onChange={(serverId) => onChange(serverId === choice?.serverId ? choice : createTargetChoice(serverId))}
      />
      {choice && target && target.profiles.length > 0 && (
        <PickerRow
          title={formatMessage('requestSheet.quality')}
          options={target.profiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={findSelectedProfile(target, choice)?.id}
          onChange={(qualityProfileId) => onChange({ ...choice, qualityProfileId })}
        />
      )}
    </ListGroup>
  );
}
