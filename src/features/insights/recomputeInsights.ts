import {computePatterns} from '@hitherto/domain/insights/computePatterns';
import type {YieldControl} from '@hitherto/domain/insights/cooccurrence';
import {getRecomputeDelayMs} from '@hitherto/domain/insights/recomputeSchedule';
import {type DatedEntryTerms, TermIndex} from '@hitherto/domain/insights/termIndex';
import {and, eq, isNull, sql} from 'drizzle-orm/sql';
import type {EntryCursor} from '@/features/entries/entryListRepository';
import {entryTerms} from '@/lib/database/schema/insights';
import {entries} from '@/lib/database/schema/journal';
import {readStoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {storedInsightsRequestedAt, storedInsightsResult} from './storedValues';

const PAGE_SIZE = 200;
const TIME_SLICE_MS = 12;

/** Returns to the event loop once a time slice is used up, so that touches are handled. */
function createYieldControl(): YieldControl {
  let sliceStartedAt = performance.now();
  return async () => {
    if (performance.now() - sliceStartedAt < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = performance.now();
  };
}

/** Each page is a read of its own, so that a save never waits for the whole journal. */
function readTermPage(
  journal: Journal,
  cursor?: EntryCursor,
): Promise<(DatedEntryTerms & EntryCursor)[]> {
  const {id, occurredAt, createdAt, scriptureRefs} = entries;
  const isAfterCursor =
    cursor &&
    sql`(${occurredAt}, ${createdAt}, ${id}) > (${cursor.occurredAt}, ${cursor.createdAt}, ${cursor.id})`;
  return journal.database.read((db) =>
    db
      .select({id, occurredAt, createdAt, scriptureRefs, terms: entryTerms.terms})
      .from(entries)
      .innerJoin(entryTerms, eq(entryTerms.entryId, id))
      .where(and(isNull(entries.deletedAt), isAfterCursor))
      .orderBy(occurredAt, createdAt, id)
      .limit(PAGE_SIZE),
  );
}

export async function recomputeInsights(journal: Journal): Promise<void> {
  const computedAt = journal.clock.getTime();
  const yieldControl = createYieldControl();
  const index = new TermIndex();
  let page = await readTermPage(journal);
  while (page.length > 0) {
    for (const entry of page) index.addEntry(entry);
    await yieldControl();
    page = await readTermPage(journal, page.at(-1));
  }
  const patterns = await computePatterns(index, yieldControl);
  await yieldControl();
  await journal.database.write((db) =>
    writeStoredValue(db, storedInsightsResult, {patterns, computedAt}),
  );
}

/** Recomputes on the user's demand. Returns 0, or the time to wait if it is too soon. */
export async function requestRecompute(journal: Journal): Promise<number> {
  const now = journal.clock.getTime();
  const requestedAt = await journal.database.read((db) =>
    readStoredValue(db, storedInsightsRequestedAt),
  );
  const delayMs = getRecomputeDelayMs(requestedAt, now);
  if (delayMs > 0) return delayMs;

  await recomputeInsights(journal);
  await journal.database.write((db) => writeStoredValue(db, storedInsightsRequestedAt, now));
  return 0;
}
