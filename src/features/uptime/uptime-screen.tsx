import type { Monitor } from '@media-control/services/model/uptime-monitor';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Card } from '@/ui/components/layout/card';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { KeyFigure } from '@/ui/components/status/key-figure';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import { ListScreen } from '@/ui/navigation/list-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { listStatusTones, sortMonitors, summariseMonitors } from './describe-monitors';
import { MonitorRow } from './monitor-row';
import { MONITOR_POLL_INTERVAL_MS, monitorsQuery } from './queries';

export function UptimeScreen(): ReactNode {
  return <CapabilityScreen capability="uptimeMonitor" Content={UptimeContent} />;
}

function UptimeContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const result = useServiceQuery(
    monitorsQuery,
    { service, parameters: {} },
    { pollIntervalMs: MONITOR_POLL_INTERVAL_MS },
  );
  const monitors = sortMonitors(result.data ?? []);

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <ListScreen
        items={monitors}
        getKey={({ id }) => id}
        renderRow={(monitor) => <MonitorRow monitor={monitor} />}
        onRefresh={refreshQueries}
      >
        {switcher}
        <QueryView
          result={result}
          skeleton={<ListSkeleton leading="tile" rowCount={6} />}
          empty={
            <StateMessage
              icon={HeartPulse}
              title={formatMessage('uptime.empty.title')}
              message={formatMessage('uptime.empty.message', { service: service.name })}
            />
          }
        >
          {() => (
            <>
              <ServiceBanner results={[result]} />
              <UptimeSummary monitors={monitors} />
            </>
          )}
        </QueryView>
      </ListScreen>
    </>
  );
}

function UptimeSummary({ monitors }: { monitors: Monitor[] }): ReactNode {
  const i18n = useI18n();
  const { value, unit } = summariseMonitors(monitors, i18n);
  const hasUptime = monitors.some(({ uptimeFraction }) => uptimeFraction !== undefined);

  return (
    <>
      <Card accessible style={styles.summary}>
        <KeyFigure value={value} unit={unit} />
        <SegmentBar tones={listStatusTones(monitors)} height={8} />
      </Card>
      <SectionHeader
        title={i18n.formatMessage('uptime.monitors')}
        detail={i18n.formatMessage(hasUptime ? 'uptime.legend.withUptime' : 'uptime.legend.responseOnly')}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.md, marginBottom: theme.spacing.xs },
}));
