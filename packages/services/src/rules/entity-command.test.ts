import { createEntity } from '@test/factories/smart-home';

import type { CoverState, EntityCommand, EntityState, LockState } from '../model/smart-home';
import { applyEntityCommand } from './entity-command';

const LOCK: LockState = { kind: 'lock', status: 'unlocked', requiresCode: false };
const COVER: CoverState = { kind: 'cover', status: 'open', actions: ['open', 'close'], isEntrance: false };

test.each<{ title: string; state: EntityState; command: EntityCommand; expected: object }>([
  {
    title: 'a level turns a light on',
    state: { kind: 'light', isOn: false },
    command: { type: 'setLevel', levelPercent: 40 },
    expected: { isOn: true, levelPercent: 40 },
  },
  {
    title: 'a level of 0 turns a fan off',
    state: { kind: 'fan', isOn: true },
    command: { type: 'setLevel', levelPercent: 0 },
    expected: { isOn: false },
  },
  {
    title: 'a lock is not locked before it says so',
    state: LOCK,
    command: { type: 'setLocked', isLocked: true },
    expected: { status: 'locking' },
  },
  {
    title: 'an unlocked lock stays unlocked',
    state: LOCK,
    command: { type: 'setLocked', isLocked: false },
    expected: { status: 'unlocked' },
  },
  {
    title: 'a half-open cover starts to open',
    state: { ...COVER, levelPercent: 50 },
    command: { type: 'moveCover', action: 'open' },
    expected: { status: 'opening' },
  },
  {
    title: 'an open cover stays open',
    state: COVER,
    command: { type: 'moveCover', action: 'open' },
    expected: { status: 'open' },
  },
])('$title', ({ state, command, expected }) => {
  expect(applyEntityCommand(createEntity(state), command)).toMatchObject(expected);
});
