const toDocument = (content) => {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { byteCount: bytes.length, readBytes: async () => bytes };
};

/** The picker returns the content given to `setPickedContent`, and is cancelled until then. */
export const createFakeDocuments = (contentByUri = {}) => {
  let pickedContent = null;
  return {
    pickDocument: async () => (pickedContent === null ? null : toDocument(pickedContent)),
    openDocument: (uri) => toDocument(contentByUri[uri]),
    exportDocument: jest.fn(async () => undefined),
    setPickedContent: (content) => (pickedContent = content),
  };
};
