import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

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

/** Groups by environment and stack, in alphabetical order, with the containers that have no stack last. */
export function createListItems(entries: ContainerEntry[], selection: ContainerSelection): ContainerListItem[] {
  const hasSeveralEnvironments = new Set(entries.map(({ container }) => container.environmentId)).size > 1;
  const groups = groupBy(entries, ({ container }) => `stack:${container.environmentId}:${container.stackName ?? ''}`);
  const stacks = Object.entries(groups).map(([key, stackEntries]) => ({
    key,
    stackEntries,
    stackName: stackEntries[0]?.container.stackName,
    environmentName: hasSeveralEnvironments ? stackEntries[0]?.environmentName : undefined,
  }));
  const sortedStacks = sortBy(stacks, [
    ({ environmentName = '' }) => environmentName.toLowerCase(),
    ({ stackName }) => stackName === undefined,
    ({ stackName = '' }) => stackName.toLowerCase(),
  ]);

  return sortedStacks.flatMap(({ stackEntries, ...stack }): ContainerListItem[] => {
    const { runningCount, totalCount } = countEntries(stackEntries);
    const selectedEntries = stackEntries.filter((entry) => matchesSelection(entry, selection));
    const rows = sortBy(selectedEntries, [({ container }) => container.name.toLowerCase()]).map(
      (entry, index): RowItem => ({
        kind: 'container',
        key: entry.key,
        entry,
        isFirst: index === 0,
        isLast: index === selectedEntries.length - 1,
      }),
    );
    return rows.length === 0 ? [] : [{ kind: 'stack', ...stack, runningCount, totalCount }, ...rows];
  });
}
