import Constants from 'expo-constants';
import * as z from 'zod';

import type { AppConfig } from '@/services/deviceServices';

/** The values that app.config.ts copies from the environment. */
const extraSchema = z.object({
  apiBaseUrl: z.string().optional(),
  globeUrl: z.string().optional(),
  mapboxAccessToken: z.string().optional(),
  developmentServerPort: z.string(),
});

export function readAppConfig(): AppConfig & { mapboxAccessToken?: string } {
  const { extra, hostUri = 'localhost', version = '' } = Constants.expoConfig ?? {};
  const settings = extraSchema.parse(extra);
  // Only a development build may omit the address. Its server runs on the same machine as Metro.
  const metroHost = new URL(`http://${hostUri}`).hostname;
  const apiBaseUrl = settings.apiBaseUrl ?? `http://${metroHost}:${settings.developmentServerPort}`;
  return {
    version,
    apiBaseUrl,
    globeUrl: settings.globeUrl ?? `${apiBaseUrl}/globe/`,
    mapboxAccessToken: settings.mapboxAccessToken,
  };
}
