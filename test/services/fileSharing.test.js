import { shareAsync } from 'expo-sharing';
import { fileSharing } from '../../src/services/fileSharing';

jest.mock('expo-file-system', () => require('./mocks/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the URI of the path with its MIME type', async () => {
  await fileSharing.shareFile('cache/visits.csv', { mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///Caches/cache/visits.csv', {
    mimeType: 'text/csv',
  });
});
