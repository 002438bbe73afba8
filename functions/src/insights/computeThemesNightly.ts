import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {error as logError} from 'firebase-functions/logger';
import {onSchedule} from 'firebase-functions/scheduler';
import {firestore} from '../lib/firestore';
import {recomputeTeamThemes} from './teamThemeStore';

const PAGE_SIZE = 10;

async function readStalePage(cursor?: QueryDocumentSnapshot): Promise<QueryDocumentSnapshot[]> {
  const query = firestore
    .collection('themes')
    .where('isStale', '==', true)
    .select()
    .limit(PAGE_SIZE);
  return (await (cursor ? query.startAfter(cursor) : query).get()).docs;
}

export const computeThemesNightly = onSchedule(
  {schedule: 'every day 08:00', region: 'us-central1', memory: '512MiB', timeoutSeconds: 1800},
  async () => {
    for (
      let page = await readStalePage();
      page.length > 0;
      page = await readStalePage(page.at(-1))
    ) {
      for (const {id: teamId} of page) {
        // A team that fails stays stale for the next run, and does not block the others.
        await recomputeTeamThemes(teamId).catch((error: unknown) =>
          logError(`recomputeTeamThemes failed for teamId ${teamId}`, error),
        );
      }
    }
  },
);
