export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  return serverUrl;
}
