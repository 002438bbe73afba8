import {stampFields} from '@hitherto/domain/sync/fieldTimestamps';
import type {Queries} from '@/lib/database/database';
import {type FollowUp, followUps} from '@/lib/database/schema/journal';
import {getToday, type Journal} from '@/lib/journal';

type NewFollowUp = Pick<FollowUp, 'entryId' | 'kind'> &
  Partial<Pick<FollowUp, 'text' | 'occurredAt' | 'fromStatus' | 'toStatus'>>;

/** Returns the new id. `occurredAt` defaults to today. */
export async function insertFollowUp(
  db: Queries,
  journal: Journal,
  {text = '', occurredAt = getToday(journal), ...fields}: NewFollowUp,
): Promise<string> {
  const id = journal.createId();
  const now = journal.clock.getTime();
  await db.insert(followUps).values({
    ...fields,
    id,
    text,
    occurredAt,
    createdAt: now,
    fieldUpdatedAt: stampFields({}, {text, occurredAt}, now),
  });
  return id;
}
