import type { HttpHeaders } from '@media-control/services/http/http-transport';
import type { StreamReference } from '@media-control/services/model/playback';

import type { Route } from '@/database/schema/services';
import type { MediaLocation } from '@/platform/media-players/media-players';
import sampleClip from '@assets/sample/clip.mp4';

import type { RuntimeState } from './runtime';

export interface StreamEndpoint {
  route: Route;
  baseUrl: string;
  artworkBaseUrl: string;
  /** Set when `baseUrl` is a stream proxy. */
  tokenHeaders?: HttpHeaders;
}

/** Why an AirPlay or Cast receiver, which requests the stream itself, cannot reach a service. */
export type ReceiverBlock = 'proxyHeaders' | 'pinnedCertificate';

type ConnectionsState = Pick<RuntimeState, 'services' | 'connectionSnapshots'>;

/** Where this device streams from. Undefined while the service has no route. */
export function selectDeviceEndpoint(state: ConnectionsState, serviceId: string): StreamEndpoint | undefined {
  const snapshot = state.connectionSnapshots[serviceId];
  const route = snapshot?.summary.activeRoute ?? 'none';
  if (route === 'none' || !snapshot?.mediaEndpoint) {
    return undefined;
  }
  const { baseUrl, streamProxy } = snapshot.mediaEndpoint;
  return {
    route,
    baseUrl: streamProxy?.baseUrl ?? baseUrl,
    artworkBaseUrl: baseUrl,
    tokenHeaders: streamProxy?.headers,
  };
}

/** Where a receiver streams from: the active address, else a working remote one, if it needs no pin and no header. */
export function selectReceiverEndpoint(state: ConnectionsState, serviceId: string): StreamEndpoint | undefined {
  const deviceEndpoint = selectDeviceEndpoint(state, serviceId);
  const addresses = state.services.find(({ id }) => id === serviceId)?.addresses;
  if (!deviceEndpoint || !addresses || deviceEndpoint.tokenHeaders) {
    return undefined;
  }
  if (addresses[deviceEndpoint.route]?.fingerprint === undefined) {
    return deviceEndpoint;
  }

  const { remote } = addresses;
  const remoteError = state.connectionSnapshots[serviceId]?.summary.errorsByRoute?.remote;
  return remote && remote.fingerprint === undefined && !remoteError
    ? { route: 'remote', baseUrl: remote.url, artworkBaseUrl: remote.url }
    : undefined;
}

export function selectReceiverBlock(state: ConnectionsState, serviceId: string): ReceiverBlock | undefined {
  const deviceEndpoint = selectDeviceEndpoint(state, serviceId);
  if (!deviceEndpoint || selectReceiverEndpoint(state, serviceId)) {
    return undefined;
  }
  return deviceEndpoint.tokenHeaders ? 'proxyHeaders' : 'pinnedCertificate';
}

/** A stream's path contains the service's credential, so the service needs no header. */
export function getMediaLocation(
  stream: StreamReference,
  endpoint: StreamEndpoint | undefined,
): MediaLocation | undefined {
  return stream.kind === 'bundled'
    ? { assetId: sampleClip }
    : endpoint && { uri: endpoint.baseUrl + stream.path, headers: endpoint.tokenHeaders ?? {} };
}
