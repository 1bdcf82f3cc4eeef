import { useCallback, useEffect } from 'react';
import { refreshPosition } from '../actions/location';
import { ensureCatalog } from '../actions/syncCatalog';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useAppContext } from '../providers/AppContextProvider';

/** Runs the work that follows a launch, a reconnection and a return to the foreground. */
export function useDeviceEvents() {
  const context = useAppContext();

  useEffect(() => {
    ensureCatalog(context);
    refreshPosition(context);
    return context.services.network.subscribe((isOffline) => {
      context.state.session.setState({ isOffline });
      if (!isOffline) ensureCatalog(context);
    });
  }, [context]);

  useForegroundEffect(useCallback(() => refreshPosition(context), [context]));
}
