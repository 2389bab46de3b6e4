import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8080;

/** Without a configured URL, the server is on the machine that serves the development bundle. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) {
    throw new Error('EXPO_PUBLIC_API_URL is not set and there is no development hostUri');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
