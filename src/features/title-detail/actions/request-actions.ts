import type { TitleIdentity } from '@media-control/services/model/title';
import { isTitleRequestable } from '@media-control/services/rules/requestable-title';
import { compact } from 'es-toolkit/array/compact';

import type { Service } from '@/database/schema/services';

import { hasAnyFile, type TitleRecords } from '../records/title-records';

/** A button that opens the request sheet. */
export interface RequestAction {
  kind: 'request' | 'requestSeasons' | 'request4k' | 'add' | 'addCopy';
  /** The services that could receive the write. */
  services: Service[];
}

function getRequestKind({ mediaType }: TitleIdentity, records: TitleRecords): RequestAction['kind'] | undefined {
  const catalogTitle = records.catalogRecord?.title;
  // The request manager learns of a title that was added elsewhere only at its next scan.
  const isStoredOrMonitored = hasAnyFile(records) || records.managerRecords.some(({ title }) => title.isMonitored);

  if (catalogTitle && !isTitleRequestable(catalogTitle, { is4k: false })) {
    return undefined;
  }
  if (mediaType === 'movie' || !catalogTitle) {
    return isStoredOrMonitored ? undefined : 'request';
  }
  return isStoredOrMonitored || catalogTitle.availability !== 'notRequested' ? 'requestSeasons' : 'request';
}

function listAddActions(records: TitleRecords): RequestAction[] {
  const services = records.managers.filter(
    ({ id }) => !records.managerRecords.some(({ service }) => service.id === id),
  );
  return services.length > 0 ? [{ kind: records.managerRecords.length > 0 ? 'addCopy' : 'add', services }] : [];
}

export function listRequestActions(identity: TitleIdentity, records: TitleRecords): RequestAction[] {
  const { requestManager, requestPermissions, catalogRecord } = records;
  if (!requestManager) {
    return listAddActions(records);
  }
  if (identity.tmdbId === undefined) {
    return [];
  }

  const canRequest = requestPermissions?.canRequest[identity.mediaType] ?? true;
  const canRequest4k = requestPermissions?.canRequest4k[identity.mediaType] ?? false;
  const kinds = compact([
    canRequest && getRequestKind(identity, records),
    canRequest4k && catalogRecord && isTitleRequestable(catalogRecord.title, { is4k: true }) && ('request4k' as const),
  ]);
  return kinds.map((kind) => ({ kind, services: [requestManager] }));
}
