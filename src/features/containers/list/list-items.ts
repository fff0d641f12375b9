import { sortByKey } from '@media-control/services/text/sort';
import { groupBy } from 'es-toolkit/array/groupBy';

import { type ContainerEntry, countEntries } from '../container-entry';

export const CONTAINER_FILTERS = ['all', 'running', 'stopped', 'updates'] as const;

type ContainerFilter = (typeof CONTAINER_FILTERS)[number];

export interface ContainerSelection {
  filter: ContainerFilter;
  /** Absent while the search field is hidden. */
  query?: string;
}

export interface StackItem {
  kind: 'stack';
  key: string;
  /** Absent for the containers that belong to no stack. */
  stackName?: string;
  environmentName?: string;
  /** These count the whole stack, whatever the selection hides. */
  runningCount: number;
  totalCount: number;
}

interface RowItem {
  kind: 'container';
  key: string;
  entry: ContainerEntry;
  isFirst: boolean;
  isLast: boolean;
}

export type ContainerListItem = StackItem | RowItem;

const FILTER_PREDICATES: Record<ContainerFilter, (entry: ContainerEntry) => boolean> = {
  all: () => true,
  running: ({ container }) => container.state === 'running',
  stopped: ({ container }) => container.state !== 'running',
  updates: ({ update }) => update !== undefined,
};

function matchesSelection(entry: ContainerEntry, { filter, query = '' }: ContainerSelection): boolean {
  const { name, image, stackName } = entry.container;
  const searchText = query.trim().toLowerCase();
  return (
    FILTER_PREDICATES[filter](entry) &&
    [name, image, stackName, entry.environmentName].some((text) => text?.toLowerCase().includes(searchText))
  );
}

function getSortKey({ container: { name, stackName }, environmentName }: ContainerEntry): string {
  // A line feed sorts before every character of a name.
  return [environmentName, stackName === undefined ? 1 : 0, stackName, name].join('\n').toLowerCase();
}

function getStackKey({ container }: ContainerEntry): string {
  return `stack:${container.environmentId}:${container.stackName ?? ''}`;
}

/** Groups by environment and stack, in alphabetical order, with the containers that have no stack last. */
export function createListItems(entries: ContainerEntry[], selection: ContainerSelection): ContainerListItem[] {
  const hasSeveralEnvironments = new Set(entries.map(({ container }) => container.environmentId)).size > 1;
  const entriesByStack = groupBy(sortByKey(entries, getSortKey), getStackKey);

  return Object.entries(entriesByStack).flatMap(([key, stackEntries]): ContainerListItem[] => {
    const stackName = stackEntries[0]?.container.stackName;
    const environmentName = hasSeveralEnvironments ? stackEntries[0]?.environmentName : undefined;
    const { runningCount, totalCount } = countEntries(stackEntries);
    const selectedEntries = stackEntries.filter((entry) => matchesSelection(entry, selection));
    const rows = selectedEntries.map((entry, index): RowItem => ({
      kind: 'container',
      key: entry.key,
      entry,
      isFirst: index === 0,
      isLast: index === selectedEntries.length - 1,
    }));
    return rows.length === 0
      ? []
      : [{ kind: 'stack', key, stackName, environmentName, runningCount, totalCount }, ...rows];
  });
}
