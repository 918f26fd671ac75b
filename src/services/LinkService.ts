import type { Unsubscribe } from './Unsubscribe';

export interface Destination {
  lat: number;
  lng: number;
  label: string;
}

/** Links from this app to other apps, and from other apps to this one. */
export interface LinkService {
  openAppSettings(): Promise<void>;
  /** Opens the phone's location switch, or the app's settings on iOS. */
  openLocationSettings(): Promise<void>;
  /** Rejects when no maps app is installed. */
  openDirections(destination: Destination): Promise<void>;
  /** Reports each URL that opens the app, including the one that launched it. */
  onOpenUrl(handler: (url: string) => void): Unsubscribe;
}
