import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  async pickDocument() {
    // Android providers disagree on the MIME types of CSV, JSON and ZIP, so no type is filtered out.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return { uri, name };
  },
};
