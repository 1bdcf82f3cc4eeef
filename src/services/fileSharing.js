import { shareAsync } from 'expo-sharing';
import { resolveFile } from './filePaths';

export const fileSharing = {
  async shareFile(path, { mimeType }) {
    await shareAsync(resolveFile(path).uri, { mimeType });
  },
};
