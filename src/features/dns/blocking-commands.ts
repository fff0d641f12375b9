import type { DnsBlocker, PauseDurationMinutes } from '@media-control/services/model/dns-blocker';

export type BlockingCommand = { type: 'enable' | 'disable' } | { type: 'pause'; durationMinutes: PauseDurationMinutes };

export function runCommand(blocker: DnsBlocker, command: BlockingCommand): Promise<void> {
  return command.type === 'pause'
    ? blocker.pauseBlocking({ durationMinutes: command.durationMinutes })
    : blocker.setBlocking({ isEnabled: command.type === 'enable' });
}

/** For a command to every server. It skips a disabled one, which the end of a pause would otherwise enable. */
export async function runCommandUnlessDisabled(blocker: DnsBlocker, command: BlockingCommand): Promise<void> {
  const { status } = await blocker.getBlockingState();
  if (status !== 'disabled') {
    await runCommand(blocker, command);
  }
}
