export type Network =
  /** Wi-Fi or Ethernet. `name` is the SSID, or null when there is none or the app may not read it. */
  | { type: 'lan'; name: string | null }
  /** A mobile connection, on which a private address can only be reached through the user's own VPN. */
  | { type: 'cellular' }
  | { type: 'none' };

export interface NetworkMonitor {
  getNetwork(): Promise<Network>;
  /** Calls `listener` when the device joins another network. Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (network: Network) => void): () => void;
  /** Asks for the location permission that both platforms require to read an SSID. Resolves to whether it is granted. */
  requestNetworkNamePermission(): Promise<boolean>;
}
