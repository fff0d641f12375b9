import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { useLiveAnnouncement } from '@/ui/announcements';
import { Banner } from '@/ui/components/feedback/banner';
import type { IconComponent } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import type { Tone } from '@/ui/theme/themes';

import type { CheckoutFailure } from './use-checkout';

const FAILURE_STYLES: Record<CheckoutFailure, { icon: IconComponent; tone: Tone }> = {
  cancelled: { icon: Info, tone: 'neutral' },
  pending: { icon: Hourglass, tone: 'accent' },
  refused: { icon: CircleAlert, tone: 'danger' },
  nothingToRestore: { icon: Info, tone: 'neutral' },
  unreachable: { icon: CloudOff, tone: 'warning' },
};

export function CheckoutBanner({ failure }: { failure: CheckoutFailure }): ReactNode {
  const { formatMessage } = useI18n();
  const title = formatMessage(`paywall.${failure}.title`);
  const message = formatMessage(`paywall.${failure}.message`);
  useLiveAnnouncement(joinLabels([title, message]));

  return <Banner {...FAILURE_STYLES[failure]} title={title} message={message} />;
}
