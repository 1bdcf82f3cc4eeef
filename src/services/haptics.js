import * as Haptics from 'expo-haptics';

function logFailure(error) {
  console.warn('Haptic feedback failed', error);
}

export const haptics = {
  playSuccess() {
    return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logFailure);
  },

  playSelection() {
    return Haptics.selectionAsync().catch(logFailure);
  },
};
