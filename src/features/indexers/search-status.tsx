import type { IndexerRelease } from '@media-control/services/model/indexer-manager';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ReleaseSearchProgress } from '@/features/title-management/releases/release-search-progress';
import type { ReleaseOrder } from '@/features/title-management/releases/sort-releases';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SectionHeader } from '@/ui/components/layout/section-header';

const ORDERS: ReleaseOrder[] = ['seeders', 'newest', 'largest', 'smallest'];

interface SearchStatusProps {
  result: ServiceResult<IndexerRelease[]>;
  order: ReleaseOrder;
  onChangeOrder: (order: ReleaseOrder) => void;
}

/** Everything between the search field and the rows of its results. */
export function SearchStatus({ result, order, onChangeOrder }: SearchStatusProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <QueryView
      result={result}
      skeleton={<ReleaseSearchProgress serviceName={result.service.name} />}
      empty={
        <StateMessage
          icon={SearchX}
          title={formatMessage('releases.empty.title')}
          message={formatMessage('indexers.noResults')}
        />
      }
    >
      {(releases) => (
        <>
          <ServiceBanner results={[result]} />
          <ChipRow>
            {ORDERS.map((value) => (
              <Chip
                key={value}
                label={formatMessage(`releases.sort.${value}`)}
                isSelected={value === order}
                onPress={() => onChangeOrder(value)}
              />
            ))}
          </ChipRow>
          <SectionHeader title={formatMessage('releases.count', { count: releases.length })} />
        </>
      )}
    </QueryView>
  );
}
