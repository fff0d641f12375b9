import type { TmdbReference } from '@media-control/services/model/request-manager';
import { invariant } from 'es-toolkit/util/invariant';
import { type ReactNode, useState } from 'react';

import { canUseRoutingRules } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { ManagerPicker } from '@/features/routing-rules/manager-picker';
import { useRoutingRules } from '@/features/routing-rules/use-routing-rules';
import { useI18n } from '@/i18n/use-i18n';

import { FieldsPlaceholder, TitleSheet } from '../title-sheet';
import { RequestForm } from './request-form';
import { selectInitialManager } from './request-managers';
import { useRequestManagers } from './use-request-managers';

/** Chooses the request manager, and shows its form once that has loaded. */
export function RequestTitleSheet({ reference, is4k }: { reference: TmdbReference; is4k: boolean }): ReactNode {
  const { formatMessage } = useI18n();
  const storedRules = useRoutingRules();
  const rules = useRuntimeState(canUseRoutingRules) ? storedRules : [];
  const managers = useRequestManagers(reference, { rules, is4k });
  const [selectedServiceId, setSelectedServiceId] = useState<string>();

  const manager =
    managers.find(({ serviceId }) => serviceId === selectedServiceId) ??
    selectInitialManager(managers, { rules: rules ?? [], is4k });
  invariant(manager, 'RequestTitleSheet requires a request manager');
  const { service, title, context, results } = manager;
  // A later read must not replace a form that is on screen.
  if (context && selectedServiceId === undefined) {
    setSelectedServiceId(service.id);
  }

  const heading = formatMessage('requestSheet.request.heading', { mediaType: reference.mediaType });
  const managerPicker = <ManagerPicker serviceId={service.id} onChange={setSelectedServiceId} />;

  if (context) {
    return (
      <RequestForm
        key={service.id}
        heading={heading}
        service={service}
        context={context}
        managerPicker={managerPicker}
      />
    );
  }
  return (
    <TitleSheet heading={heading} title={title ?? managers.find((other) => other.title)?.title}>
      {rules && managerPicker}
      {rules && <FieldsPlaceholder results={results} />}
    </TitleSheet>
  );
}
