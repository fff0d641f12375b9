import type { IndexerRelease } from '@media-control/services/model/indexer-manager';
import { parseReleaseName } from '@media-control/services/rules/release-name';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { ReleaseRow } from '@/features/title-management/releases/release-row';
import { joinDetails } from '@/i18n/join-details';

import { SendButton } from './send-button';

interface SearchResultRowProps {
  service: Service;
  release: IndexerRelease;
  nowMs: number;
}

export function getReleaseKey({ indexerId, guid }: IndexerRelease): string {
  return `${indexerId}:${guid}`;
}

export function SearchResultRow({ service, release, nowMs }: SearchResultRowProps): ReactNode {
  const { name, resolution } = parseReleaseName(release.name);

  return (
    <ReleaseRow
      release={release}
      heading={joinDetails([name, resolution])}
      nowMs={nowMs}
      // The key keeps a recycled row from showing the state of another release.
      control={<SendButton key={getReleaseKey(release)} service={service} release={release} />}
    />
  );
}
