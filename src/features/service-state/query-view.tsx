import type { ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { StateMessageProps } from '@/ui/components/feedback/state-message';

import { ServiceErrorMessage } from './service-error-message';

interface QueryViewProps<Data> {
  result: ServiceResult<Data>;
  skeleton: ReactNode;
  /** Shown in place of `children` when the data is an empty list. */
  empty?: ReactNode;
  errorLayout?: StateMessageProps['layout'];
  children: (data: Data) => ReactNode;
}

/** Draws one result's loading, error, empty or loaded state. Data from an earlier read wins over an error. */
export function QueryView<Data>({ result, skeleton, empty, errorLayout, children }: QueryViewProps<Data>): ReactNode {
  const { service, data, error } = result;
  if (data === undefined) {
    return error ? <ServiceErrorMessage service={service} error={error} layout={errorLayout} /> : skeleton;
  }
  return empty !== undefined && Array.isArray(data) && data.length === 0 ? empty : children(data);
}
