import type { LiveEvent } from '@media-control/companion-protocol/events';
import type { DockerApi } from '@media-control/services/adapters/docker/api';
import { z } from '@media-control/tree-shaken/zod';

import { streamJsonLines } from '../docker/json-lines';

const MEMBERSHIP_ACTIONS = ['create', 'destroy', 'rename'];
const STATE_ACTIONS = ['start', 'restart', 'die', 'stop', 'pause', 'unpause', 'health_status'];

const engineEventSchema = z.object({ Type: z.string().catch(''), Action: z.string().catch('') });

export type Topic = LiveEvent['type'];

/** Other actions change no list, and some are frequent: each health check emits three `exec_*` events. */
export function listChangedTopics({ Type, Action }: z.infer<typeof engineEventSchema>): Topic[] {
  // An action can have a detail, as in "health_status: healthy".
  const action = Action.replace(/:.*/s, '');
  if (Type === 'container' && STATE_ACTIONS.includes(action)) {
    return ['inventory'];
  }
  if (Type === 'container' && MEMBERSHIP_ACTIONS.includes(action)) {
    return ['inventory', 'volumes', 'updates'];
  }
  return Type === 'volume' && MEMBERSHIP_ACTIONS.includes(action) ? ['volumes'] : [];
}

export function streamEngineChanges(
  api: DockerApi,
  { signal, onOpen, onChange }: { signal: AbortSignal; onOpen: () => void; onChange: (topic: Topic) => void },
): Promise<void> {
  return streamJsonLines(api, engineEventSchema, {
    path: '/events',
    query: { filters: JSON.stringify({ type: ['container', 'volume'] }) },
    signal,
    onOpen,
    onMessage: (event) => listChangedTopics(event).forEach((topic) => onChange(topic)),
  });
}
