import type { RuntimeState } from '@/connections/runtime';
import { type ReceiverBlock, selectReceiverBlock } from '@/connections/stream-endpoint';

/** AirPlay can relay a bundled video from the device; a Cast receiver needs a URL. */
export type CastBlock = ReceiverBlock | 'bundledVideo';

export function selectCastBlock(state: RuntimeState, serviceId: string): CastBlock | undefined {
  const snapshot = state.connectionSnapshots[serviceId];
  const isConnectedWithoutUrl = snapshot?.summary.status === 'ok' && !snapshot.mediaEndpoint;
  return isConnectedWithoutUrl ? 'bundledVideo' : selectReceiverBlock(state, serviceId);
}
