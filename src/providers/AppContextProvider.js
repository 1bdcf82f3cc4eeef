import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

const AppContext = createContext(null);

export default function AppContextProvider({ context, children }) {
  return <AppContext value={context}>{children}</AppContext>;
}

/** Returns `{ services, database, state }`, the first argument of every action. */
export function useAppContext() {
  return useContext(AppContext);
}

export function useServices() {
  return useAppContext().services;
}

export function useCatalogState(selector) {
  return useStore(useAppContext().state.catalog, selector);
}

export function useVisitState(selector) {
  return useStore(useAppContext().state.visits, selector);
}

export function useSettingsState(selector) {
  return useStore(useAppContext().state.settings, selector);
}

export function useSessionState(selector) {
  return useStore(useAppContext().state.session, selector);
}
