import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test('playSuccess plays the success notification', async () => {
  await haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test.each([
  ['playSuccess', notificationAsync],
  ['playSelection', selectionAsync],
])('%s logs a native failure instead of rejecting', async (method, nativeFunction) => {
  const error = new Error(`${method} failed`);
  nativeFunction.mockRejectedValueOnce(error);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await haptics[method]();

  expect(console.warn).toHaveBeenLastCalledWith('Haptic feedback failed', error);
});
