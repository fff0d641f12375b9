import type { RequestTarget } from '@media-control/services/model/request-manager';
import type { MediaType } from '@media-control/services/model/title';
import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { requestTargetsQuery } from '@/connections/queries/request-manager-queries';
import { STALE_TIME_MS } from '@/connections/queries/service-query';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import { reorderRoutingRules } from '@/database/repositories/routing-rule-repository';
import type { RoutingRule } from '@/database/schema/routing-rules';
import type { Service } from '@/database/schema/services';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { SortableList } from '@/ui/components/lists/sortable-list';
import { useAutoScroll } from '@/ui/components/lists/use-auto-scroll';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';
import { spacing } from '@/ui/theme/tokens';

import { resolveRuleTarget } from '../match-rules';
import { useRuleMutation } from '../use-routing-rules';
import { DefaultTargets } from './default-targets';
import { RuleRow } from './rule-row';

// This screen reports missing servers, so it accepts a less stale list than the request sheet does.
const QUERY_OPTIONS = { staleTimeMs: STALE_TIME_MS.short };

/** `service` is the request manager that gets the requests which no rule matches. */
export function RuleList({ service, rules }: { service: Service; rules: RoutingRule[] }): ReactNode {
  const { formatMessage } = useI18n();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const autoScroll = useAutoScroll(scrollViewRef);
  const { contentContainerStyle, ...scrollProps } = useScreenScrollProps({
    width: 'full',
    onRefresh: useRefresh().refreshQueries,
  });
  const reordering = useRuleMutation(reorderRoutingRules);
  const services = useServices('requestManager');
  const results = {
    movie: useServiceQueries(requestTargetsQuery, { mediaType: 'movie' }, QUERY_OPTIONS),
    tv: useServiceQueries(requestTargetsQuery, { mediaType: 'tv' }, QUERY_OPTIONS),
  };

  function findTargets({ id }: Service, mediaType: MediaType): RequestTarget[] | undefined {
    return results[mediaType].find((result) => result.service.id === id)?.data;
  }

  const movieTargets = findTargets(service, 'movie');
  const tvTargets = findTargets(service, 'tv');

  return (
    <Animated.ScrollView
      {...scrollProps}
      ref={scrollViewRef}
      scrollToOverflowEnabled
      contentContainerStyle={[contentContainerStyle, { gap: spacing.md }]}
    >
      <ServiceBanner results={[...results.movie, ...results.tv]} />
      <Columns
        widthRatio={1.4}
        primary={
          <Section title={formatMessage('routing.rules')}>
            <SortableList
              items={rules}
              getKey={({ id }) => id}
              autoScroll={autoScroll}
              onReorder={reordering.mutateAsync}
              renderRow={(rule, moveActions) => {
                // A rule whose request manager was removed resolves against `service`, as serverMissing.
                const manager = services.find(({ id }) => id === rule.serviceId) ?? service;
                const targets = findTargets(manager, rule.mediaType);
                const resolution = targets && resolveRuleTarget(rule, { serviceId: manager.id, targets });
                const managerName = services.length > 1 ? manager.name : undefined;
                return (
                  <RuleRow rule={rule} resolution={resolution} managerName={managerName} moveActions={moveActions} />
                );
              }}
            />
            <Footnote>{formatMessage('routing.orderHint')}</Footnote>
          </Section>
        }
        secondary={
          movieTargets &&
          tvTargets && <DefaultTargets service={service} targetsByMediaType={{ movie: movieTargets, tv: tvTargets }} />
        }
      />
    </Animated.ScrollView>
  );
}
