import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';

import { type AlertFieldsProps, TRANSPORTS } from './alert-form';
import { AlertTextField } from './alert-text-field';

export function TransportFields({ control }: AlertFieldsProps): ReactNode {
  const { formatMessage } = useI18n();
  const { value: transport, onChange } = useController({ control, name: 'transport' }).field;

  return (
    <>
      <SegmentedControl
        label={formatMessage('alerts.transport')}
        options={TRANSPORTS.map((value) => ({ value, label: formatMessage(`alerts.transport.${value}`) }))}
        value={transport}
        onChange={onChange}
      />
      <Footnote>{formatMessage(`alerts.transport.${transport}.note`)}</Footnote>
      {transport === 'ntfy' && (
        <ListGroup>
          <AlertTextField
            control={control}
            name="ntfyUrl"
            label={formatMessage('alerts.ntfy.url')}
            placeholder="https://ntfy.example.com"
            inputMode="url"
            errorMessage={formatMessage('alerts.ntfy.url.error')}
          />
          <AlertTextField
            control={control}
            name="ntfyTopic"
            label={formatMessage('alerts.ntfy.topic')}
            errorMessage={formatMessage('alerts.ntfy.topic.error')}
          />
          <AlertTextField
            control={control}
            name="ntfyToken"
            label={formatMessage('alerts.ntfy.token')}
            placeholder="tk_…"
            isSecret
            errorMessage={formatMessage('alerts.ntfy.token.error')}
          />
        </ListGroup>
      )}
    </>
  );
}
