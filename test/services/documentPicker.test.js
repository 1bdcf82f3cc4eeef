import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../../src/services/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

test('requests a cached copy of a file of any type', async () => {
  await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns the URI and the name of the file', async () => {
  const assets = [{ uri: 'file:///Caches/1.csv', name: 'visits.csv', size: 10 }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  expect(await documentPicker.pickDocument()).toEqual({
    uri: 'file:///Caches/1.csv',
    name: 'visits.csv',
  });
});

test('returns null when cancelled', async () => {
  expect(await documentPicker.pickDocument()).toBeNull();
});
