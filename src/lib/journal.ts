import {type CalendarDate, toCalendarDate} from '@hitherto/domain/dates/calendarDate';
import {type Database, openDatabase} from './database/database';
import type {AppServices} from './services';

export interface Account {
  uid: string;
  email: string;
}

export type JournalServices = Pick<
  AppServices,
  'sqlite' | 'files' | 'clock' | 'createId' | 'mediaStore'
>;

/** One account's local data. Repositories take it as their first parameter. */
export interface Journal extends Account, JournalServices {
  database: Database;
}

export function getDatabaseFileName(uid: string): string {
  return `journal-${uid}.db`;
}

export function getMediaDirectory(uid: string): string {
  return `media/${uid}`;
}

export async function openJournal(
  services: JournalServices,
  {uid, email}: Account,
): Promise<Journal> {
  const {sqlite, files, clock, createId, mediaStore} = services;
  const driver = await sqlite.openDriver(getDatabaseFileName(uid));
  try {
    return {
      uid,
      email,
      sqlite,
      files,
      clock,
      createId,
      mediaStore,
      database: await openDatabase(driver),
    };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

export function getToday(journal: Journal): CalendarDate {
  return toCalendarDate(journal.clock.getTime());
}
