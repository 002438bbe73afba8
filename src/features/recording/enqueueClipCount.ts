import type {Queries} from '@/lib/database/database';
export async function enqueueClipCount(_db: Queries): Promise<void> {}
