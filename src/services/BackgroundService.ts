export interface ForegroundServiceText {
  title: string;
  body: string;
  channelName: string;
}

export interface BackgroundService {
  /**
   * Keeps the process alive behind an ongoing notification on Android; does
   * nothing on iOS. A repeated call updates the text. Resolves without effect
   * when the OS refuses a start from the background.
   */
  startForegroundService(text: ForegroundServiceText): Promise<void>;
  stopForegroundService(): Promise<void>;
  /** Has the OS call `handler` periodically while the app is not visible. */
  startBackgroundFetch(handler: () => Promise<void>): Promise<void>;
  stopBackgroundFetch(): Promise<void>;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
