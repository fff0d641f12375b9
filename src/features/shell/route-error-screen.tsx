import { type ErrorBoundaryProps, usePathname, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { ErrorScreen } from './error-screen';

const HOME_PATHS = ['/', '/onboarding'];

/** Replaces a route that threw. It leads to Home, because a full-screen route has no header, tab bar or back gesture. */
export function RouteErrorScreen(props: ErrorBoundaryProps): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();
  const isHome = HOME_PATHS.includes(usePathname());
  const homeAction = { label: formatMessage('shell.notFound.action'), onPress: () => router.dismissTo('/') };

  return <ErrorScreen {...props} secondaryAction={isHome ? undefined : homeAction} />;
}
