import type { Container, ContainerHealth, ContainerState } from '../../model/container-host';

const SECONDS_BY_UNIT: Record<string, number> = {
  second: 1,
  minute: 60,
  hour: 3_600,
  day: 86_400,
  week: 7 * 86_400,
  month: 30 * 86_400,
  year: 365 * 86_400,
};

const DURATION_PATTERN = /(\d+|an?) (second|minute|hour|day|week|month|year)/;
const EXIT_CODE_PATTERN = /^(?:Exited|Restarting) \((-?\d+)\)/;
const HEALTH_VALUES: ContainerHealth[] = ['unhealthy', 'healthy', 'starting'];

function parseDurationSec(statusText: string): number | undefined {
  const [, countText = '', unit = ''] = DURATION_PATTERN.exec(statusText) ?? [];
  const unitSec = SECONDS_BY_UNIT[unit];
  const count = countText.startsWith('a') ? 1 : Number(countText);
  return unitSec === undefined ? undefined : count * unitSec;
}

/** Reads Docker's status prose, such as "Up About an hour (healthy)" or "Exited (137) 12 minutes ago". */
export function parseStatusText(statusText = ''): Pick<Container, 'health' | 'stateDurationSec' | 'exitCode'> {
  const exitCodeText = EXIT_CODE_PATTERN.exec(statusText)?.[1];
  return {
    health: HEALTH_VALUES.find((health) => statusText.endsWith(`${health})`)),
    stateDurationSec: parseDurationSec(statusText),
    exitCode: exitCodeText === undefined ? undefined : Number(exitCodeText),
  };
}

/** Docker's `created`, `exited`, `removing` and `dead` are all `stopped`. */
export function mapContainerState(dockerState: string): ContainerState {
  return dockerState === 'running' || dockerState === 'restarting' || dockerState === 'paused'
    ? dockerState
    : 'stopped';
}
