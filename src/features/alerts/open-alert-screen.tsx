import { decodeAlert } from '@media-control/companion-protocol/alert-links';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getSubjectLink } from './subject-link';

/** The target of a notification's link. A link without a subject opens the inbox. */
export function OpenAlertScreen(): ReactNode {
  const alert = decodeAlert(useLocalSearchParams<{ alert?: string }>().alert ?? '');

  return <Redirect href={(alert && getSubjectLink(alert)?.href) ?? '/alerts'} />;
}
