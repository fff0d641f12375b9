import type { ScheduledRelease } from '@media-control/services/model/calendar';
import { xor } from 'es-toolkit/array/xor';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { useSettings } from '@/connections/use-settings';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { Banner } from '@/ui/components/feedback/banner';

const VIDEO_KINDS: ScheduledRelease['kind'][] = ['episode', 'cinema', 'digital', 'disc'];

export function KindFilterMenu(): ReactNode {
  const { formatMessage } = useI18n();
  const { hiddenCalendarKinds } = useSettings();
  const saveSettings = useSaveSettings();
  const kinds = useServices('musicManager').length > 0 ? VIDEO_KINDS.concat('album') : VIDEO_KINDS;

  return (
    <MenuButton
      icon={ListFilter}
      color={hiddenCalendarKinds.length > 0 ? 'accent' : undefined}
      label={formatMessage('calendar.filter')}
      items={kinds.map((kind) => ({
        label: formatMessage(`calendar.kind.${kind}`),
        isSelected: !hiddenCalendarKinds.includes(kind),
        onSelect: () => saveSettings({ hiddenCalendarKinds: xor(hiddenCalendarKinds, [kind]) }),
      }))}
    />
  );
}

/** Names the hidden kinds, because the filter outlasts the launch in which it was set. */
export function KindFilterBanner(): ReactNode {
  const { formatMessage } = useI18n();
  const { hiddenCalendarKinds } = useSettings();
  const saveSettings = useSaveSettings();

  if (hiddenCalendarKinds.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={ListFilter}
      title={formatMessage('calendar.filter.title')}
      message={joinDetails(hiddenCalendarKinds.map((kind) => formatMessage(`calendar.kind.${kind}`)))}
      action={{
        label: formatMessage('calendar.filter.reset'),
        onPress: () => saveSettings({ hiddenCalendarKinds: [] }),
      }}
    />
  );
}
