import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  async capturePng(viewRef) {
    const pathOrUri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    // iOS returns a path without a scheme, which expo-file-system does not take as a URI.
    return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
  },
};
