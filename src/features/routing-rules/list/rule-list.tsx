import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { requestTargetsQuery } from '@/connections/queries/request-manager-queries';
import { STALE_TIME_MS } from '@/connections/queries/service-query';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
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

export function RuleList({ service, rules }: { service: Service; rules: RoutingRule[] }): ReactNode {
  const { formatMessage } = useI18n();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const autoScroll = useAutoScroll(scrollViewRef);
  const { contentContainerStyle, ...scrollProps } = useScreenScrollProps({
    width: 'full',
    onRefresh: useRefresh().refreshQueries,
  });
  const reordering = useRuleMutation(reorderRoutingRules);
  const results = {
    movie: useServiceQuery(requestTargetsQuery, { service, parameters: { mediaType: 'movie' } }, QUERY_OPTIONS),
    tv: useServiceQuery(requestTargetsQuery, { service, parameters: { mediaType: 'tv' } }, QUERY_OPTIONS),
  };

  return (
    <Animated.ScrollView
      {...scrollProps}
      ref={scrollViewRef}
      scrollToOverflowEnabled
      contentContainerStyle={[contentContainerStyle, { gap: spacing.md }]}
    >
      <ServiceBanner results={Object.values(results)} />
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
                const targets = results[rule.mediaType].data;
                const resolution = targets && resolveRuleTarget(rule, { serviceId: service.id, targets });
                return <RuleRow rule={rule} resolution={resolution} moveActions={moveActions} />;
              }}
            />
            <Footnote>{formatMessage('routing.orderHint')}</Footnote>
          </Section>
        }
        secondary={
          results.movie.data &&
          results.tv.data && (
            <DefaultTargets service={service} targetsByMediaType={{ movie: results.movie.data, tv: results.tv.data }} />
          )
        }
      />
    </Animated.ScrollView>
  );
}
