import { isSameDay } from 'date-fns/isSameDay';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';

import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';

import { describeStatus, type StatusDescription } from '../describe-status';
import type { TimelineStep } from './timeline-steps';
import type { TitleProgress } from './title-progress';

const UPCOMING_ICONS = { release: Search, download: ArrowDown, import: FolderInput, library: Play };

export function describeStep(
  { stage, state }: TimelineStep,
  progress: TitleProgress,
  { formatMessage }: I18n,
): StatusDescription {
  if (state === 'current') {
    return describeStatus(progress.status, formatMessage);
  }
  if (stage === 'request') {
    const label = formatMessage('timeline.completed.request', { name: progress.request?.requestedBy ?? '' });
    return { label, icon: Check, tone: 'success' };
  }
  const label = formatMessage(stage === 'library' ? 'titleStatus.ready' : `timeline.${state}.${stage}`);
  return state === 'completed'
    ? { label, icon: Check, tone: 'success' }
    : { label, icon: UPCOMING_ICONS[stage], tone: 'neutral' };
}

/** "Radarr · 1080p · 9:14", with a date in place of the time after that day. */
export function formatStepDetails(
  { serviceName, quality, occurredAtMs }: TimelineStep,
  nowMs: number,
  i18n: I18n,
): string {
  if (occurredAtMs === undefined) {
    return joinDetails([serviceName, quality]);
  }
  const time = isSameDay(occurredAtMs, nowMs)
    ? i18n.formatTime(occurredAtMs)
    : i18n.formatDate(occurredAtMs, 'dayMonth');
  return joinDetails([serviceName, quality, time]);
}
