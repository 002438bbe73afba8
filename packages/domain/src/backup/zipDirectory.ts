import type {ByteSource} from './byteSource';
import {BYTES_PER_MB, MAX_ARCHIVE_FILE_COUNT} from './limits';
import {assertAtMost, TransferError} from './transferError';

// fflate reads the central directory only from memory, and its streaming reader ends a file at
// any header signature that happens to occur in the data. So the directory is read here, following
// PKWARE's APPNOTE.TXT, sections 4.3.12 to 4.3.16 and 4.5.3.

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, as the crc-32 package returns it. */
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  byteCount: number;
  offset: number;
}

const END_RECORD = {signature: 0x06054b50, length: 22, maxCommentLength: 0xffff};
const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20};
const ZIP64_END_RECORD = {signature: 0x06064b50, length: 56};
const DIRECTORY_HEADER = {signature: 0x02014b50, length: 46};
const LOCAL_HEADER = {signature: 0x04034b50, length: 30};
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_DIRECTORY_BYTE_COUNT = 64 * BYTES_PER_MB;

function assertIntact(isIntact: boolean, description: string): void {
  if (!isIntact) throw new TransferError('damagedArchive', `${description} is invalid`);
}

async function readView(source: ByteSource, offset: number, byteCount: number): Promise<DataView> {
  assertIntact(offset + byteCount <= source.byteCount, `range ${offset}+${byteCount}`);
  const bytes = await source.read(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readRecord(
  source: ByteSource,
  offset: number,
  {signature, length}: {signature: number; length: number},
): Promise<DataView> {
  const record = await readView(source, offset, length);
  assertIntact(record.getUint32(0, true) === signature, `signature at offset ${offset}`);
  return record;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD.length; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  throw new TransferError('truncatedArchive', 'end of central directory record is missing');
}

async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + END_RECORD.maxCommentLength;
  const tailLength = Math.min(source.byteCount, maxTailLength);
  const tail = await readView(source, source.byteCount - tailLength, tailLength);
  const endOffset = findEndRecord(tail);

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readRecord(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return {
      entryCount: getUint64(record, 32),
      byteCount: getUint64(record, 40),
      offset: getUint64(record, 48),
    };
  }
  return {
    entryCount: tail.getUint16(endOffset + 10, true),
    byteCount: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** The Zip64 extra field holds, in this order, those values that did not fit in 32 bits. */
function applyZip64Field(entry: ZipEntry, view: DataView, offset: number, endOffset: number): void {
  while (offset < endOffset && view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  if (offset >= endOffset) return;
  offset += 4;
  for (const name of ['byteCount', 'compressedByteCount', 'headerOffset'] as const) {
    if (entry[name] !== ZIP64_PLACEHOLDER) continue;
    entry[name] = getUint64(view, offset);
    offset += 8;
  }
}

function parseEntries(view: DataView, entryCount: number): ZipEntry[] {
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    assertIntact(view.getUint32(offset, true) === DIRECTORY_HEADER.signature, 'directory header');
    const pathOffset = offset + DIRECTORY_HEADER.length;
    const pathLength = view.getUint16(offset + 28, true);
    const extraEndOffset = pathOffset + pathLength + view.getUint16(offset + 30, true);
    const pathBytes = new Uint8Array(view.buffer, view.byteOffset + pathOffset, pathLength);
    const entry: ZipEntry = {
      // Some Windows tools separate directories with backslashes.
      path: decoder.decode(pathBytes).replace(/\\/g, '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, view, pathOffset + pathLength, extraEndOffset);
    entries.push(entry);
    offset = extraEndOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

export async function isZipFile(source: ByteSource): Promise<boolean> {
  return String.fromCharCode(...(await source.read(0, 2))) === 'PK';
}

export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const {entryCount, byteCount, offset} = await locateDirectory(source);
  assertAtMost(entryCount, MAX_ARCHIVE_FILE_COUNT, 'tooManyFiles');
  assertIntact(byteCount <= MAX_DIRECTORY_BYTE_COUNT, `directory byteCount ${byteCount}`);
  const view = await readView(source, offset, byteCount);
  try {
    return parseEntries(view, entryCount);
  } catch (error) {
    // A DataView throws when a damaged length points past its end.
    throw new TransferError('damagedArchive', `directory is invalid: ${String(error)}`);
  }
}

/** Returns where the data of `entry` starts, after checking that all of it is inside `source`. */
export async function findDataOffset(source: ByteSource, entry: ZipEntry): Promise<number> {
  const header = await readRecord(source, entry.headerOffset, LOCAL_HEADER);
  const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
  const offset = entry.headerOffset + LOCAL_HEADER.length + variableLength;
  assertIntact(offset + entry.compressedByteCount <= source.byteCount, `data offset ${offset}`);
  return offset;
}
