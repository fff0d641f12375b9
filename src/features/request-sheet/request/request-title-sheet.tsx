import type { TmdbReference } from '@media-control/services/model/request-manager';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';

import { canUseRoutingRules } from '@/connections/entitlement';
import {
  catalogTitleQuery,
  requestPermissionsQuery,
  requestTargetsQuery,
} from '@/connections/queries/request-manager-queries';
import { useServiceQuery, useTargetQueries } from '@/connections/queries/use-service-query';
import { useRuntimeState } from '@/connections/runtime-context';
import type { Service } from '@/database/schema/services';
import { useRoutingRules } from '@/features/routing-rules/use-routing-rules';
import { useI18n } from '@/i18n/use-i18n';

import { FieldsPlaceholder, TitleSheet } from '../title-sheet';
import { RequestForm } from './request-form';

interface RequestTitleSheetProps {
  service: Service;
  reference: TmdbReference;
  is4k: boolean;
}

/** Loads everything that the form's initial values depend on. */
export function RequestTitleSheet({ service, reference, is4k }: RequestTitleSheetProps): ReactNode {
  const { formatMessage, locale } = useI18n();
  const { mediaType } = reference;
  const storedRules = useRoutingRules();
  const canUseRules = useRuntimeState(canUseRoutingRules);
  const titleResult = useServiceQuery(catalogTitleQuery, { service, parameters: { ...reference, language: locale } });
  const permissionsResult = useServiceQuery(requestPermissionsQuery, { service, parameters: {} });
  const permissions = permissionsResult.data;
  const [targetsResult] = useTargetQueries(
    requestTargetsQuery,
    permissions?.canChooseTarget ? [{ service, parameters: { mediaType } }] : [],
  );

  const title = titleResult.data;
  const targets = targetsResult ? targetsResult.data : [];
  const rules = canUseRules ? storedRules : [];
  const heading = formatMessage('requestSheet.request.heading', { mediaType });

  if (title && permissions && targets && rules) {
    const context = { serviceId: service.id, title, permissions, targets, rules, is4k };
    return <RequestForm heading={heading} service={service} context={context} />;
  }
  return (
    <TitleSheet heading={heading} title={title}>
      {rules && <FieldsPlaceholder results={compact([titleResult, permissionsResult, targetsResult])} />}
    </TitleSheet>
  );
}
