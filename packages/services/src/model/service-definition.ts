import type { HttpClient } from '../http/http-client';
import type { HttpHeaders } from '../http/http-transport';
import type { SessionStore } from '../http/session';
import type { Capabilities, CapabilityName } from './capabilities';
import type { CodeSignIn } from './code-sign-in';
import type { Device } from './device';
import type { DownloadFeature } from './download-client';
import type { MediaType } from './title';

export type ServiceCategory =
  | 'mediaServer'
  | 'requestManager'
  | 'libraryManager'
  | 'downloadClient'
  | 'mediaTool'
  | 'bookLibrary'
  | 'photoLibrary'
  | 'containerHost'
  | 'server'
  | 'dnsBlocker'
  | 'network'
  | 'smartHome'
  | 'monitoring';

/** The credential fields of each way to sign in. */
export const CREDENTIAL_FIELDS = {
  apiKey: ['apiKey'],
  keyAndSecret: ['apiKey', 'apiSecret'],
  password: ['username', 'password'],
  passwordOnly: ['password'],
  /** `oneTimeCode` is optional, serves one login and is not stored. */
  passwordAndCode: ['username', 'password', 'oneTimeCode'],
  usernameAndKey: ['username', 'apiKey'],
  token: ['token'],
  tokenAndSecret: ['tokenId', 'tokenSecret'],
  /** The token comes from `ServiceDefinition.codeSignIn`. */
  code: ['token'],
  /** The token comes from the scanner. */
  pairing: ['token'],
  /** The private key is a secret of its own, which no adapter receives. */
  sshKey: ['username'],
  /** The user answers the server's prompts at each connection. */
  sshPrompts: ['username'],
  none: [],
} as const;

export type AuthKind = keyof typeof CREDENTIAL_FIELDS;

export type CredentialField = (typeof CREDENTIAL_FIELDS)[AuthKind][number];

/** Holds the fields of one `AuthKind`. */
export type Credentials = Partial<Record<CredentialField, string>>;

export interface AdapterContext {
  serviceId: string;
  /** Bound to one address of the service. */
  http: HttpClient;
  /** Returns a client for a vendor's host, without the service's proxy headers and certificate pin. */
  createPublicHttpClient: (origin: string) => HttpClient;
  credentials: Credentials;
  sessionStore: SessionStore;
  device: Device;
}

interface AdapterCore {
  /** Makes one cheap call that fails unless the service accepts the credential. */
  testConnection(): Promise<{ version?: string }>;
  /** The headers that the service's images need, apart from those of a proxy. */
  imageHeaders?: HttpHeaders;
  /** The Authorization header of an image, where it depends on the image's path. */
  getImageAuthorization?: (path: string) => string | undefined;
  /** Closes the sockets that the adapter keeps between calls. A later call opens new ones. */
  closeSockets?(): void;
}

export type Adapter = AdapterCore & Partial<Capabilities>;

export interface ServiceIdentity {
  /** Distinguishes this installation from others of the same product. Most products have none. */
  instanceId?: string;
}

export interface ServiceDefinition<Type extends string = string> {
  type: Type;
  displayName: string;
  category: ServiceCategory;
  /** The only address of a cloud service. It is stored as the remote address, and the form asks for none. */
  fixedUrl?: string;
  defaultPort: number;
  /** With either value, an address without a scheme gets HTTPS. `required` also refuses an `http:` address. */
  tls?: 'default' | 'required';
  /** The port on which a service with `tls: 'default'` also answers without TLS. */
  plainHttpPort?: number;
  /** The form offers the first by default. */
  authKinds: readonly [AuthKind, ...AuthKind[]];
  /** Implements the `code` kind. */
  codeSignIn?: CodeSignIn;
  isUsernameEmail?: boolean;
  allowsEmptyPassword?: boolean;
  capabilities: readonly CapabilityName[];
  /** The kind of title that a library manager holds. */
  mediaType?: MediaType;
  /** The optional features that a download client has. */
  downloadFeatures?: readonly DownloadFeature[];
  /** The client has no deltas, so every `listDownloads` transfers all of its downloads. */
  sendsFullDownloadList?: boolean;
  /** `listDownloads` has only this many of the newest finished downloads, and the older ones that failed. */
  downloadHistoryLimit?: number;
  /** The first path segments of the service's own web pages and API. A pasted URL is cut before the first of them. */
  pathSegments: readonly string[];
  /** Sends no credential. Fails with `invalidResponse` or `rejected` when another product answers. */
  probeIdentity(http: HttpClient): Promise<ServiceIdentity>;
  /** Makes no request. */
  createAdapter(context: AdapterContext): Adapter;
}

/** Makes the compiler check that the adapter implements every capability that the definition lists. */
export function defineService<Type extends string, Name extends CapabilityName>(
  definition: Omit<ServiceDefinition<Type>, 'capabilities' | 'createAdapter'> & {
    capabilities: readonly Name[];
    createAdapter(context: AdapterContext): AdapterCore & Pick<Capabilities, NoInfer<Name>>;
  },
): ServiceDefinition<Type> {
  return definition;
}
