import { ErrorScreen } from '@/features/shell/error-screen';
import { RouteErrorScreen } from '@/features/shell/route-error-screen';

export { RootLayout as default } from '@/features/shell/root-layout';

export const ErrorBoundary = ErrorScreen;

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: RouteErrorScreen };
