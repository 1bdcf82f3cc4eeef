import { useAppContext } from '../providers/AppContextProvider';
import { useErrorToast } from './useErrorToast';
import { useExclusiveAction } from './useExclusiveAction';

/** A useExclusiveAction for a button: it calls `action(context)` and shows a failure as a toast. */
export function useBusyAction(failureName, action) {
  const context = useAppContext();
  const showError = useErrorToast();
  return useExclusiveAction(async () => {
    try {
      await action(context);
    } catch (error) {
      showError(failureName, error);
    }
  });
}
