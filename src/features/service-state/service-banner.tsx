import { useIsFocused } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import type { ServiceResult } from '@/connections/queries/use-service-query';
import { useI18n } from '@/i18n/use-i18n';
import { useLiveAnnouncement } from '@/ui/announcements';
import { Banner } from '@/ui/components/feedback/banner';
import { useNowMs } from '@/ui/use-now-ms';

import { type BannerContent, selectBannerContent } from './banner-content';
import { useErrorPresentation } from './use-error-presentation';

interface ServiceBannerProps {
  results: ServiceResult<unknown>[];
  /** A less important banner, shown when no service is failing. */
  fallback?: ReactNode;
}

/** A screen's one banner. It says which of `results` are failing, and how old their data is. */
export function ServiceBanner({ results, fallback }: ServiceBannerProps): ReactNode {
  const content = selectBannerContent(results);
  if (!content) {
    return fallback;
  }
  return content.kind === 'problem' ? <ProblemBanner {...content} /> : <OfflineBanner {...content} />;
}

function ProblemBanner({ service, error }: Extract<BannerContent, { kind: 'problem' }>): ReactNode {
  const { remedy, action, ...content } = useErrorPresentation(service, error);
  const opensScreen = remedy !== 'retry' && remedy !== 'confirmNetwork';
  useLiveAnnouncement(useIsFocused() ? content.title : undefined);

  return opensScreen ? <Banner {...content} onPress={action.onPress} /> : <Banner {...content} action={action} />;
}

function OfflineBanner({
  services,
  isEveryServiceOffline,
  oldestUpdateMs,
}: Extract<BannerContent, { kind: 'offline' }>): ReactNode {
  const { formatMessage, formatAge } = useI18n();
  const { isRefreshing, startRefresh } = useRefresh();
  const nowMs = useNowMs();

  const title = isEveryServiceOffline
    ? formatMessage('serviceState.offline')
    : formatMessage('serviceState.servicesOffline', { count: services.length, service: services[0]?.name ?? '' });
  const message =
    oldestUpdateMs === undefined
      ? formatMessage('serviceState.contentMissing')
      : formatMessage('serviceState.contentAge', { age: formatAge(oldestUpdateMs, nowMs) });
  useLiveAnnouncement(useIsFocused() ? title : undefined);

  return (
    <Banner
      icon={CloudOff}
      title={title}
      message={message}
      action={{ label: formatMessage('remedy.retry'), isLoading: isRefreshing, onPress: startRefresh }}
    />
  );
}
