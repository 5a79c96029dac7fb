const API_PORT = 8000;
const HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

/**
 * Returns the development API's URL on the host that served the bundle. An
 * embedded bundle has no host, and falls back to localhost.
 */
export function getDevApiUrl(bundleUrl: string): string {
  const host = bundleUrl.match(HOST_PATTERN)?.[1] ?? 'localhost';
  return `http://${host}:${API_PORT}`;
}
