import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

export default function StatsScreen(): ReactNode {
  return <ScreenHeader variant="topLevel" title={useI18n().formatMessage('shell.stats')} />;
}
