import {useEffect} from 'react';
import {useJournal} from '@/context/journal';
import type {FileStorage} from '@/lib/device/fileStorage';

/** A failure is harmless: the files are in the cache directory, and the next transfer retries. */
export function discardTemporaryFiles(files: FileStorage): void {
  files.removeTemporaryFiles().catch(() => undefined);
}

/** Removes the last shared backup, which had to outlive the share sheet for its receiver to read it. */
export function useTemporaryFileCleanup(): void {
  const {files} = useJournal();
  useEffect(() => discardTemporaryFiles(files), [files]);
}
