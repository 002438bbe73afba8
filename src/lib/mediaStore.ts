export interface MediaFile {
  /** Putting the same name twice must replace the file, because uploads are retried. */
  name: string;
  uri: string;
}

/** Remote storage for images and clips. The app never deletes a local file because of it. */
export interface MediaStore {
  /** Resolves to the storage path. */
  put(file: MediaFile): Promise<string>;
  getUrl(storagePath: string): Promise<string>;
  /** Succeeds when the file is already gone. */
  remove(storagePath: string): Promise<void>;
}
