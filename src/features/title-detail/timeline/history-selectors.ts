import type { HistoryEvent } from '@media-control/services/model/library-manager';
import { maxBy } from 'es-toolkit/array/maxBy';

import type { ManagerRecord, TitleRecords } from '../records/title-records';

interface ManagerEvent {
  managerRecord: ManagerRecord;
  event: HistoryEvent;
}

export function findGrabEvent({ history }: ManagerRecord, downloadId: string | undefined): HistoryEvent | undefined {
  return history.find((event) => event.kind === 'grabbed' && event.downloadId === downloadId);
}

export function findLastImport({ managerRecords }: TitleRecords): ManagerEvent | undefined {
  const imports = managerRecords.flatMap((managerRecord) =>
    managerRecord.history.filter(({ kind }) => kind === 'imported').map((event) => ({ managerRecord, event })),
  );
  return maxBy(imports, ({ event }) => event.occurredAtMs);
}
