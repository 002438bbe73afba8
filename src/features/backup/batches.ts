import type {TaskMonitor} from '@hitherto/domain/backup/taskMonitor';

/** Keeps each statement far below SQLite's limit of 32,766 parameters, and Cancel responsive. */
const BATCH_SIZE = 100;

interface Matches<Row, Record> {
  newRecords: Record[];
  pairs: [local: Row, record: Record][];
}

export function listIds(records: {id: string}[]): string[] {
  return records.map(({id}) => id);
}

export function matchById<Row extends {id: string}, Record extends {id: string}>(
  rows: Row[],
  records: Record[],
): Matches<Row, Record> {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const matches: Matches<Row, Record> = {newRecords: [], pairs: []};
  // A file can repeat an id, which one insert statement would refuse.
  for (const record of new Map(records.map((item) => [item.id, item])).values()) {
    const local = rowsById.get(record.id);
    if (local) matches.pairs.push([local, record]);
    else matches.newRecords.push(record);
  }
  return matches;
}

export async function processBatches<Item>(
  items: Item[],
  monitor: TaskMonitor,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const batch = items.slice(offset, offset + BATCH_SIZE);
    await processBatch(batch);
    await monitor.advance(batch.length);
  }
}
