export type TransferFailureReason =
  | 'emptyFile'
  | 'foreignFile'
  | 'notUtf8'
  | 'truncatedArchive'
  | 'damagedArchive'
  | 'damagedJson'
  | 'encryptedArchive'
  | 'unsupportedCompression'
  | 'newerVersion'
  | 'noEntries'
  | 'archiveTooLarge'
  | 'jsonTooLarge'
  | 'tooManyFiles'
  | 'tooManyEntries'
  | 'insufficientSpace';

/** A refusal to back up, restore or import. The screen picks the user's text from `reason`. */
export class TransferError extends Error {
  constructor(
    readonly reason: TransferFailureReason,
    message: string,
  ) {
    super(message);
  }
}

export function assertAtMost(value: number, limit: number, reason: TransferFailureReason): void {
  if (value > limit) throw new TransferError(reason, `${reason}: ${value} exceeds ${limit}`);
}
