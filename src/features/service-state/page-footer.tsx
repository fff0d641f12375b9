import type { ReactNode } from 'react';

import type { CursorPages } from '@/connections/queries/use-cursor-pages';

import { ServiceErrorMessage } from './service-error-message';

interface PageFooterProps {
  pages: CursorPages<unknown>;
  skeleton: ReactNode;
  empty: ReactNode;
}

/** Ends a paged list with its loading, error or empty state. */
export function PageFooter({ pages: { items, pendingPage }, skeleton, empty }: PageFooterProps): ReactNode {
  if (!pendingPage) {
    return items.length === 0 && empty;
  }
  const { service, error } = pendingPage;
  const layout = items.length === 0 ? 'screen' : 'notice';
  return error ? <ServiceErrorMessage service={service} error={error} layout={layout} /> : skeleton;
}
