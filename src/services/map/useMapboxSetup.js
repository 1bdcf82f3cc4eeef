import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';

// Android cannot create a map view without a token, even for a local style.
const PLACEHOLDER_TOKEN = 'pk.not-configured';

/** Sets the access token and disables telemetry. No map may mount until `isReady` is true. */
export function useMapboxSetup() {
  const { mapboxToken } = Constants.expoConfig.extra;
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    async function setUpMapbox() {
      await setAccessToken(mapboxToken || PLACEHOLDER_TOKEN);
      // This call creates a map view on Android, so it has to follow the token.
      setTelemetryEnabled(false);
      setIsReady(true);
    }
    setUpMapbox();
  }, [mapboxToken]);

  return { isReady, hasToken: Boolean(mapboxToken) };
}
