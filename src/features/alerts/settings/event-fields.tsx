import {
  ALERT_EVENTS,
  type AlertEvent,
  THRESHOLD_METRICS,
  THRESHOLD_RANGES,
} from '@media-control/companion-protocol/alerts';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { useNativeViews } from '@/ui/native-views/native-views';

import { ALERT_STYLES } from '../alert-styles';
import type { AlertFieldsProps } from './alert-form';

export function EventFields({ control }: AlertFieldsProps): ReactNode {
  const { formatMessage } = useI18n();
  const { value: events, onChange } = useController({ control, name: 'events' }).field;

  function setEventEnabled(changedEvent: AlertEvent, isEnabled: boolean): void {
    onChange(ALERT_EVENTS.filter((event) => (event === changedEvent ? isEnabled : events.includes(event))));
  }

  return (
    <Section title={formatMessage('alerts.events')}>
      <ListGroup>
        {ALERT_EVENTS.map((event) => (
          <SwitchRow
            key={event}
            leading={<IconTile {...ALERT_STYLES[event]} />}
            title={formatMessage(`alerts.event.${event}`)}
            subtitle={formatMessage(`alerts.event.${event}.detail`)}
            value={events.includes(event)}
            onValueChange={(isEnabled) => setEventEnabled(event, isEnabled)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ThresholdFields({ control }: AlertFieldsProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <Section title={formatMessage('alerts.event.threshold')}>
      <ListGroup>
        {THRESHOLD_METRICS.map((metric) => (
          <ControlledTextField
            key={metric}
            control={control}
            name={`thresholds.${metric}`}
            label={formatMessage(`alerts.threshold.${metric}`)}
            inputMode="numeric"
            maxLength={3}
            returnKeyType="done"
            invalidMessage={formatMessage('alerts.threshold.error', THRESHOLD_RANGES[metric])}
          />
        ))}
      </ListGroup>
      <Footnote>{formatMessage('alerts.threshold.note')}</Footnote>
    </Section>
  );
}

export function DigestFields({ control }: AlertFieldsProps): ReactNode {
  const { TimePicker } = useNativeViews();
  const { formatMessage } = useI18n();
  const { value: isEnabled, onChange: setIsEnabled } = useController({ control, name: 'isDigestEnabled' }).field;
  const { value: time, onChange: setTime } = useController({ control, name: 'digestTime' }).field;
  const timeLabel = formatMessage('alerts.digest.time');

  return (
    <ListGroup>
      <SwitchRow
        leading={<IconTile {...ALERT_STYLES.digest} />}
        title={formatMessage('alerts.digest')}
        subtitle={formatMessage('alerts.digest.detail')}
        value={isEnabled}
        onValueChange={setIsEnabled}
      />
      {isEnabled && (
        <ListRow
          leading={<IconTile icon={Clock} />}
          title={timeLabel}
          control={<TimePicker label={timeLabel} value={time} onChange={setTime} />}
        />
      )}
    </ListGroup>
  );
}
