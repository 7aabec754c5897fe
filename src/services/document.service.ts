import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService, IncomingDocument } from './document-types';

const openDocument = (uri: string): IncomingDocument => {
  const file = new File(uri);
  return { byteCount: file.size, readBytes: () => file.bytes() };
};

export const createDocumentService = (): DocumentService => ({
  pickDocument: async () => {
    // Providers label KML inconsistently, so the content is validated instead of the type.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0] ? openDocument(assets[0].uri) : null;
  },
  openDocument,
  exportDocument: async ({ fileName, text, mimeType, typeIdentifier }) => {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: typeIdentifier });
  },
});
