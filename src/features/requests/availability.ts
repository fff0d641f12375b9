import type { Availability } from '@media-control/services/model/request-manager';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';

import type { FormatMessage } from '@/i18n/catalog';
import type { BadgeProps } from '@/ui/components/status/badge';

/** A library manager's search reports only that it holds a title (`added`), not whether the title has files. */
export type TitleAvailability = Availability | 'added';

const AVAILABILITY_STYLES: Record<
  Exclude<TitleAvailability, 'notRequested'>,
  Required<Pick<BadgeProps, 'icon' | 'tone'>>
> = {
  pending: { icon: Clock, tone: 'warning' },
  processing: { icon: ArrowDown, tone: 'accent' },
  added: { icon: Bookmark, tone: 'accent' },
  partlyAvailable: { icon: CircleDashed, tone: 'success' },
  available: { icon: Check, tone: 'success' },
  blocklisted: { icon: Ban, tone: 'neutral' },
};

/** Returns the badge of a title or a season. One that can still be requested has none. */
export function describeAvailability(
  availability: TitleAvailability,
  formatMessage: FormatMessage,
): Required<Pick<BadgeProps, 'icon' | 'label' | 'tone'>> | undefined {
  return availability === 'notRequested'
    ? undefined
    : { ...AVAILABILITY_STYLES[availability], label: formatMessage(`availability.${availability}`) };
}
