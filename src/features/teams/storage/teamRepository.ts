import {FEED_PAGE_SIZE} from '@hitherto/domain/teams/limits';
import type {SharedEntry} from '@hitherto/domain/teams/sharedEntry';
import type {Team} from '@hitherto/domain/teams/team';
import {eq, notInArray} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {teamFeeds} from '@/lib/database/schema/teams';
import {readStoredValue, type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';

/** Null until the server has answered once. */
export const storedTeams: StoredValue<Team[] | null> = {key: 'teams', defaultValue: null};

export type CachedFeed = typeof teamFeeds.$inferSelect;

/** Replaces the team list, and drops the cached feed of every team that is not in it. */
export function storeTeams(journal: Journal, teams: Team[]): Promise<void> {
  const teamIds = teams.map(({id}) => id);
  return journal.database.write(async (db) => {
    await writeStoredValue(db, storedTeams, teams);
    await db.delete(teamFeeds).where(notInArray(teamFeeds.teamId, teamIds));
  });
}

/** Adds a team that the user has just created or joined, ahead of the listener. */
export function storeTeam(journal: Journal, team: Team): Promise<void> {
  return journal.database.write(async (db) => {
    const teams = (await readStoredValue(db, storedTeams)) ?? [];
    await writeStoredValue(db, storedTeams, [...teams.filter(({id}) => id !== team.id), team]);
  });
}

export function listCachedFeeds(journal: Journal): Promise<CachedFeed[]> {
  return journal.database.read((db) => db.select().from(teamFeeds));
}

function selectCachedFeed(db: Queries, teamId: string): Promise<CachedFeed | undefined> {
  return db.select().from(teamFeeds).where(eq(teamFeeds.teamId, teamId)).get();
}

/** Caches the newest page and marks it read. Does nothing once the membership has ended. */
export function storeFeed(journal: Journal, teamId: string, feed: SharedEntry[]): Promise<void> {
  const sharedEntries = feed.slice(0, FEED_PAGE_SIZE);
  return journal.database.write(async (db) => {
    const teams = await readStoredValue(db, storedTeams);
    if (!teams?.some(({id}) => id === teamId)) return;

    // An own share may still carry this phone's estimate of the server time.
    const othersShares = sharedEntries.filter(({sharedBy}) => sharedBy !== journal.uid);
    const lastReadAt = Math.max(
      (await selectCachedFeed(db, teamId))?.lastReadAt ?? 0,
      ...othersShares.map(({activityAt}) => activityAt),
    );
    await db
      .insert(teamFeeds)
      .values({teamId, lastReadAt, sharedEntries})
      .onConflictDoUpdate({target: teamFeeds.teamId, set: {lastReadAt, sharedEntries}});
  });
}

export async function removeFromCachedFeed(
  db: Queries,
  teamId: string,
  shareId: string,
): Promise<void> {
  const feed = await selectCachedFeed(db, teamId);
  if (!feed) return;
  const sharedEntries = feed.sharedEntries.filter(({id}) => id !== shareId);
  await db.update(teamFeeds).set({sharedEntries}).where(eq(teamFeeds.teamId, teamId));
}
