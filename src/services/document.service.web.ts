import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from './document-types';

/** The browser must have started the download before its URL is revoked. */
const REVOKE_DELAY_MS = 60_000;

export const createDocumentService = (): DocumentService => ({
  pickDocument: async () => {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
  openDocument: null,
  exportDocument: async ({ fileName, text, mimeType }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
  },
});
