import type { Indexer } from '@media-control/services/model/indexer-manager';
import { compact } from 'es-toolkit/array/compact';
import { sumBy } from 'es-toolkit/math/sumBy';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { indexersQuery } from '@/connections/queries/indexer-manager-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Card } from '@/ui/components/layout/card';
import { Columns } from '@/ui/components/layout/columns';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { KeyFigure } from '@/ui/components/status/key-figure';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import { Text } from '@/ui/components/text';

import { listStatusTones, sortIndexers, summariseIndexers } from './describe-indexers';
import { IndexerRow } from './indexer-row';

const POLL_INTERVAL_MS = 60_000;
const SUMMARY_WIDTH_RATIO = 0.6;

export function IndexerHealth({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const result = useServiceQuery(indexersQuery, { service, parameters: {} }, { pollIntervalMs: POLL_INTERVAL_MS });

  return (
    <QueryView
      result={result}
      skeleton={
        <Columns
          widthRatio={SUMMARY_WIDTH_RATIO}
          primary={<ListSkeleton leading="none" rowCount={1} hasProgressBar />}
          secondary={<ListSkeleton leading="tile" rowCount={5} />}
        />
      }
      empty={
        <StateMessage
          icon={Radar}
          title={formatMessage('indexers.empty.title')}
          message={formatMessage('indexers.empty.message', { service: service.name })}
        />
      }
    >
      {(indexers) => (
        <>
          <ServiceBanner results={[result]} />
          <Columns
            widthRatio={SUMMARY_WIDTH_RATIO}
            primary={<HealthSummary indexers={indexers} />}
            secondary={
              <ListGroup>
                {sortIndexers(indexers).map((indexer) => (
                  <IndexerRow key={indexer.id} service={service} indexer={indexer} />
                ))}
              </ListGroup>
            }
          />
          <WriteBlockNote service={service} />
        </>
      )}
    </QueryView>
  );
}

function HealthSummary({ indexers }: { indexers: Indexer[] }): ReactNode {
  const i18n = useI18n();
  const { value, unit } = summariseIndexers(indexers, i18n);
  const usages = compact(indexers.map(({ usage }) => usage));

  return (
    <Card accessible style={styles.summary}>
      <KeyFigure value={value} unit={unit} />
      <SegmentBar tones={listStatusTones(indexers)} height={8} />
      {usages.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {i18n.formatMessage('indexers.usage', {
            queryCount: sumBy(usages, ({ queryCount }) => queryCount),
            grabCount: sumBy(usages, ({ grabCount }) => grabCount),
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.md },
}));
