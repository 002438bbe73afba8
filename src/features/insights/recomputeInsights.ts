import {computePatterns} from '@hitherto/domain/insights/computePatterns';
import type {YieldControl} from '@hitherto/domain/insights/cooccurrence';
import {getRecomputeDelayMs} from '@hitherto/domain/insights/recomputeSchedule';
import {type DatedEntryTerms, TermIndex} from '@hitherto/domain/insights/termIndex';
import {and, isNull, sql} from 'drizzle-orm/sql';
import type {EntryCursor} from '@/features/entries/entryListRepository';
import {entryTerms} from '@/lib/database/schema/insights';
import {entries} from '@/lib/database/schema/journal';
import {readStoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {storedInsightsRequestedAt, storedInsightsResult} from './storedValues';

const PAGE_SIZE = 200;
const TIME_SLICE_MS = 12;

type TermRow = [id: string, occurredAt: string, createdAt: number, refs: string, terms: string];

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
async function readTermPage(
  journal: Journal,
  cursor?: EntryCursor,
): Promise<(DatedEntryTerms & EntryCursor)[]> {
  const isAfterCursor =
    cursor &&
    sql`(${entries.occurredAt}, ${entries.createdAt}, ${entries.id}) > (${cursor.occurredAt}, ${cursor.createdAt}, ${cursor.id})`;
  // Drizzle's row mapping would take a tenth of the recompute.
  const rows = await journal.database.read((db) =>
    db.values<TermRow>(sql`
      select ${entries.id}, ${entries.occurredAt}, ${entries.createdAt}, ${entries.scriptureRefs},
        ${entryTerms.terms}
      from ${entries} join ${entryTerms} on ${entryTerms.entryId} = ${entries.id}
      where ${and(isNull(entries.deletedAt), isAfterCursor)}
      order by ${entries.occurredAt}, ${entries.createdAt}, ${entries.id}
      limit ${PAGE_SIZE}`),
  );
  return rows.map(([id, occurredAt, createdAt, scriptureRefs, terms]) => ({
    id,
    occurredAt,
    createdAt,
    scriptureRefs: JSON.parse(scriptureRefs),
    terms: JSON.parse(terms),
  }));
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
