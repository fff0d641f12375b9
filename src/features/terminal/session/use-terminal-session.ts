import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { useRuntime } from '@/connections/runtime-context';
import { useWriteBlock } from '@/connections/use-service-mutation';
import { useConnectionSummary } from '@/connections/use-services';
import { useSettings } from '@/connections/use-settings';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { useNativeViews } from '@/ui/native-views/native-views';
import { createTerminalColors } from '@/ui/theme/terminal-colors';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

import { createServiceTarget } from './shell-target';
import { createTerminalSession, type TerminalSession } from './terminal-session';

// Gives a window of 320 points 45 columns instead of 40 at the default font size.
const NARROW_FONT_SCALE = 0.875;

function usePageAppearance(session: TerminalSession): void {
  const { theme } = useUnistyles();
  const widthScale = useIsNarrow() ? NARROW_FONT_SCALE : 1;
  const fontSize = useSettings().terminalFontSize * useWindowDimensions().fontScale * widthScale;
  const inputLabel = useI18n().formatMessage('terminal.input');
  const { data: isScreenReaderEnabled = false } = useQuery({
    queryKey: ['isScreenReaderEnabled'],
    queryFn: useNativeViews().isScreenReaderEnabled,
  });

  useEffect(
    () => session.setAppearance({ fontSize, inputLabel, isScreenReaderEnabled, colors: createTerminalColors(theme) }),
    [session, fontSize, inputLabel, isScreenReaderEnabled, theme],
  );
}

/** Connects once the terminal is on screen and `service` has a route. Disconnects on unmounting. */
export function useTerminalSession(service: Service, isSelected: boolean): TerminalSession {
  const runtime = useRuntime();
  const [session] = useState(() => createTerminalSession(runtime));
  const isVisible = useIsFocused() && isSelected;
  const isWaiting = useStore(session.store, ({ isPageReady, shell }) => isPageReady && shell.status === 'waiting');
  const activeRoute = useConnectionSummary(service.id)?.activeRoute ?? 'none';
  const writeBlock = useWriteBlock(service.id);
  const shouldConnect = isVisible && isWaiting && activeRoute !== 'none' && !writeBlock;

  usePageAppearance(session);

  useEffect(() => {
    if (shouldConnect) {
      session.connect(createServiceTarget(runtime, service));
    }
  }, [runtime, session, service, shouldConnect]);

  useEffect(() => {
    if (!isVisible) {
      session.postToPage({ type: 'hideKeyboard' });
    }
  }, [session, isVisible]);

  useEffect(() => session.disconnect, [session]);

  return session;
}
