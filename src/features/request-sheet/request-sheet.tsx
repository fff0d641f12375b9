import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { parseTitleLink } from '@/features/titles/title-link';
import { useI18n } from '@/i18n/use-i18n';

import { AddTitleSheet } from './add/add-title-sheet';
import { RequestTitleSheet } from './request/request-title-sheet';
import { FieldsPlaceholder, TitleSheet } from './title-sheet';

/** Requests the route's title through the request manager or, without one, adds it to a library manager. */
export function RequestSheet(): ReactNode {
  const { formatMessage } = useI18n();
  const routeParameters = useLocalSearchParams();
  const link = parseTitleLink(routeParameters);
  const hasRequestManager = useServices('requestManager').length > 0;

  if (!link) {
    return (
      <TitleSheet heading={formatMessage('title.action.request')} title={undefined}>
        <FieldsPlaceholder results={[]} />
      </TitleSheet>
    );
  }
  const { mediaType, tmdbId, tvdbId, imdbId } = link;
  return hasRequestManager && tmdbId !== undefined ? (
    <RequestTitleSheet reference={{ mediaType, tmdbId }} is4k={routeParameters.is4k === 'true'} />
  ) : (
    <AddTitleSheet identity={{ mediaType, tmdbId, tvdbId, imdbId }} />
  );
}
