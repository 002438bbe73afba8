import {useEffect} from 'react';
import {useSessionState} from '@/context/session';
import {showToast} from '@/context/toast';
import {readStoredValue, type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {TEST_LOGINS} from '../testLogins';
import {seedJournal} from './seedJournal';

const storedIsSeeded: StoredValue<boolean> = {key: 'dev.isSeeded', defaultValue: false};

async function seedJournalOnce(journal: Journal): Promise<void> {
  if (await journal.database.read((db) => readStoredValue(db, storedIsSeeded))) return;
  await journal.database.write((db) => writeStoredValue(db, storedIsSeeded, true));
  await seedJournal(journal);
  showToast({message: 'Sample journal added'});
}

/** Gives each test login the sample journal the first time that it signs in on this device. */
export function SampleJournalSeeder(): null {
  const state = useSessionState();
  const journal = state.status === 'open' ? state.journal : null;
  useEffect(() => {
    if (journal && TEST_LOGINS.some(({uid}) => uid === journal.uid)) void seedJournalOnce(journal);
  }, [journal]);
  return null;
}
