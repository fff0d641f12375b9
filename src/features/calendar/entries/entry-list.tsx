import type { ScheduledRelease } from '@media-control/services/model/calendar';
import type { ReactNode } from 'react';

import { ListGroup } from '@/ui/components/lists/list-group';

import { EntryRow } from './entry-row';
import { getEntryKey } from './merge-entries';

export function EntryList({ entries, today }: { entries: ScheduledRelease[]; today: string }): ReactNode {
  return (
    <ListGroup>
      {entries.map((entry) => (
        <EntryRow key={getEntryKey(entry)} entry={entry} today={today} />
      ))}
    </ListGroup>
  );
}
