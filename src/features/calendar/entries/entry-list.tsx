import type { ScheduledRelease } from '@media-control/services/model/calendar';
import type { ReactNode } from 'react';

import { ListGroup } from '@/ui/components/lists/list-group';

import { EntryRow } from './entry-row';
import { getEntryKey } from './merge-entries';

interface EntryListProps {
  entries: ScheduledRelease[];
  today: string;
  /** Adds a column with each title's overview. */
  hasOverview?: boolean;
}

export function EntryList({ entries, today, hasOverview = false }: EntryListProps): ReactNode {
  return (
    <ListGroup>
      {entries.map((entry) => (
        <EntryRow key={getEntryKey(entry)} entry={entry} today={today} hasOverview={hasOverview} />
      ))}
    </ListGroup>
  );
}
