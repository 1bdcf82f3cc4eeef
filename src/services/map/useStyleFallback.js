import { StyleURL } from '@rnmapbox/maps';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTheme } from '../../providers/ThemeProvider';
import { getOutlineMapStyle } from '../../styles/outlineMapStyle';

const STYLE_TIMEOUT_MS = 8_000;

const STYLE_URLS = {
  standard: StyleURL.Street,
  aerial: StyleURL.Satellite,
  hybrid: StyleURL.SatelliteStreet,
};

// A status that is not listed ignores the event. An error after loading is only a failed tile.
const STATUS_AFTER_LOAD = { loading: 'loaded', fallbackLoading: 'fallbackLoaded' };
const STATUS_AFTER_FAILURE = { loading: 'fallbackLoading' };

/**
 * Returns the style props of a MapView. Mapbox draws no markers until a style has loaded, so the
 * bundled style replaces one that fails or times out.
 */
export function useStyleFallback({ mapStyle, isOffline, hasToken }) {
  const { colors } = useTheme();
  const [status, setStatus] = useState('loading');
  const [applied, setApplied] = useState({ mapStyle, isOffline });

  const hasStyleChanged = mapStyle !== applied.mapStyle;
  const hasNetworkChanged = isOffline !== applied.isOffline;
  // The load event does not name its style. Changes wait for the fallback's event, which would
  // otherwise be taken for that of the next style.
  if ((hasStyleChanged || hasNetworkChanged) && status !== 'fallbackLoading') {
    setApplied({ mapStyle, isOffline });
    if (hasStyleChanged || (status === 'fallbackLoaded' && !isOffline)) setStatus('loading');
  }

  const handleLoad = useCallback(() => {
    setStatus((current) => STATUS_AFTER_LOAD[current] ?? current);
  }, []);
  const handleFailure = useCallback(() => {
    setStatus((current) => STATUS_AFTER_FAILURE[current] ?? current);
  }, []);

  useEffect(() => {
    if (!hasToken || status !== 'loading') return undefined;
    const timer = setTimeout(handleFailure, STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasToken, status, mapStyle, handleFailure]);

  const isFallback = !hasToken || status === 'fallbackLoading' || status === 'fallbackLoaded';
  const styleProps = useMemo(
    () =>
      isFallback
        ? { styleJSON: JSON.stringify(getOutlineMapStyle(colors)) }
        : { styleURL: STYLE_URLS[mapStyle] },
    [isFallback, colors, mapStyle]
  );

  return { ...styleProps, onDidFinishLoadingStyle: handleLoad, onMapLoadingError: handleFailure };
}
