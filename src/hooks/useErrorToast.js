import { useCallback } from 'react';
import { reportError } from '../actions/diagnostics';
import { showToast } from '../components/ToastHost';
import { useAppContext } from '../providers/AppContextProvider';
import { useLocale } from './useLocale';

/**
 * Returns `showError(failureName, error)`. `failureName` is the diagnostics event, and the key under
 * `failures` of the sentence for an error without a known code.
 */
export function useErrorToast() {
  const context = useAppContext();
  const { formatError } = useLocale();
  return useCallback(
    (failureName, error) => {
      reportError(context, failureName, error);
      showToast('error', formatError(error, `failures.${failureName}`));
    },
    [context, formatError]
  );
}
