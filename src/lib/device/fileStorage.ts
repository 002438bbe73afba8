/** Files in the documents directory. Every `path` is relative to it. */
export interface FileStorage {
  /** Moves the file at `sourceUri`, such as a picker's or the recorder's result, to `path`. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Replaces any file at `path`. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI that images and players can load, or null when the file is missing. */
  getUri(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string>;
  /** Succeeds when the file is already gone. */
  removeFile(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
  /** Reads a text asset that Metro bundled, by the value of its `require`. */
  readAssetText(moduleId: number): Promise<string>;
}
