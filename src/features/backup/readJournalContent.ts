import {parsePath} from '@hitherto/domain/backup/archiveIndex';
import type {JournalContent, MediaRecord} from '@hitherto/domain/backup/backupFormat';
import {eq} from 'drizzle-orm/sql';
import {storedHiddenThemes} from '@/features/insights/storedValues';
import {storedProfile} from '@/features/profile/profileRepository';
import {collections, entries, followUps, type Media, media} from '@/lib/database/schema/journal';
import {readStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';

/** Both paths name one account's copy, so neither is exported. */
export function toMediaRecord({localPath, storagePath, isDraft, ...fields}: Media): MediaRecord {
  return {...fields, fileExtension: parsePath(localPath).extension};
}

/** Reads in one task, so that the tables agree with each other. Drafts are left out. */
export function readJournalContent(
  journal: Journal,
): Promise<{content: JournalContent; mediaRows: Media[]}> {
  return journal.database.read(async (db) => {
    const mediaRows = await db
      .select()
      .from(media)
      .where(eq(media.isDraft, false))
      .orderBy(media.createdAt, media.id);
    const content = {
      profile: await readStoredValue(db, storedProfile),
      hiddenThemes: await readStoredValue(db, storedHiddenThemes),
      collections: await db.select().from(collections).orderBy(collections.id),
      entries: await db.select().from(entries).orderBy(entries.createdAt, entries.id),
      followUps: await db.select().from(followUps).orderBy(followUps.createdAt, followUps.id),
      media: mediaRows.map(toMediaRecord),
    };
    return {content, mediaRows};
  });
}
