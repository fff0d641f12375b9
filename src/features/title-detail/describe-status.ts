import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import type { FormatMessage } from '@/i18n/catalog';
import type { IconComponent } from '@/ui/components/icon';
import type { Tone } from '@/ui/theme/themes';

import type { ProgressStatus } from './timeline/title-progress';

type TitleStatus = ProgressStatus | 'missing';

export interface StatusDescription {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

const STATUS_STYLES: Record<TitleStatus, Omit<StatusDescription, 'label'>> = {
  awaitingApproval: { icon: Clock, tone: 'warning' },
  declined: { icon: X, tone: 'danger' },
  requestFailed: { icon: TriangleAlert, tone: 'danger' },
  approved: { icon: Clock, tone: 'accent' },
  unreleased: { icon: CalendarClock, tone: 'accent' },
  searching: { icon: Search, tone: 'accent' },
  queueUnknown: { icon: CircleDashed, tone: 'neutral' },
  queued: { icon: Clock, tone: 'accent' },
  downloading: { icon: ArrowDown, tone: 'accent' },
  checking: { icon: RefreshCw, tone: 'accent' },
  paused: { icon: Pause, tone: 'neutral' },
  stalled: { icon: TriangleAlert, tone: 'warning' },
  downloadFailed: { icon: X, tone: 'danger' },
  importing: { icon: FolderInput, tone: 'accent' },
  importBlocked: { icon: TriangleAlert, tone: 'warning' },
  scanning: { icon: RefreshCw, tone: 'accent' },
  ready: { icon: Check, tone: 'success' },
  missing: { icon: CircleDashed, tone: 'warning' },
};

export function describeStatus(status: TitleStatus, formatMessage: FormatMessage): StatusDescription {
  return { ...STATUS_STYLES[status], label: formatMessage(`titleStatus.${status}`) };
}
