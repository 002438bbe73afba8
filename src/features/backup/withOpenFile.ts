import type {ByteSource} from '@hitherto/domain/backup/byteSource';
import type {FileStorage} from '@/lib/device/fileStorage';

export async function withOpenFile<Result>(
  files: FileStorage,
  uri: string,
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const file = await files.openFile(uri);
  try {
    return await task(file);
  } finally {
    file.close();
  }
}
