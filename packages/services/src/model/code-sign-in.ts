import type { HttpClient } from '../http/http-client';
import type { Device } from './device';

/** A sign-in that waits for the user's approval. It has a `code`, a `url` or both. */
export interface SignInChallenge {
  /** What the user enters on a device that is already signed in. */
  code?: string;
  /** The web page on which the user approves. */
  url?: string;
  /** Resolves to the `token` credential, or to null before the approval. Fails with reason `codeExpired`. */
  pollToken(): Promise<string | null>;
}

/** A way to get a token without entering a password in the app. */
export interface CodeSignIn {
  /** The public host that issues the token. Absent when the service itself does. */
  origin?: string;
  /** `http` is bound to `origin`, or else to an address of the service. */
  startChallenge(http: HttpClient, device: Device): Promise<SignInChallenge>;
}
