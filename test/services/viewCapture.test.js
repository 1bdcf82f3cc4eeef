import { captureRef } from 'react-native-view-shot';
import { viewCapture } from '../../src/services/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/tmp/a.png', 'file:///tmp/a.png'])(
  'returns a file URI for %s',
  async (nativeResult) => {
    captureRef.mockResolvedValue(nativeResult);

    expect(await viewCapture.capturePng({ current: {} })).toBe('file:///tmp/a.png');
  }
);
