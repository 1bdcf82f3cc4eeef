import { useRef, useState } from 'react';
import { useAppContext } from '../providers/AppContextProvider';
import { useErrorToast } from './useErrorToast';

/**
 * Returns `[runAction, isBusy]` for a button. `runAction` calls `action(context)` unless it is
 * already running, and shows a failure as a toast.
 */
export function useBusyAction(failureName, action) {
  const context = useAppContext();
  const showError = useErrorToast();
  const [isBusy, setIsBusy] = useState(false);
  // The second tap of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action(context);
    } catch (error) {
      showError(failureName, error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy];
}
