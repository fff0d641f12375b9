import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import type { QueryParameters } from '../../http/query-string';
import type { Device } from '../../model/device';
import type { User } from './schemas';

/** Jellyfin is a fork of Emby, and both serve the MediaBrowser API. A dialect is where their requests differ. */
export interface Dialect {
  /** Precedes the path of every API call and stream. */
  pathPrefix: string;
  /** The query parameter that authorises a URL. */
  tokenParameterName: string;
  /** The parent paths of one item, of `Resume` and an item's `UserData`, and of an item's played flag. */
  viewerPaths: { items: string; userItems: string; playedItems: string };
  /** Whether the response to a write of `UserData` has a body. */
  returnsSavedUserData: boolean;
  fragmentedMp4Container: string;
  /** The properties of a transcoding profile that put the text subtitles in the HLS manifest. */
  manifestSubtitleOptions: QueryParameters;
  /** Returns a client that identifies the device, for a login. */
  createDeviceClient(http: HttpClient, device: Device): HttpClient;
  createTokenClient(http: HttpClient, device: Device, token: string): HttpClient;
  createViewerRequest(request: HttpRequest, userId: string): HttpRequest;
  /** `ownUserId` is absent for an API key. */
  listUsers(http: HttpClient, ownUserId?: string): Promise<User[]>;
}
