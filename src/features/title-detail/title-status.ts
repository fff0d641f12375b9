import { hasAnyFile, type TitleRecords } from './records/title-records';
import type { ProgressStatus } from './timeline/title-progress';

export type Availability = 'available' | 'partlyAvailable' | 'missing' | 'blocklisted';

export type TitleStatus = ProgressStatus | Availability;

/** The status of a title that is not in progress. Undefined when no service holds it. */
export function getAvailability(records: TitleRecords): Availability | undefined {
  const catalogAvailability = records.catalogRecord?.title.availability;
  const fileStatuses = records.managerRecords.map(({ title }) => title.fileStatus);

  if (
    catalogAvailability === 'partlyAvailable' ||
    (fileStatuses.includes('partial') && !fileStatuses.includes('complete'))
  ) {
    return 'partlyAvailable';
  }
  if (catalogAvailability === 'available' || hasAnyFile(records)) {
    return 'available';
  }
  if (catalogAvailability === 'blocklisted') {
    return 'blocklisted';
  }
  return fileStatuses.includes('missing') ? 'missing' : undefined;
}
