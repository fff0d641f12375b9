import type { Container } from '@media-control/services/model/container-host';
import { compact } from 'es-toolkit/array/compact';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { ContainerEntry } from '@/features/containers/container-entry';
import { getContainerStatus, getLifecycleActions, STATUS_TONES } from '@/features/containers/container-status';
import type { Tone } from '@/ui/theme/themes';

export const STACK_ACTIONS = ['start', 'restart', 'stop'] as const;

export type StackAction = (typeof STACK_ACTIONS)[number];

const TONES_BY_SEVERITY: Tone[] = ['danger', 'warning', 'accent', 'success'];

export interface Stack {
  name: string;
  entries: ContainerEntry[];
}

/** In alphabetical order. Containers that belong to no stack are left out. */
export function listStacks(entries: ContainerEntry[]): Stack[] {
  const sortedEntries = sortBy(entries, [({ container }) => container.name.toLowerCase()]);
  const entriesByStack = groupBy(sortedEntries, ({ container }) => container.stackName ?? '');
  return compact(Object.keys(entriesByStack))
    .sort()
    .map((name) => ({ name, entries: entriesByStack[name] ?? [] }));
}

export function listContainerTones({ entries }: Stack): Tone[] {
  return entries.map(({ container }) => STATUS_TONES[getContainerStatus(container)]);
}

/** The tone of the container in the worst state. */
export function getStackTone(stack: Stack): Tone {
  const tones = listContainerTones(stack);
  return TONES_BY_SEVERITY.find((tone) => tones.includes(tone)) ?? 'neutral';
}

/** The containers on which `action` is allowed and would have an effect. */
export function listActionTargets({ entries }: Stack, action: StackAction): Container[] {
  return entries
    .map(({ container }) => container)
    .filter((container) => getLifecycleActions(container).includes(action));
}
