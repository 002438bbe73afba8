export interface PickedDocument {
  /** Pass it to `FileStorage.stageDocument` before reading. */
  uri: string;
  name: string;
  /** 0 when the provider does not report a size. */
  byteCount: number;
}

/** Files that cross the app's boundary, through the system picker and the share sheet. */
export interface Documents {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was saved. */
  shareDocument(document: {uri: string; name: string; mimeType: string}): Promise<void>;
}
