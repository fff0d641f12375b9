import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { isConnectionRefused } from '@/connections/routing/connection-summary';
import { useRuntime } from '@/connections/runtime-context';
import { useConnectionSummary } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { getRemedyHref } from '@/features/service-state/remedies';
import { describeRoute } from '@/features/services/describe-connection';
import { ServiceLogo } from '@/features/services/service-logo';
import { ServiceRow } from '@/features/services/service-row';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';

import { canMemberSignIn } from '../sharing';

/** A service as a member sees it. One that needs their own account opens the sign-in form. */
export function SharedServiceRow({ service }: { service: Service }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { connections } = useRuntime();
  const summary = useConnectionSummary(service.id);
  const isSignedOut = summary?.status === 'unauthorised';

  function openSignIn(): void {
    router.push(getRemedyHref('memberSignIn', service));
  }

  if (!canMemberSignIn(service)) {
    // The refusal may have been temporary, and the member has no form in which to test the credential again.
    return summary && isConnectionRefused(summary) ? (
      <ListRow
        leading={<ServiceLogo type={service.type} />}
        title={service.name}
        subtitle={describeRoute(service, summary, formatMessage)}
        trailing={<Badge tone="accent" label={formatMessage('remedy.retry')} />}
        hasChevron={false}
        onPress={() => connections.getConnection(service.id).retryRefusedRoutes()}
      />
    ) : (
      <ServiceRow service={service} />
    );
  }
  return isSignedOut ? (
    <ListRow
      leading={<ServiceLogo type={service.type} />}
      title={service.name}
      trailing={<Badge tone="accent" label={formatMessage('remedy.memberSignIn')} />}
      onPress={openSignIn}
    />
  ) : (
    <ServiceRow service={service} onPress={openSignIn} />
  );
}
