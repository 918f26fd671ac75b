export interface AppConfig {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  version: string;
}
