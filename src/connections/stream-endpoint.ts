import type { StreamReference } from '@media-control/services/model/playback';

import type { Route } from '@/database/schema/services';
import type { MediaLocation } from '@/platform/media-players/media-players';
import sampleClip from '@assets/sample/clip.mp4';

import type { MediaEndpoint } from './connection';
import type { RuntimeState } from './runtime';

export interface StreamEndpoint extends MediaEndpoint {
  route: Route;
}

/** Why an AirPlay or Cast receiver, which requests the stream itself, cannot reach a service. */
export type ReceiverBlock = 'proxyHeaders' | 'pinnedCertificate';

type ConnectionsState = Pick<RuntimeState, 'services' | 'connectionSnapshots'>;

/** Where this device streams from. Undefined while the service has no route. */
export function selectDeviceEndpoint(state: ConnectionsState, serviceId: string): StreamEndpoint | undefined {
  const snapshot = state.connectionSnapshots[serviceId];
  const route = snapshot?.summary.activeRoute ?? 'none';
  return route === 'none' ? undefined : snapshot?.mediaEndpoint && { ...snapshot.mediaEndpoint, route };
}

/** Where a receiver streams from: the active address, else a working remote one, if it needs no pin and no header. */
export function selectReceiverEndpoint(state: ConnectionsState, serviceId: string): StreamEndpoint | undefined {
  const deviceEndpoint = selectDeviceEndpoint(state, serviceId);
  const addresses = state.services.find(({ id }) => id === serviceId)?.addresses;
  if (!deviceEndpoint || !addresses || deviceEndpoint.hasProxyHeaders) {
    return undefined;
  }
  if (addresses[deviceEndpoint.route]?.fingerprint === undefined) {
    return deviceEndpoint;
  }

  const { remote } = addresses;
  const remoteError = state.connectionSnapshots[serviceId]?.summary.errorsByRoute?.remote;
  return remote && remote.fingerprint === undefined && !remoteError
    ? { baseUrl: remote.url, headers: {}, route: 'remote' }
    : undefined;
}

export function selectReceiverBlock(state: ConnectionsState, serviceId: string): ReceiverBlock | undefined {
  const deviceEndpoint = selectDeviceEndpoint(state, serviceId);
  if (!deviceEndpoint || selectReceiverEndpoint(state, serviceId)) {
    return undefined;
  }
  return deviceEndpoint.hasProxyHeaders ? 'proxyHeaders' : 'pinnedCertificate';
}

/** A stream's path contains the service's credential, so only a proxy needs headers. */
export function getMediaLocation(
  stream: StreamReference,
  endpoint: MediaEndpoint | undefined,
): MediaLocation | undefined {
  return stream.kind === 'bundled'
    ? { assetId: sampleClip }
    : endpoint && { uri: endpoint.baseUrl + stream.path, headers: endpoint.hasProxyHeaders ? endpoint.headers : {} };
}
