import type {ByteSource} from '@hitherto/domain/backup/byteSource';

export interface OpenFile extends ByteSource {
  close(): void;
}

/** A new file in the temporary directory, open for writing. */
export interface TemporaryFile {
  write(bytes: Uint8Array): void;
  /** Closes the file and returns its URI. */
  finish(): string;
  /** Closes and removes the file. Succeeds after `finish`, and after the file was moved. */
  remove(): void;
}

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
  /** Removes the copy that a picker left in the cache. */
  removePickedFile(uri: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
  /** Reads a text asset that Metro bundled, by the value of its `require`. */
  readAssetText(moduleId: number): Promise<string>;
  openFile(uri: string): Promise<OpenFile>;
  /** Replaces any temporary file named `fileName`. */
  createTemporaryFile(fileName: string): TemporaryFile;
  /** Takes a picked document into the temporary directory and returns its seekable URI there. */
  stageDocument(sourceUri: string): Promise<string>;
  removeTemporaryFiles(): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
