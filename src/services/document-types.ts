export interface IncomingDocument {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface OutgoingDocument {
  fileName: string;
  text: string;
  mimeType: string;
  /** Apple's uniform type identifier. */
  typeIdentifier: string;
}

export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<IncomingDocument | null>;
  /** Opens a URI that another app handed over. Null where apps cannot do that. */
  openDocument: ((uri: string) => IncomingDocument) | null;
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  exportDocument: (document: OutgoingDocument) => Promise<void>;
}
