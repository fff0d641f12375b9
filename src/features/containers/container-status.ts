import type { Container, ContainerAction, ContainerState } from '@media-control/services/model/container-host';
import { millisecondsInSecond, secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { intersection } from 'es-toolkit/array/intersection';

import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import type { Tone } from '@/ui/theme/themes';

export type ContainerStatus = ContainerState | 'starting' | 'unhealthy' | 'crashed';

export const STATUS_TONES: Record<ContainerStatus, Tone> = {
  running: 'success',
  starting: 'accent',
  unhealthy: 'warning',
  restarting: 'warning',
  paused: 'neutral',
  stopped: 'neutral',
  crashed: 'danger',
};

/** Success, and the codes of SIGINT, SIGKILL and SIGTERM, which a requested stop sends. */
const EXPECTED_EXIT_CODES = [0, 130, 137, 143];

const ACTIONS_BY_STATE: Record<ContainerState, ContainerAction[]> = {
  running: ['restart', 'stop'],
  restarting: ['stop'],
  paused: ['start', 'stop'],
  stopped: ['start'],
};

const UPTIME_UNITS = [
  { name: 'days', durationSec: secondsInDay },
  { name: 'hours', durationSec: secondsInHour },
  { name: 'minutes', durationSec: secondsInMinute },
] as const;

export function getContainerStatus({ state, health, exitCode = 0, isOutOfMemory = false }: Container): ContainerStatus {
  if (state === 'running' && (health === 'starting' || health === 'unhealthy')) {
    return health;
  }
  return state === 'stopped' && (isOutOfMemory || !EXPECTED_EXIT_CODES.includes(exitCode)) ? 'crashed' : state;
}

/** The allowed actions, apart from `update`, that apply in the container's state. */
export function getLifecycleActions({ state, allowedActions }: Container): ContainerAction[] {
  return intersection(ACTIONS_BY_STATE[state], allowedActions);
}

function describeUptime({ health, stateDurationSec = 0 }: Container, { formatMessage }: I18n): string {
  const unit = UPTIME_UNITS.find(({ durationSec }) => stateDurationSec >= durationSec);
  const duration = unit
    ? formatMessage(`containers.uptime.${unit.name}`, { count: Math.floor(stateDurationSec / unit.durationSec) })
    : formatMessage('containers.uptime.seconds');
  return formatMessage('containers.summary.running', { health: health ?? 'none', duration });
}

export function describeExitCause({ exitCode, isOutOfMemory }: Container, { formatMessage }: I18n): string | undefined {
  if (isOutOfMemory) {
    return formatMessage('containers.cause.outOfMemory');
  }
  return exitCode ? formatMessage('containers.cause.exitCode', { exitCode: String(exitCode) }) : undefined;
}

/** "Healthy · up 6 days" or "Exited 12 minutes ago · out of memory". */
export function describeStatus(container: Container, i18n: I18n, formatDetails = joinDetails): string {
  const { formatMessage, formatAge } = i18n;
  const { state, stateDurationSec } = container;
  const status = getContainerStatus(container);
  const exitCause = status === 'crashed' || status === 'restarting' ? describeExitCause(container, i18n) : undefined;

  if (stateDurationSec === undefined || state === 'paused' || state === 'restarting') {
    return formatDetails([formatMessage(`containers.status.${status}`), exitCause]);
  }
  if (state === 'running') {
    return describeUptime(container, i18n);
  }
  const age = formatAge(0, stateDurationSec * millisecondsInSecond);
  return formatDetails([formatMessage('containers.summary.stopped', { status, age }), exitCause]);
}
