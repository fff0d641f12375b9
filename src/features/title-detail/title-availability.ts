import { hasAnyFile, type TitleRecords } from './records/title-records';

export type StoredAvailability = 'available' | 'partlyAvailable' | 'missing' | 'blocklisted';

/** The request manager calls a series partly available also when only unaired episodes are absent. */
function hasAbsentEpisodes({ catalogRecord, managerRecords }: TitleRecords): boolean {
  const fileStatuses = managerRecords.map(({ title }) => title.fileStatus);
  if (fileStatuses.includes('complete')) {
    return (
      catalogRecord?.title.availability === 'partlyAvailable' &&
      catalogRecord.title.seasons.some(({ availability }) => availability === 'notRequested')
    );
  }
  return fileStatuses.includes('partial') || catalogRecord?.title.availability === 'partlyAvailable';
}

/** The status of a title that is not in progress. Undefined when no service holds it. */
export function getAvailability(records: TitleRecords): StoredAvailability | undefined {
  const catalogAvailability = records.catalogRecord?.title.availability;

  if (hasAbsentEpisodes(records)) {
    return 'partlyAvailable';
  }
  if (catalogAvailability === 'available' || hasAnyFile(records)) {
    return 'available';
  }
  if (catalogAvailability === 'blocklisted') {
    return 'blocklisted';
  }
  return records.managerRecords.some(({ title }) => title.fileStatus === 'missing') ? 'missing' : undefined;
}
