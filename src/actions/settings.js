import { parseSettings } from '../domain/settings/parseSettings';

const SETTINGS_KEY = 'settings';

export async function loadSettings(services) {
  return parseSettings(await services.settingsStorage.getItem(SETTINGS_KEY));
}

/** Applies `changes` at once, then stores them. Rejects when they could not be stored. */
export function updateSettings({ services, state }, changes) {
  state.settings.setState(changes);
  return services.settingsStorage.setItem(SETTINGS_KEY, JSON.stringify(state.settings.getState()));
}
