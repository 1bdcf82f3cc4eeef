import { useAppContext, useSessionState, useSettingsState } from '../providers/AppContextProvider';

/** Returns the current map style, and a setter whose choice lasts until the app closes. */
export function useMapStyle() {
  const { session } = useAppContext().state;
  const defaultStyle = useSettingsState((settings) => settings.mapStyle);
  const override = useSessionState(({ mapStyleOverride }) => mapStyleOverride);
  return [override ?? defaultStyle, (mapStyleOverride) => session.setState({ mapStyleOverride })];
}
