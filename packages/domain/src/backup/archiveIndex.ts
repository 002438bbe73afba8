import type {ZipEntry} from './zipDirectory';

/** Finds a media file by its directory and its name without the extension. */
export type FindMediaFile = (directoryName: string, stem: string) => ZipEntry | undefined;

interface PathParts {
  directoryName: string;
  stem: string;
  /** Lowercase, without the dot. */
  extension: string;
}

export function parsePath(path: string): PathParts {
  const [fileName = '', directoryName = ''] = path.split('/').reverse();
  const dotIndex = fileName.includes('.') ? fileName.lastIndexOf('.') : fileName.length;
  return {
    directoryName,
    stem: fileName.slice(0, dotIndex),
    extension: fileName.slice(dotIndex + 1).toLowerCase(),
  };
}

/** Whether `entry` is a real file, and not a directory or the metadata that macOS adds. */
export function isContentFile({path}: ZipEntry): boolean {
  return !/(^|\/)(__MACOSX\/|\._)|\/$/.test(path);
}

/** Outer directories are ignored, so an archive that was unpacked and zipped again still works. */
export function indexMediaFiles(entries: ZipEntry[]): FindMediaFile {
  const entriesByKey = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const {directoryName, stem} = parsePath(entry.path);
    entriesByKey.set(`${directoryName}/${stem}`, entry);
  }
  return (directoryName, stem) => entriesByKey.get(`${directoryName}/${stem}`);
}
