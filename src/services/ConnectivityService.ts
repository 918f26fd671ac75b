import type { Unsubscribe } from './Unsubscribe';

/** The OS's view of the network. It is a hint and never blocks a request. */
export interface ConnectivityService {
  /** Reports the initial state, then each change of state or network. */
  onChange(handler: (isConnected: boolean) => void): Unsubscribe;
}
