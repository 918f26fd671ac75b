const DEVELOPMENT_SERVER_PORT = 8000;

const HTTPS_URL = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

function normalizeUrl(url: string): string {
  return url.trim().replace(/\/+$/, '');
}

/** Returns the base URL of a release build; throws unless it is an https URL. */
export function getReleaseApiUrl(configuredUrl: string): string {
  const apiUrl = normalizeUrl(configuredUrl);
  if (!HTTPS_URL.test(apiUrl)) {
    throw new Error(
      `A release build requires an https URL without a query in app.json; got apiUrl="${configuredUrl}"`,
    );
  }
  return apiUrl;
}

/**
 * Returns the base URL of a debug build. Without a configured URL it is the
 * host that served `bundleUrl`, because Metro and the development server run on
 * one computer, whose address differs for an emulator and a phone.
 */
export function getDebugApiUrl(
  configuredUrl: string,
  bundleUrl: string,
): string {
  const metroHost = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(bundleUrl)?.[1];
  return (
    normalizeUrl(configuredUrl) ||
    `http://${metroHost ?? 'localhost'}:${DEVELOPMENT_SERVER_PORT}`
  );
}
