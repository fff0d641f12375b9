import { mapInSlices } from '@media-control/services/parsing/map-in-slices';

import type { IndexEntry } from '@/database/schema/index-entries';

const ID_NAMES = ['tmdbId', 'tvdbId', 'imdbId'] as const;

/** A node of a disjoint-set forest. Only a root holds all the entries of its title. */
interface Group {
  entries: IndexEntry[];
  parent?: Group;
}

function createGroupIndex(): Record<(typeof ID_NAMES)[number], Map<number | string, Group>> {
  return { tmdbId: new Map(), tvdbId: new Map(), imdbId: new Map() };
}

function findRoot(group: Group): Group {
  return group.parent ? findRoot(group.parent) : group;
}

function mergeGroups(first: Group, second: Group): void {
  const firstRoot = findRoot(first);
  const secondRoot = findRoot(second);
  if (firstRoot !== secondRoot) {
    firstRoot.entries.push(...secondRoot.entries);
    secondRoot.parent = firstRoot;
  }
}

/** Groups the entries of one media type that share an id, directly or through other entries. */
export async function groupEntriesByTitle(entries: IndexEntry[]): Promise<IndexEntry[][]> {
  const indexes = { movie: createGroupIndex(), tv: createGroupIndex() };

  function addEntry(entry: IndexEntry): Group {
    const group: Group = { entries: [entry] };
    for (const idName of ID_NAMES) {
      const id = entry[idName];
      if (id !== undefined) {
        const groupsById = indexes[entry.mediaType][idName];
        mergeGroups(groupsById.get(id) ?? group, group);
        groupsById.set(id, group);
      }
    }
    return group;
  }

  const groups = await mapInSlices(entries, addEntry);
  return groups.filter((group) => !group.parent).map((root) => root.entries);
}
