import NetInfo from '@react-native-community/netinfo';

// The default reachability check makes periodic requests to a third party on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `isConnected` is also false or null while the connection type is still unknown.
function isOfflineState(state) {
  return state.type === 'none';
}

export const network = {
  async isOffline() {
    return isOfflineState(await NetInfo.fetch());
  },

  subscribe(listener) {
    return NetInfo.addEventListener((state) => listener(isOfflineState(state)));
  },
};
