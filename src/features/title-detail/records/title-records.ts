import type { ServiceError } from '@media-control/services/http/service-error';
import type { HistoryEvent, ManagedTitleDetail } from '@media-control/services/model/library-manager';
import type { LibraryTitleDetail, PlayableItem } from '@media-control/services/model/media-server';
import type { CatalogTitleDetail, RequestPermissions } from '@media-control/services/model/request-manager';

import type { Service } from '@/database/schema/services';

import type { TitleDownload } from './title-downloads';

/** The title in the request manager's catalogue. */
export interface CatalogRecord {
  service: Service;
  title: CatalogTitleDetail;
}

/** The title in a library manager that holds it. */
export interface ManagerRecord {
  service: Service;
  title: ManagedTitleDetail;
  downloads: TitleDownload[];
  /** An empty `downloads` is conclusive only when this is `loaded`. */
  queueStatus: 'loading' | 'loaded' | 'failed';
  /** Newest first. */
  history: HistoryEvent[];
  /** When this device last started an automatic search for any part of the title. */
  searchStartedAtMs?: number;
}

/** The title in a media server that holds it. */
export interface LibraryRecord {
  service: Service;
  title: LibraryTitleDetail;
  /** Absent for a film, and until the server has listed them. */
  episodes?: PlayableItem[];
}

/** What the connected services have reported about one title so far. */
export interface TitleRecords {
  requestManager?: Service;
  requestPermissions?: RequestPermissions;
  catalogRecord?: CatalogRecord;
  /** Every library manager for the title's media type. */
  managers: Service[];
  managerRecords: ManagerRecord[];
  mediaServers: Service[];
  libraryRecords: LibraryRecord[];
}

/** Whether a media server or a library manager has at least one file of the title. */
export function hasAnyFile({ libraryRecords, managerRecords }: TitleRecords): boolean {
  return (
    libraryRecords.length > 0 ||
    managerRecords.some(({ title }) => title.fileStatus === 'complete' || title.fileStatus === 'partial')
  );
}

/** Whether `error` only means that the service does not have the title. */
export function isTitleAbsent(error: ServiceError | undefined): boolean {
  return error?.details.reason === 'notFound';
}
