export function createFakeNetwork({ isOffline = false } = {}) {
  const listeners = new Set();
  return {
    isOffline: async () => isOffline,
    subscribe(listener) {
      listeners.add(listener);
      listener(isOffline);
      return () => listeners.delete(listener);
    },
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      for (const listener of listeners) listener(isOffline);
    },
  };
}
