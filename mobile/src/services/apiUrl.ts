import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the build's `CABAS_API_URL`, or else the API on the host that serves the bundle. */
export function getApiUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configuredUrl === 'string' && configuredUrl) return configuredUrl.replace(/\/$/, '');

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('CABAS_API_URL must be set when building a release.');
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
