import {MIN_RECOMPUTE_INTERVAL_MS} from '@hitherto/domain/insights/limits';
import {getRecomputeDelayMs} from '@hitherto/domain/insights/recomputeSchedule';
import {teamThemesSchema} from '@hitherto/domain/insights/teamThemes';
import {teamRequestSchema} from '@hitherto/domain/teams/requests';
import {isTeamMember} from '@hitherto/domain/teams/team';
import {FieldValue} from 'firebase-admin/firestore';
import {createRefusal, defineCallable} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {findTeam} from '../teams/teamAccess';
import {getThemesRef, recomputeTeamThemes} from './teamThemeStore';

/** Checks and records the request in one transaction, so that only one concurrent call passes. */
function recordRequest(teamId: string, uid: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const team = await findTeam(transaction, teamId);
    if (!team || !isTeamMember(team, uid)) {
      throw createRefusal('permission-denied', 'member_required', `uid ${uid} is not in memberIds`);
    }
    const stored = await transaction.get(getThemesRef(teamId));
    const {requestedAt} = teamThemesSchema.parse(stored.data() ?? {});
    if (getRecomputeDelayMs(requestedAt, stored.readTime.toMillis()) > 0) {
      const message = `requestedAt is within MIN_RECOMPUTE_INTERVAL_MS ${MIN_RECOMPUTE_INTERVAL_MS}`;
      throw createRefusal('resource-exhausted', 'rate_limited', message);
    }
    transaction.set(stored.ref, {requestedAt: FieldValue.serverTimestamp()}, {merge: true});
  });
}

export const computeThemes = defineCallable(
  teamRequestSchema,
  async ({teamId}, uid) => {
    await recordRequest(teamId, uid);
    try {
      await recomputeTeamThemes(teamId);
    } catch (error) {
      // A failed computation does not use up the hour.
      await getThemesRef(teamId).update({requestedAt: null});
      throw error;
    }
  },
  {memory: '512MiB'},
);
