import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { requestTargetsQuery } from '@/connections/queries/request-manager-queries';
import { useServiceQueries } from '@/connections/queries/use-service-query';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { FieldError } from '@/ui/components/fields/field-error';
import { Section } from '@/ui/components/layout/section';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';

import { ManagerPicker } from '../manager-picker';
import { TargetPickers } from '../target-pickers';
import type { RuleForm } from './rule-form';

export function TargetFields({ control }: Pick<RuleForm, 'control'>): ReactNode {
  const { formatMessage } = useI18n();
  const mediaType = useWatch({ control, name: 'mediaType' });
  const { field, fieldState } = useController({ control, name: 'target' });
  const { value, onChange } = field;
  const { value: serviceId, onChange: setServiceId } = useController({ control, name: 'serviceId' }).field;
  const result = useServiceQueries(requestTargetsQuery, { mediaType }).find(({ service }) => service.id === serviceId);

  // Each request manager numbers its own servers.
  function changeManager(newServiceId: string): void {
    if (newServiceId !== serviceId) {
      setServiceId(newServiceId);
      onChange(null);
    }
  }

  return (
    <Section title={formatMessage('routing.target')}>
      <ManagerPicker serviceId={serviceId} onChange={changeManager} />
      {result && (
        <QueryView
          result={result}
          skeleton={<ListSkeleton rowCount={2} leading="none" />}
          errorLayout="notice"
          empty={
            <StateMessage
              layout="card"
              icon={ServerOff}
              title={formatMessage('routing.noServer.title', { mediaType })}
              message={formatMessage('routing.noServer.message', { mediaType, service: result.service.name })}
            />
          }
        >
          {(targets) => <TargetPickers targets={targets} choice={value ?? undefined} onChange={onChange} />}
        </QueryView>
      )}
      {fieldState.invalid && <FieldError message={formatMessage('routing.target.error')} />}
    </Section>
  );
}
