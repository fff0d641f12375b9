export interface Room {
  id: string;
  name: string;
  /** The sensors that the owner chose for the room's temperature and humidity. */
  summarySensorIds: string[];
}

export interface PowerState {
  kind: 'light' | 'switch' | 'fan';
  isOn: boolean;
  /** Brightness or speed, as an integer. Absent when it cannot be set. */
  levelPercent?: number;
  /** For a fan that has only a few speeds. */
  levelStepPercent?: number;
}

export type CoverAction = 'open' | 'close' | 'stop';

export interface CoverState {
  kind: 'cover';
  status: 'open' | 'opening' | 'closed' | 'closing' | 'unknown';
  /** 100 is fully open. Absent when the position cannot be set. */
  levelPercent?: number;
  actions: CoverAction[];
  /** A garage door, gate or door. */
  isEntrance: boolean;
}

export type ClimateMode = 'off' | 'heat' | 'cool' | 'heatCool' | 'auto' | 'dry' | 'fanOnly';

/** Temperatures are in the home's own unit. */
export interface ClimateState {
  kind: 'climate';
  mode?: ClimateMode;
  modes: ClimateMode[];
  activity?: 'heating' | 'cooling' | 'idle';
  currentTemperature?: number;
  target?: { temperature: number; min: number; max: number; step: number };
}

export interface LockState {
  kind: 'lock';
  status: 'locked' | 'locking' | 'unlocked' | 'unlocking' | 'jammed' | 'unknown';
  requiresCode: boolean;
}

export interface SensorState {
  kind: 'sensor';
  quantity: 'temperature' | 'humidity' | 'power' | 'energy' | 'battery' | 'other';
  value?: number | string;
  unit?: string;
  fractionDigits?: number;
}

export interface BinarySensorState {
  kind: 'binarySensor';
  /** `hazard` is smoke, gas, carbon monoxide or a leak. */
  category: 'opening' | 'motion' | 'hazard' | 'other';
  isActive?: boolean;
}

export type EntityState =
  PowerState | CoverState | ClimateState | LockState | { kind: 'scene' } | SensorState | BinarySensorState;

export type Entity<State extends EntityState = EntityState> = State & {
  id: string;
  name: string;
  roomId?: string;
  isAvailable: boolean;
};

export type EntityCommand =
  | { type: 'setPower'; isOn: boolean }
  | { type: 'setLevel'; levelPercent: number }
  | { type: 'moveCover'; action: CoverAction }
  | { type: 'setClimateMode'; mode: ClimateMode }
  | { type: 'setTemperature'; temperature: number }
  | { type: 'setLocked'; isLocked: boolean }
  | { type: 'activateScene' };

export interface HomeSnapshot {
  rooms: Room[];
  entities: Entity[];
}

export interface EntityChanges {
  /** New and changed entities. */
  entities: Entity[];
  removedIds: string[];
}

export interface HomeStreamHandlers {
  signal: AbortSignal;
  /** Called first, and again when rooms or their contents have been rearranged. */
  onSnapshot: (snapshot: HomeSnapshot) => void;
  onChanges: (changes: EntityChanges) => void;
}

export interface SmartHome {
  getSnapshot(): Promise<HomeSnapshot>;
  /** Resolves when `signal` aborts, and rejects when the connection is lost. */
  streamChanges(handlers: HomeStreamHandlers): Promise<void>;
  sendCommand(options: { entityId: string; command: EntityCommand }): Promise<void>;
}
