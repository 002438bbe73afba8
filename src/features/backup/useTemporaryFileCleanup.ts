import {useEffect} from 'react';
import {useJournal} from '@/context/journal';

/** Removes the last shared backup, which had to outlive the share sheet for its receiver to read it. */
export function useTemporaryFileCleanup(): void {
  const {files} = useJournal();
  // A failure is harmless: the files are in the cache directory, and the next transfer retries.
  useEffect(() => void files.removeTemporaryFiles().catch(() => undefined), [files]);
}
