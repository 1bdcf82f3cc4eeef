import { useCallback } from 'react';
import { updateSettings } from '../actions/settings';
import { useAppContext, useSettingsState } from '../providers/AppContextProvider';
import { useErrorToast } from './useErrorToast';

/** Like `useState`, for one persisted setting. */
export function useSetting(name) {
  const context = useAppContext();
  const showError = useErrorToast();
  const value = useSettingsState((settings) => settings[name]);
  const setValue = useCallback(
    (nextValue) =>
      updateSettings(context, { [name]: nextValue }).catch((error) =>
        showError('settings_write_failed', error)
      ),
    [context, name, showError]
  );
  return [value, setValue];
}
