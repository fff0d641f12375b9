import type {
  Entity,
  EntityCommand,
  HomeSnapshot,
  HomeStreamHandlers,
  SmartHome,
} from '@media-control/services/model/smart-home';
import { applyEntityCommand } from '@media-control/services/rules/entity-command';
import { delay } from 'es-toolkit/promise/delay';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { requireValue } from '../errors';
import { getFluctuation } from './fluctuation';
import { SCENE_HOME } from './smart-home-scene';

const SENSOR_INTERVAL_MS = 5_000;
const SENSOR_AMPLITUDE = 0.02;

/** What the home's one scene does, by entity id. */
const FILM_NIGHT_COMMANDS: Record<string, EntityCommand> = {
  'living-room.ceiling-light': { type: 'setLevel', levelPercent: 15 },
  'living-room.floor-lamp': { type: 'setPower', isOn: false },
  'living-room.television': { type: 'setPower', isOn: true },
};

/** Sample devices finish every movement at once. */
function completeTransition(entity: Entity): Entity {
  if (entity.kind === 'lock') {
    return { ...entity, status: entity.status === 'locking' || entity.status === 'locked' ? 'locked' : 'unlocked' };
  }
  if (entity.kind === 'cover') {
    const endPositions: Partial<Record<typeof entity.status, number>> = { opening: 100, closing: 0 };
    const levelPercent = endPositions[entity.status] ?? entity.levelPercent;
    return { ...entity, levelPercent, status: levelPercent === 0 ? 'closed' : 'open' };
  }
  if (entity.kind === 'climate') {
    const isBelowTarget = (entity.currentTemperature ?? 0) < (entity.target?.temperature ?? 0);
    return { ...entity, activity: entity.mode !== 'off' && isBelowTarget ? 'heating' : 'idle' };
  }
  return entity;
}

function applyFluctuation(entity: Entity, nowMs: number): Entity {
  return entity.kind === 'sensor' && typeof entity.value === 'number'
    ? { ...entity, value: entity.value * (1 + SENSOR_AMPLITUDE * getFluctuation(nowMs, entity.value)) }
    : entity;
}

export function createSmartHome(getNowMs: () => number): SmartHome {
  const entitiesById = new Map(SCENE_HOME.entities.map((entity) => [entity.id, entity]));
  const streams = new Set<HomeStreamHandlers>();

  function createSnapshot(): HomeSnapshot {
    return {
      rooms: SCENE_HOME.rooms,
      entities: [...entitiesById.values()].map((entity) => applyFluctuation(entity, getNowMs())),
    };
  }

  function runCommand(entityId: string, command: EntityCommand): void {
    const entity = completeTransition(
      applyEntityCommand(requireValue(entitiesById.get(entityId), `Entity ${entityId}`), command),
    );
    entitiesById.set(entityId, entity);
    streams.forEach(({ onChanges }) => onChanges({ entities: [entity], removedIds: [] }));
  }

  return {
    getSnapshot: async () => createSnapshot(),

    async streamChanges(handlers) {
      const { signal, onSnapshot, onChanges } = handlers;
      streams.add(handlers);
      onSnapshot(createSnapshot());
      while (!signal.aborted) {
        onChanges({ entities: createSnapshot().entities.filter(({ kind }) => kind === 'sensor'), removedIds: [] });
        await attemptAsync(() => delay(SENSOR_INTERVAL_MS, { signal }));
      }
      streams.delete(handlers);
    },

    async sendCommand({ entityId, command }) {
      const commands = command.type === 'activateScene' ? FILM_NIGHT_COMMANDS : { [entityId]: command };
      Object.entries(commands).forEach(([id, entityCommand]) => runCommand(id, entityCommand));
    },
  };
}
