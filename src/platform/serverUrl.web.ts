/** The server also serves the web app, so the page's origin is the default. */
export function getServerUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
}
