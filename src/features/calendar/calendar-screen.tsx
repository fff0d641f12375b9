import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServices } from '@/connections/use-services';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useNowMs } from '@/ui/use-now-ms';

import { AgendaView } from './agenda/agenda-view';
import { toCalendarDate } from './dates';
import { KindFilterMenu } from './kind-filter';
import { MonthView } from './month/month-view';

const VIEW_NAMES = ['month', 'agenda'] as const;

export function CalendarScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const hasManager = [...useServices('libraryManager'), ...useServices('musicManager')].length > 0;

  return (
    <>
      <ScreenHeader
        variant="topLevel"
        title={formatMessage('shell.calendar')}
        trailing={hasManager && <KindFilterMenu />}
      />
      {hasManager ? (
        <CalendarViews />
      ) : (
        <ScrollScreen>
          <NoServiceMessage
            capability="libraryManager"
            icon={CalendarDays}
            title={formatMessage('calendar.noService.title')}
            message={formatMessage('calendar.noService.message')}
          />
        </ScrollScreen>
      )}
    </>
  );
}

function CalendarViews(): ReactNode {
  const { formatMessage } = useI18n();
  const today = toCalendarDate(useNowMs());
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('month');
  const CurrentView = viewName === 'month' ? MonthView : AgendaView;

  const viewPicker = (
    <View style={styles.viewPicker}>
      <SegmentedControl
        label={formatMessage('calendar.view')}
        options={VIEW_NAMES.map((value) => ({ value, label: formatMessage(`calendar.view.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
    </View>
  );
  return <CurrentView today={today} viewPicker={viewPicker} />;
}

const styles = StyleSheet.create({
  viewPicker: { width: { compact: '100%', wide: 320 } },
});
