export interface WifiNetwork {
  ssid: string;
  password: string | null;
  security: 'WPA' | 'WPA3' | 'OPEN';
}

export interface WifiService {
  /**
   * Asks the OS to join, and resolves whether the phone is on the network. The
   * OS can keep the network saved even when the result is false. Never rejects.
   */
  joinNetwork(network: WifiNetwork): Promise<boolean>;
  /** Removes every network that this app added. */
  removeNetworks(): Promise<void>;
}
