/** `unavailable` means that the device has no passcode. `refused` includes a cancelled prompt. */
export type AuthenticationResult = 'authenticated' | 'refused' | 'unavailable';

export interface DeviceSecurity {
  /** Asks for a face or a fingerprint, with the device's passcode as the fallback. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
  /**
   * Keeps the app's content out of the app switcher until the returned function is called.
   * While `onCoverChange` last received `true`, the caller must cover the window itself.
   */
  protectAppSwitcher: (onCoverChange: (needsCover: boolean) => void) => () => void;
}
