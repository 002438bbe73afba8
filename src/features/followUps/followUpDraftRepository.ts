import {and, eq, type SQL} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {followUpDrafts} from '@/lib/database/schema/followUpDrafts';
import type {Journal} from '@/lib/journal';

type FollowUpDraft = typeof followUpDrafts.$inferSelect;
export type FollowUpDraftId = Pick<FollowUpDraft, 'entryId' | 'draftKey'>;
export type FollowUpValues = Pick<FollowUpDraft, 'text' | 'occurredAt'>;

function matchDraft({entryId, draftKey}: FollowUpDraftId): SQL | undefined {
  return and(eq(followUpDrafts.entryId, entryId), eq(followUpDrafts.draftKey, draftKey));
}

export async function getFollowUpDraft(
  journal: Journal,
  draftId: FollowUpDraftId,
): Promise<FollowUpValues | null> {
  const {text, occurredAt} = followUpDrafts;
  const draft = await journal.database.read((db) =>
    db.select({text, occurredAt}).from(followUpDrafts).where(matchDraft(draftId)).get(),
  );
  return draft ?? null;
}

export async function deleteFollowUpDraft(db: Queries, draftId: FollowUpDraftId): Promise<void> {
  await db.delete(followUpDrafts).where(matchDraft(draftId));
}

/** Saving null removes the draft. */
export function saveFollowUpDraft(
  journal: Journal,
  draftId: FollowUpDraftId,
  values: FollowUpValues | null,
): Promise<void> {
  return journal.database.write(async (db) => {
    await deleteFollowUpDraft(db, draftId);
    if (values) await db.insert(followUpDrafts).values({...draftId, ...values});
  });
}
