import { type QueryStatus, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { downloadsQuery } from '@/connections/queries/download-client-queries';
import { indexersQuery } from '@/connections/queries/indexer-manager-queries';
import { queueItemsQuery } from '@/connections/queries/library-manager-queries';
import { STALE_TIME_MS } from '@/connections/queries/service-query';
import { useRefresh } from '@/connections/queries/use-refresh';
import { type ServiceResult, useServiceQueries } from '@/connections/queries/use-service-query';
import { useRuntime } from '@/connections/runtime-context';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Columns } from '@/ui/components/layout/columns';
import { useHasColumns } from '@/ui/components/layout/use-has-columns';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { checkStack } from './findings/finding-store';
import { useActiveFindings } from './findings/use-findings';
import { CheckedServices } from './list/checked-services';
import { FindingHistory } from './list/finding-history';
import { FindingList } from './list/finding-list';
import { FindingSkeleton } from './list/finding-skeleton';

const CHECK_INTERVAL_MS = 60_000;
/** Centres the outcome in its column, which is otherwise only as high as its content. */
const OUTCOME_COLUMN_HEIGHT = 600;

/** Checks on opening, on pull to refresh, and once a minute while the screen has focus. */
function useStackCheck(): QueryStatus {
  const runtime = useRuntime();
  const { status } = useQuery({
    queryKey: ['doctorCheck'],
    queryFn: () => checkStack(runtime, STALE_TIME_MS.live).then(() => null),
    enabled: useIsFocused(),
    refetchInterval: CHECK_INTERVAL_MS,
    gcTime: 0,
  });
  return status;
}

function CheckResult({ results }: { results: ServiceResult<unknown>[] }): ReactNode {
  const { formatMessage } = useI18n();
  const checkStatus = useStackCheck();
  const findings = useActiveFindings();
  const hasColumns = useHasColumns();

  if (findings.length > 0) {
    return <FindingList findings={findings} />;
  }
  if (checkStatus === 'pending') {
    return <FindingSkeleton />;
  }
  const outcome = checkStatus === 'error' || results.some(({ error }) => error) ? 'incomplete' : 'allClear';
  return (
    <View style={hasColumns && { minHeight: OUTCOME_COLUMN_HEIGHT }}>
      <StateMessage
        icon={Stethoscope}
        tone={outcome === 'allClear' ? 'success' : 'neutral'}
        title={formatMessage(`doctor.${outcome}.title`)}
        message={formatMessage(`doctor.${outcome}.message`)}
      />
    </View>
  );
}

export function DoctorScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const results = [
    ...useServiceQueries(downloadsQuery, {}),
    ...useServiceQueries(queueItemsQuery, {}),
    ...useServiceQueries(indexersQuery, {}),
  ];

  return (
    <>
      <ScreenHeader title={formatMessage('doctor.title')} />
      <ScrollScreen width="full" onRefresh={refreshQueries}>
        <ServiceBanner results={results} />
        {results.length === 0 ? (
          <NoServiceMessage
            capability="downloadClient"
            icon={Stethoscope}
            title={formatMessage('doctor.noService.title')}
            message={formatMessage('doctor.noService.message')}
          />
        ) : (
          <Columns
            widthRatio={1.4}
            primary={<CheckResult results={results} />}
            secondary={
              <>
                <FindingHistory status="applied" />
                <FindingHistory status="dismissed" />
                <CheckedServices results={results} />
              </>
            }
          />
        )}
      </ScrollScreen>
    </>
  );
}
