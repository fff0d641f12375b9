import { compact } from 'es-toolkit/array/compact';

import { joinDetails } from '@/i18n/join-details';

import { useIsNarrow } from './theme/use-is-narrow';

/** Like `joinDetails`, but a narrow window gives each detail its own line, so that no line ends with a separator. */
export function useDetailFormatter(): typeof joinDetails {
  return useIsNarrow() ? (details) => compact(details).join('\n') : joinDetails;
}
