import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';

import { type AlertFieldsProps, TRANSPORTS } from './alert-form';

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
          <ControlledTextField
            control={control}
            name="ntfyUrl"
            label={formatMessage('alerts.ntfy.url')}
            placeholder={formatMessage('serviceForm.address.example', { address: 'https://ntfy.example.com' })}
            inputMode="url"
            returnKeyType="done"
            invalidMessage={formatMessage('alerts.ntfy.url.error')}
          />
          <ControlledTextField
            control={control}
            name="ntfyTopic"
            label={formatMessage('alerts.ntfy.topic')}
            returnKeyType="done"
            invalidMessage={formatMessage('alerts.ntfy.topic.error')}
          />
          <ControlledTextField
            control={control}
            name="ntfyToken"
            label={formatMessage('alerts.ntfy.token')}
            placeholder="tk_…"
            isSecret
            returnKeyType="done"
            invalidMessage={formatMessage('alerts.ntfy.token.error')}
          />
        </ListGroup>
      )}
    </>
  );
}
